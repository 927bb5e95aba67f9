import type { Group } from '@mens-social/core/groups';
import { countOf } from '@mens-social/core/text';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Text } from '../Text';
import { useMe } from '../../store/account';
import { colors, space } from '../../theme';
import { outcomeOf } from './wording';

/** The result of a finished challenge. */
export function WinnerCard({ group }: { group: Group }): ReactElement {
  const { winner, rankingState } = group;
  return (
    <Card feature style={styles.card}>
      <Trophy size={28} color={colors.gold} strokeWidth={1.6} />
      <Text variant="overline">Challenge finished</Text>
      <Text variant="title" align="center" style={styles.line}>
        {outcomeOf(group, useMe().id)}
      </Text>
      <Text variant="small" color="secondary" align="center">
        {winner ? `${countOf(winner.points, 'point')} in ${countOf(winner.days, 'day')}.` : 'Nobody scored.'}
        {rankingState === 'final' ? '' : ' Check-ins made offline can still arrive for two days after the end.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.xs },
  line: { alignSelf: 'stretch' },
});
