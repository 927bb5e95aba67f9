import { useState, type ReactElement } from 'react';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/routes/types';
import { today } from '@/sync/clock';
import { groupCreation } from '@/queries/group-actions';
import { DetailFields } from './DetailFields';
import { BLANK_HABIT, groupFormSchema, type GroupValues } from './form-values';
import { FormScreen } from '@/components/common/FormScreen';
import { HabitRows } from './HabitRows';
import { PolicyChoice } from './PolicyChoice';

const blankGroup = (): GroupValues => ({
  name: '',
  description: '',
  startDate: today(),
  endDate: null,
  policy: 'open',
  habits: [BLANK_HABIT],
});

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>): ReactElement {
  const [create] = useState(groupCreation);
  const form = useForm({
    schema: groupFormSchema,
    initial: blankGroup(),
    async submit(input) {
      const group = await create(input);
      release();
      if (navigation.isFocused()) navigation.replace('GroupFeed', { groupId: group.id });
    },
  });
  const release = useDiscardGuard(form.dirty);

  return (
    <FormScreen title="New group" action="Create group" form={form}>
      <DetailFields form={form} />
      <SectionHeading title="Habits" />
      <HabitRows form={form} />
      <SectionHeading title="Who can join" />
      <PolicyChoice value={form.values.policy} onChange={(policy) => form.set('policy', policy)} />
    </FormScreen>
  );
}
