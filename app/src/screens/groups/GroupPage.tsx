import { groupStatus } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import type { ReactElement, ReactNode } from 'react';
import { BackHeader } from '@/components/common/Header';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { WithGroup } from '@/components/groups/WithGroup';
import { useToday } from '@/sync/clock';

interface Props {
  groupId: string;
  title: string;
  /** Without it, the page only waits for a group that is not cached. */
  children?: (group: Group, finished: boolean) => ReactNode;
}

/** A screen about one group. */
export function GroupPage({ groupId, title, children }: Props): ReactElement {
  const today = useToday();
  return (
    <WithGroup groupId={groupId} title={title}>
      {(group) => (
        <Screen header={<BackHeader title={title} subtitle={group.name} />}>
          <OfflineBanner />
          {children?.(group, groupStatus(group, today) === 'finished')}
        </Screen>
      )}
    </WithGroup>
  );
}
