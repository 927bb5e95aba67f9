import { countOf, inline } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { dialog } from '@/components/common/dialog';
import { Row } from '@/components/common/Rows';
import { toastError } from '@/components/common/toast';
import { openingOf } from '@/components/notes/wording';
import { signOut } from '@/store/accounts/account';
import { unsentWork } from '@/store/accounts/profile';
import { sweepPhotos } from '@/store/checkins/kept-photos';
import { askToUnlock } from '@/store/notes/lock';
import { listUnsent, type UnsentItem } from '@/store/unsent';

const MOST_QUOTED = 5;

async function offerToDiscard({ label, words, refusal, inNotebook, discard }: UnsentItem): Promise<void> {
  if (inNotebook && !(await askToUnlock())) return;
  const message = [
    ...words.slice(0, MOST_QUOTED).map((text) => `“${inline(openingOf(text))}”`),
    words.length > MOST_QUOTED && `And ${words.length - MOST_QUOTED} more.`,
    refusal,
    'Discarding erases it from this phone.',
  ]
    .filter(Boolean)
    .join('\n\n');
  if (!(await dialog.confirm({ title: label, message, action: 'Discard', cancel: 'Keep', danger: true }))) return;
  await discard();
  sweepPhotos();
}

async function reviewUnsent(): Promise<void> {
  const options = listUnsent().map((item) => ({ label: item.label, value: item }));
  const item = options.length > 0 && (await dialog.choose({ title: 'Only on this phone', options, cancel: 'Done' }));
  if (!item) return;
  await offerToDiscard(item);
  await reviewUnsent();
}

async function askToSignOut(): Promise<boolean> {
  const { changes, drafts, checked } = await unsentWork();
  const atRisk = [changes && countOf(changes, 'unsent change'), drafts && countOf(drafts, 'draft')].filter(Boolean);
  if (atRisk.length === 0) {
    const message = checked
      ? 'Everything is saved to your account.'
      : 'Nothing is waiting to be sent, but the server could not be reached to check. Signing out erases this phone’s copy.';
    return dialog.confirm({ title: 'Sign out?', message, action: 'Sign out' });
  }
  const choice = await dialog.choose({
    title: 'Sign out and lose unsent work?',
    message: `This phone holds ${atRisk.join(' and ')}. Signing out erases whatever has not reached your account.`,
    options: [
      { value: 'review', label: 'See what it is' },
      { value: 'leave', label: 'Sign out anyway', danger: true },
    ],
    cancel: 'Stay signed in',
  });
  if (choice === 'review') await reviewUnsent();
  return choice === 'leave';
}

export function SignOutRow(): ReactElement {
  const { isPending, mutate } = useMutation({
    mutationFn: async () => (await askToSignOut()) && signOut(),
    onError: toastError,
  });
  return <Row icon={LogOut} label="Sign out" trailing={false} onPress={() => isPending || mutate()} />;
}
