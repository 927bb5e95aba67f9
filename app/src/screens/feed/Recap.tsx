import type { Standing } from '@mens-social/core/groups/ranking';
import type { Recap as Figures } from '@mens-social/core/groups/recap';
import { challengeDay } from '@mens-social/core/groups/schedule';
import type { Group } from '@mens-social/core/groups/schemas';
import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoGrid } from '@/components/checkins/PhotoGrid';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { Rationed } from '@/components/common/Rationed';
import { Row, RowGroup } from '@/components/common/Rows';
import { SkeletonList } from '@/components/common/Skeleton';
import { StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { InvitationCard, useInvitations } from '@/components/groups/InvitationCard';
import { useShortNames } from '@/components/groups/names';
import { WinnerCard } from '@/components/groups/WinnerCard';
import { placeAmong } from '@/components/groups/wording';
import { useRecap } from '@/queries/board';
import { useMe } from '@/store/accounts/account';
import { LABEL_GROWTH, space } from '@/theme';

interface Props {
  group: Group;
  standings: Standing[] | undefined;
}

/** What a finished challenge opens on. */
export function Recap({ group, standings }: Props): ReactElement {
  const navigation = useNavigation();
  const query = useRecap(group.id);
  const rematch = query.data?.rematch;
  const params = { groupId: group.id };
  return (
    <>
      {rematch && (rematch.joined ? <OpenNewGroup groupId={rematch.groupId} /> : <Invited groupId={rematch.groupId} />)}
      <WinnerCard group={group} standings={standings} />
      <QueryView query={query} skeleton={<SkeletonList rows={2} height={110} />}>
        {(figures) =>
          figures.totals.checkIns > 0 && (
            <>
              <Honoured standings={standings} figures={figures} />
              <Together figures={figures} />
              <HisOwn group={group} figures={figures} />
            </>
          )
        }
      </QueryView>
      {group.role === 'admin' && !rematch && (
        <Button icon={RotateCw} label="Go again" onPress={() => navigation.navigate('GoAgain', params)} />
      )}
      <RowGroup>
        <Row
          icon={Trophy}
          label="Ranking"
          value={placeAmong(standings, useMe().id)}
          onPress={() => navigation.navigate('Ranking', params)}
        />
      </RowGroup>
    </>
  );
}

function OpenNewGroup({ groupId }: { groupId: string }): ReactElement {
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('GroupFeed', { groupId });
  return <Button compact variant="outlined" icon={RotateCw} label="Open the new challenge" onPress={open} />;
}

function Invited({ groupId }: { groupId: string }): ReactElement | null {
  const invitation = useInvitations().find((each) => each.groupId === groupId);
  return invitation ? <InvitationCard invitation={invitation} /> : null;
}

function Honoured({ standings = [], figures }: { standings?: Standing[]; figures: Figures }): ReactElement | null {
  const myId = useMe().id;
  const nameOf = useShortNames(standings);
  const men = standings.filter(({ userId }) => figures.honoured.includes(userId));
  if (men.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="overline" role="heading" aria-level={2}>
        {figures.dueDays > 0 ? 'Kept nine days in ten' : 'Kept nine times in ten'}
      </Text>
      <Rationed items={men} first={12} isKept={({ userId }) => userId === myId}>
        {(shown) => (
          <View role="list" aria-label="Honoured" style={styles.men}>
            {shown.map(({ userId, displayName, photoKey }) => (
              <View key={userId} accessible role="listitem" aria-label={displayName} style={styles.man}>
                <Avatar id={userId} name={displayName} photoKey={photoKey} size={32} />
                <Text variant="smallStrong" maxFontSizeMultiplier={LABEL_GROWTH} style={styles.words}>
                  {nameOf(userId, displayName)}
                </Text>
              </View>
            ))}
          </View>
        )}
      </Rationed>
    </Card>
  );
}

function Together({ figures: { totals, photos } }: { figures: Figures }): ReactElement {
  const stats = [
    { label: 'Check-ins', value: totals.checkIns },
    { label: 'Points', value: totals.points },
  ];
  return (
    <StatStrip title="Together" stats={stats}>
      <View role="list" aria-label="Habit totals" style={styles.totals}>
        {totals.habits.map(({ id, name, count }) => (
          <View key={id} accessible role="listitem" style={styles.total}>
            <Text style={styles.words}>{name}</Text>
            <Text variant="smallStrong" color="secondary">
              {countOf(count, 'time')}
            </Text>
          </View>
        ))}
      </View>
      {photos.length > 0 && <PhotoGrid photos={photos.slice(0, photos.length < 8 ? 4 : 8)} columns={4} />}
    </StatStrip>
  );
}

function HisOwn({ group, figures: { own, dueDays } }: { group: Group; figures: Figures }): ReactElement {
  const startDate = group.joinedOn > group.startDate ? group.joinedOn : group.startDate;
  const length = challengeDay({ ...group, startDate }, group.endDate ?? startDate)?.length;
  return (
    <StatStrip
      title={length ? `Your ${countOf(length, 'day')}` : 'Your days'}
      stats={[
        { label: 'Days in', value: own.days },
        ...(dueDays > 0 ? [{ label: 'Longest run', value: own.longestRun }] : []),
        { label: 'Sharpens given', value: own.sharpensGiven },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  men: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm },
  man: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  totals: { gap: space.sm },
  total: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
  words: { flexShrink: 1 },
});
