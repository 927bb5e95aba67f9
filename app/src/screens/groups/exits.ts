import type { Group } from '@mens-social/core/groups';
import { useMutation } from '@tanstack/react-query';
import { ApiError } from '../../api/errors';
import { dialog } from '../../components/dialog';
import { toast, toastError } from '../../components/toast';
import { navigationRef } from '../../routes/ref';
import { deleteGroup, leaveGroup } from '../../queries/group-actions';
import { useMe } from '../../store/account';

async function askToDelete(group: Group, reason = ''): Promise<void> {
  const agreed = await dialog.confirm({
    title: `Delete ${group.name}?`,
    message: `${reason}Its check-ins, photos, comments and ranking go for everyone. This cannot be undone.`,
    action: 'Delete group',
    danger: true,
  });
  if (!agreed) return;
  await deleteGroup(group.id);
  toast('Group deleted');
}

async function leaveOrHandOver(group: Group, myId: string): Promise<void> {
  try {
    await leaveGroup(group.id, myId);
    toast(`You left ${group.name}`);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'last_admin') throw error;
    const agreed = await dialog.confirm({
      title: 'You are the last admin',
      message: error.message,
      action: 'Choose an admin',
    });
    if (agreed) navigationRef.navigate('HandOver', { groupId: group.id });
  }
}

async function askToLeave(group: Group, myId: string): Promise<void> {
  if (group.memberCount === 1) return askToDelete(group, 'You are its only member, so leaving deletes it. ');
  const agreed = await dialog.confirm({
    title: `Leave ${group.name}?`,
    message: 'You will drop off its ranking and no longer see its feed. What you posted stays.',
    action: 'Leave group',
    danger: true,
  });
  if (agreed) await leaveOrHandOver(group, myId);
}

/** Each asks him first. */
export function useExits(): Record<'leave' | 'remove', (group: Group) => void> {
  const myId = useMe().id;
  const leaving = useMutation({ mutationFn: (group: Group) => askToLeave(group, myId), onError: toastError });
  const deleting = useMutation({ mutationFn: (group: Group) => askToDelete(group), onError: toastError });
  return { leave: leaving.mutate, remove: deleting.mutate };
}
