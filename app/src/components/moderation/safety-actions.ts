import { inline } from '@mens-social/core/text';
import type { ReportTarget } from '@mens-social/core/moderation/schemas';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { dialog } from '@/components/common/dialog';
import { navigationRef } from '@/routes/ref';
import { blockMember, isBlocked, unblockMember } from '@/queries/blocks';
import type { MenuAction } from '@/components/common/menu';
import { toast } from '@/components/common/toast';

interface Author {
  id: string;
  displayName: string;
}

export const TARGET_NAMES: Record<ReportTarget, string> = {
  checkin: 'check-in',
  comment: 'comment',
  notice: 'notice',
  member: 'member',
};

async function askToBlock({ id, displayName }: Author): Promise<void> {
  const agreed = await dialog.confirm({
    title: `Block ${inline(displayName)}?`,
    message:
      'You will not see each other’s check-ins or comments, and neither of you can sharpen or comment on the other. ' +
      'A group’s admins still see every post in it, and rankings do not change. He is not told.',
    action: 'Block',
    danger: true,
  });
  if (!agreed) return;
  await blockMember({ id, displayName });
  toast(`${inline(displayName)} is blocked`);
}

export async function unblock({ id, displayName }: Author): Promise<void> {
  await unblockMember(id);
  toast(`${inline(displayName)} is unblocked`);
}

/** Report and Block, for the menu of another man or of something that he posted. A deleted user has no id to block. */
export function safetyActions(
  target: { type: ReportTarget; id: string },
  { id, ...person }: Omit<Author, 'id'> & { id: string | null },
): MenuAction[] {
  const report: MenuAction = {
    label: `Report ${TARGET_NAMES[target.type]}`,
    icon: Flag,
    value: () => navigationRef.navigate('Report', { ...target, authorName: person.displayName }),
  };
  if (id === null) return [report];
  const author = { id, ...person };
  return [
    report,
    isBlocked(id)
      ? { label: `Unblock ${inline(author.displayName)}`, icon: Ban, value: () => unblock(author) }
      : { label: `Block ${inline(author.displayName)}`, icon: Ban, danger: true, value: () => askToBlock(author) },
  ];
}
