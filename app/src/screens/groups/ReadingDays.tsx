import { localMoment, type Day } from '@mens-social/core/days';
import type { ReadingPreview } from '@mens-social/core/groups/readings';
import { portionTitle } from '@mens-social/core/scripture/portion';
import { countOf } from '@mens-social/core/text';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Rationed } from '@/components/common/Rationed';
import { SkeletonList } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { shortDate } from '@/components/groups/wording';
import type { Preview } from '@/queries/reading-preview';
import { useToday } from '@/sync/clock';
import { colors, space } from '@/theme';

function summaryOf({ items, keptDays, minutesPerDay }: ReadingPreview): string {
  if (items.length === 0)
    return keptDays > 0 ? 'No readings are still to come.' : 'No due day is left for this reading.';
  const minutes = `about ${countOf(minutesPerDay, 'minute')}${items.length > 1 ? ' each' : ''}`;
  const planned = `${countOf(items.length, 'reading')}${keptDays > 0 ? ' to come' : ''}, ${minutes}`;
  return keptDays > 0 ? `${planned}. Days that have begun keep their passages.` : planned;
}

/** The preview of a reading: its first days and its last. */
export function ReadingDays({ preview: { days, loading, failure } }: { preview: Preview }): ReactElement | null {
  const today = useToday();
  if (failure) {
    return (
      <Text variant="small" color="secondary">
        The days can’t be shown. {failure}
      </Text>
    );
  }
  if (!days) return loading ? <SkeletonList rows={1} height={280} /> : null;

  const last = days.items.at(-1);
  const dateOf = (day: Day): string => `${format(localMoment(day), 'EEE')} ${shortDate(day, today)}`;
  return (
    <Card role="group" aria-label="The reading’s days" aria-busy={loading} style={styles.card}>
      <Text variant="small" color="secondary" aria-live="polite" style={styles.summary}>
        {summaryOf(days)}
      </Text>
      <Rationed items={days.items} first={3} isKept={(day) => day === last}>
        {(shown) =>
          shown.map((day) => (
            <View key={day.date} accessible style={styles.day}>
              <Text variant="small" color="secondary">
                {day === last ? `Ends ${dateOf(day.date)}` : dateOf(day.date)}
              </Text>
              <Text variant="bodyStrong" align="right" style={styles.passages}>
                {portionTitle(day.passages)}
              </Text>
            </View>
          ))
        }
      </Rationed>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  summary: { paddingVertical: 12 },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  passages: { flexGrow: 1, flexShrink: 1 },
});
