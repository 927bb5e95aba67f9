import type { Group } from '@mens-social/core/groups/schemas';
import { boardDays, boardOf } from '@mens-social/core/groups/board';
import type { Standing } from '@mens-social/core/groups/ranking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { SkeletonList } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useDays } from '@/queries/board';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { Board } from './Board';
import { QuietMen } from './QuietMen';

interface Props {
  group: Group;
  standings: Standing[];
  /** He came here to see who has gone quiet. */
  quietFirst: boolean;
}

export function LastSevenDays({ group, standings, quietFirst }: Props): ReactElement {
  const { from, to, dates } = boardDays(group, useToday());
  const { query, days } = useDays(group.id, from, to);
  const rows = boardOf(group, standings, days);
  const checkIns = rows.reduce((sum, row) => sum + row.days, 0);
  const quiet = <QuietMen group={group} standings={standings} />;
  return (
    <>
      {quietFirst && quiet}
      <QueryView query={query} skeleton={<SkeletonList rows={1} height={320} />}>
        {() => <Board group={group} dates={dates} rows={rows} />}
      </QueryView>
      {!quietFirst && quiet}
      {query.data && (
        <Card>
          <Text variant="overline" role="heading" aria-level={2}>
            Together
          </Text>
          <View accessible style={styles.total}>
            <Text variant="figure">{checkIns}</Text>
            <Text variant="small" color="secondary" style={styles.words}>
              {checkIns === 1 ? 'check-in' : 'check-ins'} in the last 7 days
            </Text>
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: space.sm },
  words: { flex: 1 },
});
