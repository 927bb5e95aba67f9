import { keepsPlace } from '@mens-social/core/groups/challenge';
import { canAppointAdmins, canRemoveMember, type Group, type Member } from '@mens-social/core/groups/schemas';
import { inline } from '@mens-social/core/text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { dialog } from '@/components/common/dialog';
import { toast } from '@/components/common/toast';
import { today } from '@/sync/clock';
import { editMember, removeMember } from '@/queries/group-actions';
import type { MenuAction } from '@/components/common/menu';
import { safetyActions } from '@/components/moderation/safety-actions';

async function askToRemove(group: Group, { userId, displayName }: Member): Promise<void> {
  const agreed = await dialog.confirm({
    title: `Remove ${inline(displayName)}?`,
    message: `He ${keepsPlace(group, today()) ? 'keeps his place in the result, but' : 'drops off the ranking and'} needs an admin’s approval to return. What he posted stays.`,
    action: 'Remove',
    danger: true,
  });
  if (!agreed) return;
  await removeMember(group.id, userId);
  toast(`${inline(displayName)} was removed`);
}

async function askToPromote(group: Group, { userId, displayName }: Member): Promise<void> {
  const agreed = await dialog.confirm({
    title: `Make ${inline(displayName)} an admin?`,
    message: 'He will be able to change the group’s settings, remove members and delete the group.',
    action: 'Make admin',
  });
  if (!agreed) return;
  await editMember(group.id, userId, { role: 'admin' });
  toast(`${inline(displayName)} is now an admin`);
}

function roleChange(group: Group, member: Member): MenuAction {
  if (member.role === 'member')
    return { label: 'Make admin', icon: ShieldCheck, value: () => askToPromote(group, member) };
  const done = `${inline(member.displayName)} is no longer an admin`;
  return {
    label: 'Take away admin',
    icon: ShieldOff,
    value: () => editMember(group.id, member.userId, { role: 'member' }).then(() => toast(done)),
  };
}

/** What he may do about another member. A finished group's members and roles are fixed. */
export function memberActions(group: Group, member: Member, myId: string, finished: boolean): MenuAction[] {
  const { userId, displayName } = member;
  const actions: MenuAction[] = [];
  if (!finished && canAppointAdmins(group, myId)) actions.push(roleChange(group, member));
  if (!finished && canRemoveMember(group, myId, member)) {
    actions.push({
      label: 'Remove from group',
      icon: UserMinus,
      danger: true,
      value: () => askToRemove(group, member),
    });
  }
  return [...actions, ...safetyActions({ type: 'member', id: userId }, { id: userId, displayName })];
}
