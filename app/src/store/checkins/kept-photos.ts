import { addDays } from '@mens-social/core/days';
import { tolerate } from '@/api/errors';
import { newId } from '@/platform/ids';
import type { LocalPhoto } from '@/platform/photo';
import { forgetPhoto, keepPhoto, keptPhotoNames } from '@/platform/photo-files';
import { onNewDay, today } from '@/sync/clock';
import { StorageError } from '@/sync/disk';
import type { AccountPart } from '@/sync/account-parts';
import { useAccount } from '@/store/accounts/account';
import { checkInCopies, forgetOldCopies } from './copies';
import { checkInDrafts } from './drafts';
import { photoName, type KeptPhoto } from './shapes';
import { dropSpentDrafts } from './sheet';
import { checkInWrites } from './writes';
import { forgetKeysUnless, keysOfFile } from './photo-uploads';

/** Files that are being written, which no draft or queued check-in names yet. */
const arriving = new Set<string>();

function isNeeded(name: string): boolean {
  const queued = [...checkInWrites.waiting().values()].map(({ payload }) => payload);
  const holders = [
    ...queued,
    ...[...checkInDrafts.all().values()].map(({ changes }) => changes),
    ...checkInCopies().map(({ content }) => content),
  ];
  const named = [
    ...holders.flatMap((holder) => (holder?.photo ? photoName(holder.photo) : [])),
    ...queued.flatMap(({ seen }) => seen?.photos ?? []),
  ];
  return arriving.has(name) || [name, ...keysOfFile(name)].some((alias) => named.includes(alias));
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
  if (openAccountId() === userId) await forgetKeysUnless(isNeeded);
}

/** Removes the files that nothing names any more. What it fails to remove, a later sweep will. */
export function sweepPhotos(): void {
  const userId = openAccountId();
  if (userId) void tolerate('clearing photos', forgetUnneeded(userId));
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
    await keepPhoto(userId, name, uri).catch((error: unknown) => Promise.reject(new StorageError(error)));
    if (openAccountId() === userId) await attach({ kind: 'kept', name, width, height });
  } finally {
    arriving.delete(name);
    sweepPhotos();
  }
}

function forgetThePast(): void {
  const forgetting = Promise.all([forgetOldCopies(), dropSpentDrafts(addDays(today(), -1))]);
  void tolerate('clearing old check-ins', forgetting).then(sweepPhotos);
}

export const keptPhotosPart: AccountPart = {
  run() {
    forgetThePast();
    return [
      onNewDay(forgetThePast),
      checkInWrites.subscribe((waiting, before) => waiting.size < before.size && sweepPhotos()),
    ];
  },
  async wipe(userId, scope) {
    if (scope === 'all') await Promise.all((await keptPhotoNames(userId)).map((name) => forgetPhoto(userId, name)));
  },
};
