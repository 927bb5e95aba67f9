import type { ReactElement } from 'react';
import { WaitingLine } from '@/components/checkins/WaitingLine';
import { QueryView } from '@/components/common/QueryView';
import { Segmented } from '@/components/common/Segmented';
import { useRanking } from '@/queries/group-reads';
import type { ScreenProps } from '@/routes/types';
import { GroupPage } from '@/screens/groups/GroupPage';
import { LastSevenDays } from './LastSevenDays';
import { WholeChallenge } from './WholeChallenge';

const TABS = [
  { value: 'whole', label: 'Whole challenge' },
  { value: 'week', label: 'Last 7 days' },
] as const;

export function RankingScreen({ route, navigation }: ScreenProps<'Ranking'>): ReactElement {
  const { groupId, show = 'whole' } = route.params;
  const ranking = useRanking(groupId);
  return (
    <GroupPage groupId={groupId} title="Ranking">
      {(group, finished) => (
        <>
          <Segmented
            role="tab"
            label="Period"
            options={TABS}
            value={show === 'whole' ? show : 'week'}
            onChange={(tab) => navigation.setParams({ show: tab })}
          />
          <WaitingLine groupId={groupId} />
          <QueryView query={ranking}>
            {({ items }) =>
              show === 'whole' ? (
                <WholeChallenge group={group} standings={items} finished={finished} />
              ) : (
                <LastSevenDays group={group} standings={items} quietFirst={show === 'quiet'} />
              )
            }
          </QueryView>
        </>
      )}
    </GroupPage>
  );
}
