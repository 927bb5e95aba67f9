import { countOf } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { dialog } from '@/components/common/dialog';
import { Row } from '@/components/common/Rows';
import { toastError } from '@/components/common/toast';
import { signOut } from '@/store/accounts/account';
import { unsentWork } from '@/store/accounts/profile';

async function askToSignOut(): Promise<boolean> {
  const { changes, drafts, checked } = await unsentWork();
  const atRisk = [changes && countOf(changes, 'unsent change'), drafts && countOf(drafts, 'draft')].filter(Boolean);
  if (atRisk.length === 0) {
    const message = checked
      ? 'Everything is saved to your account.'
      : 'Nothing is waiting to be sent, but the server could not be reached to check. Signing out erases this phone’s copy.';
    return dialog.confirm({ title: 'Sign out?', message, action: 'Sign out' });
  }
  return dialog.confirm({
    title: 'Sign out and lose unsent work?',
    message: `This phone holds ${atRisk.join(' and ')}. Signing out erases whatever has not reached your account.`,
    action: 'Sign out anyway',
    cancel: 'Stay signed in',
    danger: true,
  });
}

export function SignOutRow(): ReactElement {
  const { isPending, mutate } = useMutation({
    mutationFn: async () => (await askToSignOut()) && signOut(),
    onError: toastError,
  });
  return <Row icon={LogOut} label="Sign out" trailing={false} onPress={() => isPending || mutate()} />;
}
