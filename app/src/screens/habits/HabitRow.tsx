import { describeSchedule } from '@mens-social/core/groups/schedule-words';
import { isTicked } from '@mens-social/core/habits/ticked-days';
import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckRow';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { Touchable } from '@/components/common/Touchable';
import { useHabit } from '@/hooks/useHabits';
import { useToday } from '@/sync/clock';
import { sizes, space } from '@/theme';
import { toggleDay } from './habit-actions';

type Props = { habitId: string };

export const HabitRow = memo(function HabitRow({ habitId }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const habit = useHabit(habitId);
  const tick = useMutation({ mutationFn: toggleDay, onError: toastError });
  if (!habit) return null;
  const { name, streak, archived } = habit;
  const done = isTicked(habit.doneDays, today);
  return (
    <Card style={styles.card}>
      {!archived && (
        <Touchable
          role="checkbox"
          aria-label={`${name}, done today`}
          aria-checked={done}
          onPress={() => tick.mutate({ habit, day: today })}
          style={styles.check}
        >
          <CheckMark checked={done} />
        </Touchable>
      )}
      <Touchable
        onPress={() => navigation.navigate('HabitDetail', { habitId })}
        style={[styles.summary, archived && styles.alone]}
      >
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="smallStrong" color={streak.current > 0 && !archived ? 'gold' : 'secondary'}>
          Streak {countOf(streak.current, 'day')} ·&nbsp;Best&nbsp;{streak.best}
        </Text>
        <Text variant="caption" color={habit.refusal ? 'error' : 'muted'}>
          {habit.refusal ? 'A change was not saved. Tap to see why.' : describeSchedule(habit)}
        </Text>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  check: { width: sizes.control + space.sm, alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1, paddingVertical: space.md, paddingRight: space.md },
  alone: { paddingLeft: space.gutter },
});
