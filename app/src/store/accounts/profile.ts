import type { AccountDeletion, EmailChange, EmailConfirmation, ProfileEdit } from '@mens-social/core/accounts/schemas';
import { accountsApi } from '@/api/accounts';
import { uploadPhoto } from '@/api/media';
import { draftCount } from '@/sync/drafts';
import { unsentCount } from '@/sync/outbox';
import { checkWithServer } from '@/sync/records-pull';
import { setUser, signOut } from './account';
import { countCode } from './mailed-codes';

export async function editProfile(edit: ProfileEdit): Promise<void> {
  await setUser(await accountsApi.editProfile(edit));
}

export async function setProfilePhoto(uri: string): Promise<void> {
  await editProfile({ photoKey: await uploadPhoto(uri) });
}

/** True if the new address has been sent a code, and false if it is his already because the server sends no mail. */
export async function changeEmail(change: EmailChange): Promise<boolean> {
  const { codeSent, user } = await accountsApi.changeEmail(change);
  if (codeSent) countCode(change.email);
  await setUser(user);
  return codeSent;
}

export async function confirmEmail(confirmation: EmailConfirmation): Promise<void> {
  await setUser(await accountsApi.confirmEmail(confirmation));
}

/** If the answer is lost, the next request's 401 says that the account is deleted, which wipes the phone too. */
export async function deleteAccount(deletion: AccountDeletion): Promise<void> {
  await accountsApi.erase(deletion);
  await signOut('deleted');
}

/**
 * What exists only on this phone, and would be lost by signing out. It pulls first, since a server that has been
 * restored lacks what it once acknowledged; `checked` is whether that pull got through.
 */
export async function unsentWork(): Promise<{ changes: number; drafts: number; checked: boolean }> {
  const checked = await checkWithServer();
  return { changes: unsentCount(), drafts: draftCount(), checked };
}
