import type { GroupHabit, GroupHabitEdit, GroupHabitInput } from '@mens-social/core/groups/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import { useClosingForm } from '@/components/common/useClosingForm';
import { useGroup } from '@/queries/group-reads';
import type { ScreenProps } from '@/routes/types';
import { newId } from '@/platform/ids';
import { addGroupHabit, editGroupHabit, suggestHabit } from '@/queries/group-actions';
import { GroupPage } from './GroupPage';
import { BLANK_HABIT, changesFrom, habitFormSchema } from './form-values';
import { FormScreen } from '@/components/common/FormScreen';

interface Props {
  title: string;
  explanation: string;
  action: string;
  done: string;
  habit?: GroupHabit;
  save: (input: GroupHabitInput) => Promise<void>;
  children?: ReactNode;
}

function HabitForm({ title, explanation, action, done, habit, save, children }: Props): ReactElement {
  // Sending the same words again is a replay; other words are another habit.
  const [ids] = useState(() => new Map<string, string>());
  const form = useClosingForm(done, {
    schema: habitFormSchema,
    initial: habit ? { name: habit.name, points: String(habit.points) } : BLANK_HABIT,
    async submit(input) {
      const words = JSON.stringify(input);
      if (!ids.has(words)) ids.set(words, newId());
      await save({ ...input, id: ids.get(words) });
    },
  });

  return (
    <FormScreen title={title} action={action} form={form}>
      <Text color="secondary">{explanation}</Text>
      <Field label="Habit" autoFocus={!habit} limit={LIMITS.habitName} {...form.field('name')} />
      <Field
        label="Points"
        inputMode="numeric"
        selectTextOnFocus
        hint={`From 1 to ${LIMITS.habitPoints}`}
        {...form.field('points')}
      />
      {children}
    </FormScreen>
  );
}

export function SuggestHabitScreen({ route }: ScreenProps<'SuggestHabit'>): ReactElement {
  if (!useGroup(route.params.groupId).data) return <GroupPage groupId={route.params.groupId} title="Suggest a habit" />;
  return (
    <HabitForm
      title="Suggest a habit"
      explanation="An admin accepts or declines it. Once accepted, everyone can check it in."
      action="Suggest"
      done="Suggestion sent"
      save={(input) => suggestHabit(route.params.groupId, input)}
    />
  );
}

export function GroupHabitScreen({ route }: ScreenProps<'GroupHabit'>): ReactElement {
  const { groupId, habitId } = route.params;
  const group = useGroup(groupId).data;
  if (!group) return <GroupPage groupId={groupId} title="Habit" />;
  const habit = group.habits.find(({ id }) => id === habitId);
  if (habitId && !habit)
    return (
      <GroupPage groupId={groupId} title="Habit">
        {() => <Text>This group has no such habit.</Text>}
      </GroupPage>
    );
  return <HabitEditor groupId={groupId} habit={habit} />;
}

function HabitEditor({ groupId, habit }: { groupId: string; habit?: GroupHabit }): ReactElement {
  const [opened] = useState(habit);
  const switching = useMutation({
    mutationFn: (shown: GroupHabit) => editGroupHabit(shown, { active: !shown.active }),
    onSuccess: (_, shown) => toast(shown.active ? 'Habit retired' : 'Habit restored'),
    onError: toastError,
  });

  if (!opened) {
    return (
      <HabitForm
        title="New habit"
        explanation="Everyone in the group can check it in from now on."
        action="Save"
        done="Habit added"
        save={(input) => addGroupHabit(groupId, input)}
      />
    );
  }
  const { active } = habit ?? opened;
  return (
    <HabitForm
      title="Edit habit"
      explanation="Changes count from now on. Past check-ins keep the points that they earned."
      action="Save"
      done="Saved"
      habit={opened}
      save={({ name, points }) => editGroupHabit(opened, changesFrom<GroupHabitEdit>(opened, { name, points }))}
    >
      <Button
        compact
        variant={active ? 'danger' : 'outlined'}
        label={active ? 'Retire habit' : 'Restore habit'}
        busy={switching.isPending}
        onPress={() => switching.mutate(habit ?? opened)}
      />
    </HabitForm>
  );
}
