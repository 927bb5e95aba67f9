import { groupStatus } from '@mens-social/core/challenge';
import { groupEditSchema, type GroupEdit } from '@mens-social/core/groups';
import { useState, type ReactElement } from 'react';
import { dialog } from '../../components/dialog';
import { toast } from '../../components/toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/types';
import { today } from '../../sync/clock';
import { editGroup } from '../../queries/group-actions';
import { cachedGroup } from '../../queries/groups';
import { DetailFields } from './DetailFields';
import { changesFrom, type DetailValues } from './form-values';
import { FormScreen } from '../../components/FormScreen';

function detailsOf(groupId: string): DetailValues {
  const { name = '', description = '', startDate = today(), endDate = null } = cachedGroup(groupId) ?? {};
  return { name, description, startDate, endDate };
}

const askToFinish = (): Promise<boolean> =>
  dialog.confirm({
    title: 'Finish the challenge?',
    message: 'That end date has passed, so the group becomes read-only at once. It cannot be reopened.',
    action: 'Finish it',
    danger: true,
  });

export function GroupDetailsScreen({ route, navigation }: ScreenProps<'GroupDetails'>): ReactElement {
  const { groupId } = route.params;
  const [initial] = useState(() => detailsOf(groupId));
  const form = useForm<DetailValues, GroupEdit>({
    schema: groupEditSchema,
    initial,
    async submit(edit) {
      if (groupStatus(form.values, today()) === 'finished' && !(await askToFinish())) return;
      await editGroup(groupId, changesFrom<GroupEdit>(initial, edit));
      toast('Saved');
      release();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const release = useDiscardGuard(form.dirty);

  return (
    <FormScreen title="Name and dates" action="Save" form={form}>
      <DetailFields form={form} />
    </FormScreen>
  );
}
