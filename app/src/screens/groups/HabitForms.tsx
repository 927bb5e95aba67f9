import { addDays } from '@mens-social/core/days';
import type { Challenge } from '@mens-social/core/groups/challenge';
import type { Group, GroupHabit, GroupHabitInput } from '@mens-social/core/groups/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/FormScreen';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import { useClosingForm } from '@/components/common/useClosingForm';
import { newId } from '@/platform/ids';
import { addGroupHabit, editGroupHabit, suggestHabit } from '@/queries/group-actions';
import { useGroup, useRanking } from '@/queries/group-reads';
import type { ScreenProps } from '@/routes/types';
import { today } from '@/sync/clock';
import { BLANK_HABIT, changesFrom, habitFormSchema, habitValues, typedHabit, type HabitValues } from './form-values';
import { GroupPage } from './GroupPage';
import { HabitFields } from './HabitFields';
import type { ReadingContext } from './ReadingField';

interface Props {
  group: Group;
  habit?: GroupHabit;
  title: string;
  explanation: string;
  action: string;
  done: string;
  readingIn: ReadingContext;
  /** `id` is the same whenever the same habit is sent again, so that a retry adds nothing twice. */
  save: (input: GroupHabitInput, id: string) => Promise<void>;
  children?: ReactNode;
}

function HabitForm({ group, habit, title, explanation, action, done, readingIn, save, children }: Props): ReactElement {
  const [ids] = useState(() => new Map<string, string>());
  const form = useClosingForm<HabitValues, GroupHabitInput>(done, {
    schema: habitFormSchema,
    initial: { ...(habit ? habitValues(habit) : BLANK_HABIT), reading: habit?.reading ?? '' },
    fieldOfCode: { reading_refused: 'reading', habit_name_taken: 'name' },
    async submit(input) {
      const sent = JSON.stringify(input);
      const id = ids.get(sent) ?? newId();
      ids.set(sent, id);
      await save(input, id);
    },
  });
  const anotherReads = group.habits.some(({ id, active, reading }) => active && reading && id !== habit?.id);

  return (
    <FormScreen title={title} subtitle={group.name} action={action} form={form}>
      <HabitFields
        value={form.values}
        autoFocus={!habit}
        readingIn={anotherReads ? null : readingIn}
        errorOf={(name) => form.errors[name]}
        onChange={form.set}
      />
      <Text variant="small" color="secondary">
        {explanation}
      </Text>
      {children}
    </FormScreen>
  );
}

/** The days over which a reading would be spread if it joined the group today. */
function daysAhead({ startDate, endDate }: Challenge): Challenge {
  const first = endDate === today() ? endDate : addDays(today(), 1);
  return { startDate: startDate < today() ? first : startDate, endDate };
}

export function SuggestHabitScreen({ route }: ScreenProps<'SuggestHabit'>): ReactElement {
  const { groupId } = route.params;
  const group = useGroup(groupId).data;
  if (!group) return <GroupPage groupId={groupId} title="Suggest a habit" />;
  return (
    <HabitForm
      group={group}
      title="Suggest a habit"
      explanation="An admin accepts or declines it. Once accepted, everyone can check it in."
      action="Suggest"
      done="Suggestion sent"
      readingIn={daysAhead(group)}
      save={(input, id) => suggestHabit(groupId, { ...input, id })}
    />
  );
}

export function GroupHabitScreen({ route }: ScreenProps<'GroupHabit'>): ReactElement {
  const { groupId, habitId } = route.params;
  const group = useGroup(groupId).data;
  if (!group) return <GroupPage groupId={groupId} title="Habit" />;
  const habit = group.habits.find(({ id }) => id === habitId);
  if (habit) return <HabitEditor group={group} habit={habit} />;
  if (habitId)
    return (
      <GroupPage groupId={groupId} title="Habit">
        {() => <Text>This group has no such habit.</Text>}
      </GroupPage>
    );
  return (
    <HabitForm
      group={group}
      title="New habit"
      explanation="Everyone in the group can check it in from now on."
      action="Save"
      done="Habit added"
      readingIn={{ groupId }}
      save={(input, id) => addGroupHabit(groupId, { ...input, id })}
    />
  );
}

const APPLIES_TO_ALL_DAYS = 'Nobody has checked in yet, so changes apply from the first day.';
const APPLIES_FROM_TOMORROW =
  'New days or a new reading start tomorrow, or the day after if it is already tomorrow for a member. Past check-ins keep their points.';

function HabitEditor({ group, habit }: { group: Group; habit: GroupHabit }): ReactElement {
  const [opened] = useState(() => typedHabit(habitValues(habit)));
  const noCheckIns = useRanking(group.id).data?.items.every(({ lastCheckInDate }) => lastCheckInDate === null);
  const switching = useMutation({
    mutationFn: (active: boolean) => editGroupHabit(habit, { active }),
    onSuccess: (_, active) => toast(active ? 'Habit restored' : 'Habit retired'),
    onError: toastError,
  });
  return (
    <HabitForm
      group={group}
      habit={habit}
      title="Edit habit"
      explanation={noCheckIns ? APPLIES_TO_ALL_DAYS : APPLIES_FROM_TOMORROW}
      action="Save"
      done="Saved"
      readingIn={habit.active ? { groupId: group.id, habitId: habit.id } : daysAhead(group)}
      save={(input) => editGroupHabit(habit, changesFrom(opened, input))}
    >
      <Button
        compact
        variant={habit.active ? 'danger' : 'outlined'}
        label={habit.active ? 'Retire habit' : 'Restore habit'}
        busy={switching.isPending}
        onPress={() => switching.mutate(!habit.active)}
      />
    </HabitForm>
  );
}
