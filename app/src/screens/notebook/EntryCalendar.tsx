import type { Day } from '@mens-social/core/days';
import { type Entry, yearsOf } from '@mens-social/core/notes/entries';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { MonthCalendar } from '@/components/common/MonthCalendar';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { type Month, monthOf } from '@/utils/month-grid';

interface Props {
  entries: readonly Entry[];
  onPick: (day: Day) => void;
}

/** Marks the days on which these entries were written. It opens at the newest. */
export function EntryCalendar({ entries, onPick }: Props): ReactElement {
  const today = useToday();
  const days = useMemo(() => new Set(entries.map(({ day }) => day)), [entries]);
  const years = useMemo(() => yearsOf(entries), [entries]);
  const [turnedTo, turnTo] = useState<Month>();
  const month = turnedTo ?? entries[0]?.month ?? monthOf(today);
  const isWritten = (day: Day): boolean => days.has(day);
  return (
    <>
      <MonthCalendar
        today={today}
        month={month}
        onMonthChange={turnTo}
        isFilled={isWritten}
        filledLabel="has entries"
        canPress={isWritten}
        onPressDay={onPick}
      />
      {years.length > 1 && (
        <View role="group" aria-label="Years" style={styles.years}>
          {years.map((year) => (
            <Chip
              key={year}
              label={year}
              selected={month.startsWith(year)}
              onPress={() => turnTo(entries.find(({ day }) => day.startsWith(year))?.month)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
});
