import type { GroupHabit, GroupHabitEdit, GroupHabitInput } from '@mens-social/core/groups';
import { LIMITS } from '@mens-social/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useGroup } from '../../hooks/useGroups';
import type { ScreenProps } from '../../navigation/types';
import { newId } from '../../platform/ids';
import { addGroupHabit, editGroupHabit, suggestHabit } from '../../queries/group-actions';
import { useAttempt } from './attempt';
import { BLANK_HABIT, changesFrom, habitFormSchema } from './form-values';
import { FormScreen } from './FormScreen';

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
  const navigation = useNavigation();
  // Sending the same words again is a replay; other words are another habit.
  const [ids] = useState(() => new Map<string, string>());
  const form = useForm({
    schema: habitFormSchema,
    initial: habit ? { name: habit.name, points: String(habit.points) } : BLANK_HABIT,
    async submit(input) {
      const words = JSON.stringify(input);
      if (!ids.has(words)) ids.set(words, newId());
      await save({ ...input, id: ids.get(words) });
      toast(done);
      release();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const release = useDiscardGuard(form.dirty);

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
  const habit = useGroup(groupId).data?.habits.find(({ id }) => id === habitId);
  const [opened] = useState(habit);
  const [switching, send] = useAttempt<boolean>();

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
        busy={switching !== undefined}
        onPress={() =>
          send(!active, () => editGroupHabit(opened, { active: !active }), active ? 'Habit retired' : 'Habit restored')
        }
      />
    </HabitForm>
  );
}
