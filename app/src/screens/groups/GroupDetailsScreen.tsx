import { groupStatus, type Challenge } from '@mens-social/core/groups/challenge';
import { readingHabit } from '@mens-social/core/groups/readings';
import { datesInOrder, groupEditSchema, type Group, type GroupEdit } from '@mens-social/core/groups/schemas';
import { countOf } from '@mens-social/core/text';
import { useState, type ReactElement } from 'react';
import { fetchUncounted } from '@/api/groups';
import { dialog } from '@/components/common/dialog';
import { FormError } from '@/components/common/FormError';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/routes/types';
import { today } from '@/sync/clock';
import { editGroup } from '@/queries/group-actions';
import { useGroup } from '@/queries/group-reads';
import { useReadingPreview } from '@/queries/reading-preview';
import { GroupPage } from './GroupPage';
import { ReadingDays } from './ReadingDays';
import { DetailFields } from './DetailFields';
import { changesFrom, type DetailValues } from './form-values';
import { FormScreen } from '@/components/common/FormScreen';

async function askToLeaveOut(groupId: string, { startDate, endDate }: Challenge): Promise<boolean> {
  const count = await fetchUncounted(groupId, { startDate, endDate });
  return (
    count === 0 ||
    dialog.confirm({
      title: `Leave out ${countOf(count, 'check-in')}?`,
      message: 'What falls outside the new dates stays in the feed, but no longer counts in the ranking.',
      action: 'Change dates',
      danger: true,
    })
  );
}

const askToFinish = (): Promise<boolean> =>
  dialog.confirm({
    title: 'Finish the challenge?',
    message: 'That end date has passed, so the group becomes read-only at once. It cannot be reopened.',
    action: 'Finish it',
    danger: true,
  });

export function GroupDetailsScreen(props: ScreenProps<'GroupDetails'>): ReactElement {
  const { groupId } = props.route.params;
  const group = useGroup(groupId).data;
  return group ? <DetailsForm group={group} {...props} /> : <GroupPage groupId={groupId} title="Name and dates" />;
}

function DetailsForm({ group, navigation }: ScreenProps<'GroupDetails'> & { group: Group }): ReactElement {
  const { id: groupId, name, description, startDate, endDate } = group;
  const [initial] = useState({ name, description, startDate, endDate });
  const form = useForm<DetailValues, GroupEdit>({
    schema: groupEditSchema,
    initial,
    async submit(edit) {
      const changes = changesFrom<GroupEdit>(initial, edit);
      const redated = 'startDate' in changes || 'endDate' in changes;
      if (redated && !(await askToLeaveOut(groupId, { ...group, ...changes }))) return;
      if (groupStatus(form.values, today()) === 'finished' && !(await askToFinish())) return;
      await editGroup(groupId, changes);
      toast('Saved');
      release();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const release = useDiscardGuard(form.dirty);

  return (
    <FormScreen title="Name and dates" subtitle={group.name} action="Save" form={form}>
      <DetailFields form={form} />
      {readingHabit(group) && <ReadingOnNewDates group={group} dates={form.values} />}
    </FormScreen>
  );
}

function ReadingOnNewDates({ group, dates }: { group: Group; dates: Challenge }): ReactElement | null {
  const { startDate, endDate } = dates;
  const redated = datesInOrder(dates) && (startDate !== group.startDate || endDate !== group.endDate);
  const preview = useReadingPreview(redated ? { groupId: group.id, startDate, endDate } : null);
  if (!redated) return null;
  return (
    <>
      <Text variant="overline">The reading on these dates</Text>
      <FormError message={preview.refusal} />
      <ReadingDays preview={preview} />
    </>
  );
}
