import { EVERY_WEEKDAY, habitFormSchema } from '@mens-social/core/habits/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useHabit } from '@/hooks/useHabits';
import type { ScreenProps } from '@/routes/types';
import { addHabit, reviseHabit } from '@/store/habits';
import { WeekdayPicker } from './WeekdayPicker';

export function HabitFormScreen({ route, navigation }: ScreenProps<'HabitForm'>): ReactNode {
  const habitId = route.params?.habitId;
  const habit = useHabit(habitId);
  const [initial] = useState({ name: habit?.name ?? '', weekdays: habit?.weekdays ?? EVERY_WEEKDAY });
  const form = useForm({
    schema: habitFormSchema,
    initial,
    async submit(values) {
      await (habitId ? reviseHabit(habitId, initial, values) : addHabit(values));
      release();
      navigation.goBack();
    },
  });
  const release: () => void = useDiscardGuard(form.dirty);

  return (
    <Screen
      header={<BackHeader title={habitId ? 'Edit habit' : 'New habit'} />}
      footer={<Button label="Save habit" busy={form.busy} onPress={form.submit} />}
    >
      <Field label="Name" limit={LIMITS.habitName} autoFocus={!habitId} returnKeyType="done" {...form.field('name')} />
      <WeekdayPicker
        value={form.values.weekdays}
        onChange={(weekdays) => form.set('weekdays', weekdays)}
        error={form.errors.weekdays}
      />
      <Text variant="small" color="secondary">
        {habitId
          ? 'New days apply from today. Your streak so far stays as it is.'
          : 'The days in between never break your streak.'}
      </Text>
      <FormError message={form.error} />
    </Screen>
  );
}
