import { EVERY_WEEKDAY, habitFormSchema } from '@mens-social/core/habits/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { WeekdayPicker } from '@/components/common/WeekdayPicker';
import { useForm } from '@/hooks/useForm';
import { useHabit, type ShownHabit } from '@/hooks/useHabits';
import type { ScreenProps } from '@/routes/types';
import { addHabit, reviseHabit } from '@/store/habits';
import { today } from '@/sync/clock';
import { NoHabitScreen } from './NoHabitScreen';

export function HabitFormScreen({ route }: ScreenProps<'HabitForm'>): ReactNode {
  const habitId = route.params?.habitId;
  const habit = useHabit(habitId);
  // The form keeps the habit as he first saw it, so that deleting it on another phone does not drop what he typed.
  const [opened, setOpened] = useState(habit);
  if (habit && !opened) setOpened(habit);
  return habitId && !opened ? <NoHabitScreen /> : <HabitForm habit={opened} />;
}

function weekdaysHint(habit?: ShownHabit): string {
  if (!habit) return 'The days in between never break your streak.';
  return habit.record.weekdays[0]?.from === today()
    ? 'You made this habit today, so new days apply to earlier dates too.'
    : 'New days apply from today. Your streak so far stays as it is.';
}

function HabitForm({ habit }: { habit?: ShownHabit }): ReactNode {
  const navigation = useNavigation();
  const initial = { name: habit?.name ?? '', weekdays: habit?.weekdays ?? EVERY_WEEKDAY };
  const form = useForm({
    schema: habitFormSchema,
    initial,
    async submit(values) {
      await (habit ? reviseHabit(habit.id, initial, values) : addHabit(values));
      release();
      navigation.goBack();
    },
  });
  const release: () => void = useDiscardGuard(form.dirty);

  return (
    <Screen
      header={<BackHeader title={habit ? 'Edit habit' : 'New habit'} />}
      footer={<Button label="Save habit" busy={form.busy} onPress={form.submit} />}
    >
      <Field label="Name" limit={LIMITS.habitName} autoFocus={!habit} returnKeyType="done" {...form.field('name')} />
      <WeekdayPicker
        title="Due on"
        value={form.values.weekdays}
        onChange={(weekdays) => form.set('weekdays', weekdays)}
        error={form.errors.weekdays}
      />
      <Text variant="small" color="secondary">
        {weekdaysHint(habit)}
      </Text>
      <FormError message={form.error} />
    </Screen>
  );
}
