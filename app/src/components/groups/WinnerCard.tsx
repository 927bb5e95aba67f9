import type { Group } from '@mens-social/core/groups/schemas';
import type { Standing } from '@mens-social/core/groups/ranking';
import { countOf } from '@mens-social/core/text';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/store/accounts/account';
import { gradients, LABEL_GROWTH, radius, space } from '@/theme';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { linesFor, useShortNames } from './names';
import { ordinal, outcomeOf } from './wording';

/** The result of a finished challenge, with the first three where the ranking is at hand. */
export function WinnerCard({ group, standings }: { group: Group; standings?: Standing[] }): ReactElement {
  const nameOf = useShortNames(standings);
  const [first, second, third] = standings?.filter(({ points }) => points > 0) ?? [group.leader];
  return (
    <Card feature style={styles.card}>
      <Text variant="overline" align="center">
        Challenge finished
      </Text>
      <Text variant="title" role="heading" aria-level={2} align="center">
        {outcomeOf({ ...group, leader: first ?? null }, useMe().id)}
      </Text>
      {(!first || group.rankingState !== 'final') && (
        <Text variant="small" color="secondary" align="center">
          {first ? '' : 'Nobody scored. '}
          {group.rankingState === 'final' ? '' : 'Check-ins made offline can still arrive for two days after the end.'}
        </Text>
      )}
      <View style={styles.podium}>
        {[second, first, third].map(
          (man) => man && <Step key={man.userId} man={man} name={nameOf(man.userId, man.displayName)} />,
        )}
      </View>
    </Card>
  );
}

function Step({ man, name }: { man: Standing; name: string }): ReactElement {
  const { userId, displayName, photoKey, rank, points } = man;
  const won = rank === 1;
  return (
    <View
      accessible
      role="img"
      aria-label={`${ordinal(rank)}, ${displayName}, ${countOf(points, 'point')}`}
      style={styles.step}
    >
      <Avatar id={userId} name={displayName} photoKey={photoKey} size={won ? 66 : 46} ring={won} />
      <Text variant="smallStrong" numberOfLines={linesFor(name)} maxFontSizeMultiplier={LABEL_GROWTH}>
        {name}
      </Text>
      <LinearGradient
        colors={won ? gradients.goldStep : gradients.violetStep}
        style={[styles.block, { paddingBottom: [0, 40, 20, 8][rank] }]}
      >
        <Text variant="heading">{rank}</Text>
        <Text variant="small" maxFontSizeMultiplier={LABEL_GROWTH}>
          {points}
        </Text>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, paddingBottom: 0, overflow: 'hidden' },
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.sm,
  },
  step: { flex: 1, maxWidth: 120, alignItems: 'center', gap: space.xs },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: space.sm,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
});
