import type { Particulars } from '@mens-social/core/groups/schemas';
import { countOf } from '@mens-social/core/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { describeHabit } from './wording';

/** The habits on an invitation, each with its schedule, reading and points. */
export function OfferedHabits({ habits }: Pick<Particulars, 'habits'>): ReactElement {
  const today = useToday();
  return (
    <View role="list" aria-label="Habits" style={styles.list}>
      {habits.map((habit, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          aria-label={`${habit.name}, ${describeHabit(habit, today)}, ${countOf(habit.points, 'point')}`}
          style={styles.line}
        >
          <View style={styles.words}>
            <Text>{habit.name}</Text>
            <Text variant="small" color="secondary">
              {describeHabit(habit, today)}
            </Text>
          </View>
          <Chip tone="gold" label={String(habit.points)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
