import type { EmailChange, ProfileEdit } from '@mens-social/core/accounts';
import { accountsApi } from '../api/accounts';
import { uploadPhoto } from '../api/media';
import { setUser } from './account';
import { useFeedDrafts } from './checkin-drafts';
import { noteDrafts } from './note-drafts';
import { unsentCount } from '../sync/outbox';
import { refetchSharedData } from '../queries/client';

export async function editProfile(edit: ProfileEdit): Promise<void> {
  await setUser(await accountsApi.editProfile(edit));
  // Feeds and rankings show his name and photo too.
  refetchSharedData();
}

export async function setProfilePhoto(uri: string): Promise<void> {
  await editProfile({ photoKey: await uploadPhoto(uri) });
}

export async function changeEmail(change: EmailChange): Promise<void> {
  await setUser(await accountsApi.changeEmail(change));
}

/** What exists only on this phone, and would be lost by signing out. */
export function unsentWork(): { changes: number; drafts: number } {
  const { byGroup, byCheckIn } = useFeedDrafts.getState();
  const drafts =
    noteDrafts.all().size +
    Object.values(byGroup).filter((draft) => draft?.note || draft?.photo).length +
    Object.values(byCheckIn).filter((draft) => draft?.text).length;
  return { changes: unsentCount(), drafts };
}
