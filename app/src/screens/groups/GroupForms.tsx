import { addDays, daysBetween } from '@mens-social/core/days';
import type { Group, GroupInput } from '@mens-social/core/groups/schemas';
import { useNavigation, StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '@/components/common/FormScreen';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Text } from '@/components/common/Text';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { goAgain, groupCreation } from '@/queries/group-actions';
import { useGroup } from '@/queries/group-reads';
import type { ScreenProps } from '@/routes/types';
import { today } from '@/sync/clock';
import { DetailFields } from './DetailFields';
import { BLANK_HABIT, groupFormSchema, habitValues, type GroupValues } from './form-values';
import { GroupPage } from './GroupPage';
import { HabitRows } from './HabitRows';
import { PolicyChoice } from './PolicyChoice';

interface Props {
  title: string;
  explanation?: string;
  action: string;
  initial: GroupValues;
  create: (input: GroupInput) => Promise<Group>;
}

/** The form that starts a group, and then opens it. */
function GroupForm({ title, explanation, action, initial, create }: Props): ReactElement {
  const navigation = useNavigation();
  const form = useForm({
    schema: groupFormSchema,
    initial,
    async submit(input) {
      const group = await create(input);
      release();
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('GroupFeed', { groupId: group.id }));
    },
  });
  const release = useDiscardGuard(form.dirty);

  return (
    <FormScreen title={title} action={action} form={form}>
      {explanation ? <Text color="secondary">{explanation}</Text> : null}
      <DetailFields form={form} />
      <SectionHeading title="Habits" />
      <HabitRows form={form} />
      <SectionHeading title="Who can join" />
      <PolicyChoice value={form.values.policy} onChange={(policy) => form.set('policy', policy)} />
    </FormScreen>
  );
}

export function CreateGroupScreen(): ReactElement {
  const [create] = useState(groupCreation);
  return (
    <GroupForm
      title="New group"
      action="Create group"
      initial={{ name: '', description: '', startDate: today(), endDate: null, policy: 'open', habits: [BLANK_HABIT] }}
      create={create}
    />
  );
}

/** The same challenge from today, for as long as the last one ran. */
const likeBefore = ({ name, description, startDate, endDate, policy, habits }: Group): GroupValues => ({
  name,
  description,
  startDate: today(),
  endDate: endDate && addDays(today(), daysBetween(startDate, endDate)),
  policy,
  habits: habits.filter(({ active }) => active).map(habitValues),
});

export function GoAgainScreen({ route }: ScreenProps<'GoAgain'>): ReactElement {
  const { groupId } = route.params;
  const group = useGroup(groupId).data;
  if (!group) return <GroupPage groupId={groupId} title="Go again" />;
  return (
    <GroupForm
      title="Go again"
      explanation="This starts a new group. Everyone in the old one is invited, and needs no approval."
      action="Start and invite"
      initial={likeBefore(group)}
      create={(input) => goAgain(groupId, input)}
    />
  );
}
