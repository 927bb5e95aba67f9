import { hasCheckedIn, type Standing } from '@mens-social/core/ranking';
import { countOf } from '@mens-social/core/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { useRanking } from '../../queries/group-reads';
import type { ScreenProps } from '../../routes/types';
import { useMe } from '../../store/account';
import { useToday } from '../../sync/clock';
import { colors, LABEL_GROWTH, space } from '../../theme';
import { GroupPage } from './GroupPage';
import { WinnerCard } from '../../components/group/WinnerCard';
import { ordinal, progressOf } from '../../components/group/wording';

export function RankingScreen({ route }: ScreenProps<'Ranking'>): ReactElement {
  const { groupId } = route.params;
  const ranking = useRanking(groupId);
  const myId = useMe().id;
  const today = useToday();
  return (
    <GroupPage groupId={groupId} title="Ranking">
      {(group, finished) => (
        <>
          {finished ? <WinnerCard group={group} /> : <Text variant="overline">{progressOf(group, today)}</Text>}
          <QueryView query={ranking}>
            {({ items }) => (
              <View role="list" style={styles.list}>
                {items.map((standing) => (
                  <Place
                    key={standing.userId}
                    standing={standing}
                    isMe={standing.userId === myId}
                    isIn={!finished && hasCheckedIn(standing, today)}
                  />
                ))}
              </View>
            )}
          </QueryView>
          <Text variant="small" color="muted" align="center">
            A tie goes to the man with more check-in days, then to whoever joined first.
          </Text>
        </>
      )}
    </GroupPage>
  );
}

function Place({ standing, isMe, isIn }: { standing: Standing; isMe: boolean; isIn: boolean }): ReactElement {
  const { rank, displayName, photoKey, points, days } = standing;
  const detail = [isMe && 'You', countOf(days, 'day'), isIn && 'in today'].filter(Boolean).join(' · ');
  return (
    <Card
      role="listitem"
      accessible
      aria-label={`${ordinal(rank)}, ${displayName}, ${countOf(points, 'point')}, ${detail}`}
      style={[styles.place, isMe && styles.mine]}
    >
      <Text variant="heading" color={rank === 1 ? 'gold' : 'secondary'} align="center" style={styles.rank}>
        {rank}
      </Text>
      <Avatar id={standing.userId} name={displayName} photoKey={photoKey} ring={isIn} />
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={LABEL_GROWTH}>
          {displayName}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
      <Text variant="heading" color="gold">
        {points}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  place: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12, paddingLeft: 10 },
  mine: { borderColor: colors.goldEdgeStrong, borderTopColor: colors.goldEdgeStrong, backgroundColor: colors.feature },
  rank: { minWidth: 24 },
  words: { flex: 1 },
});
