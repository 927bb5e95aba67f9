import { newId } from '../platform/ids';
import type { LocalPhoto } from '../platform/photo';
import { forgetPhoto, keepPhoto, keptPhotoNames } from '../platform/photo-files';
import { useAccount } from './account';
import { useFeedDrafts } from './checkin-drafts';
import { checkInWrites, type KeptPhoto } from './checkins';
import { StorageFullError } from '../sync/disk';
import type { AccountPart } from '../sync/session';

/** Files that are being written, which no draft or queued check-in names yet. */
const arriving = new Set<string>();

function isNeeded(name: string): boolean {
  const queued = [...checkInWrites.waiting().values()].map((write) => write.payload);
  const holders = [...queued, ...Object.values(useFeedDrafts.getState().byGroup)];
  return arriving.has(name) || holders.some((holder) => holder?.photo?.kind === 'kept' && holder.photo.name === name);
}

/** A closed account's stores are empty, which says nothing about which of its files are needed. */
function openAccountId(): string | undefined {
  const { status, user } = useAccount.getState();
  return status === 'signedIn' ? user?.id : undefined;
}

async function forgetUnneeded(userId: string): Promise<void> {
  for (const name of await keptPhotoNames(userId)) {
    if (openAccountId() === userId && !isNeeded(name)) await forgetPhoto(userId, name);
  }
}

/** Removes the files that nothing names any more. What it fails to remove, a later sweep will. */
export function sweepPhotos(): void {
  const userId = openAccountId();
  if (userId) void Promise.allSettled([forgetUnneeded(userId)]);
}

/** Puts a photo where the system will not purge it, and hands it to the draft or check-in that will name it. */
export async function adoptPhoto(
  userId: string,
  { uri, width, height }: LocalPhoto,
  attach: (photo: KeptPhoto) => Promise<void>,
): Promise<void> {
  const name = `${newId()}.jpg`;
  arriving.add(name);
  try {
    await keepPhoto(userId, name, uri).catch(() => Promise.reject(new StorageFullError()));
    if (openAccountId() === userId) await attach({ kind: 'kept', name, width, height });
  } finally {
    arriving.delete(name);
    sweepPhotos();
  }
}

export const keptPhotosPart: AccountPart = {
  run() {
    sweepPhotos();
    return [checkInWrites.subscribe((waiting, before) => waiting.size < before.size && sweepPhotos())];
  },
  async wipe(userId, scope) {
    if (scope === 'all') await Promise.all((await keptPhotoNames(userId)).map((name) => forgetPhoto(userId, name)));
  },
};
