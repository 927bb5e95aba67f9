import { keepsPlace } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import { inline } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import { ApiError } from '@/api/errors';
import { dialog } from '@/components/common/dialog';
import { toast, toastError } from '@/components/common/toast';
import { navigationRef } from '@/routes/ref';
import { deleteGroup, leaveGroup } from '@/queries/group-actions';
import { useMe } from '@/store/accounts/account';
import { today } from '@/sync/clock';

const agreesToDelete = (group: Group, reason = ''): Promise<boolean> =>
  dialog.confirm({
    title: `Delete ${inline(group.name)}?`,
    message: `${reason}Its check-ins, photos, comments and ranking go for everyone. This cannot be undone.`,
    action: 'Delete group',
    danger: true,
  });

async function askToDelete(group: Group): Promise<void> {
  if (!(await agreesToDelete(group))) return;
  await deleteGroup(group.id);
  toast('Group deleted');
}

async function leaveOrHandOver(group: Group, myId: string): Promise<void> {
  try {
    await leaveGroup(group.id, myId);
    toast(`You left ${inline(group.name)}`);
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

/** Even a man who is alone only leaves: the server deletes the group if nobody has joined meanwhile. */
async function askToLeave(group: Group, myId: string): Promise<void> {
  const ranking = keepsPlace(group, today())
    ? 'You keep your place in its result, but will'
    : 'You will drop off its ranking and';
  const agreed = await (group.memberCount === 1
    ? agreesToDelete(group, 'You are its only member, so leaving deletes it. ')
    : dialog.confirm({
        title: `Leave ${inline(group.name)}?`,
        message: `${ranking} no longer see its feed. What you posted stays.`,
        action: 'Leave group',
        danger: true,
      }));
  if (agreed) await leaveOrHandOver(group, myId);
}

/** Each asks him first. */
export function useExits(): Record<'leave' | 'remove', (group: Group) => void> {
  const myId = useMe().id;
  const leaving = useMutation({ mutationFn: (group: Group) => askToLeave(group, myId), onError: toastError });
  const deleting = useMutation({ mutationFn: askToDelete, onError: toastError });
  return { leave: leaving.mutate, remove: deleting.mutate };
}
