import { CONTENT_FIELDS } from '@mens-social/core/checkins/content';
import { serverRestored } from '@/sync/pull';
import type { AccountPart } from '@/sync/account-parts';
import { checkInCopies, type CheckInCopy } from './copies';
import { checkInRecord, type QueuedCheckIn } from './shapes';
import { checkInWrites, withdrawals } from './writes';

function writeOf({ content, ...copy }: CheckInCopy, userId: string): QueuedCheckIn[] {
  if (!content || checkInWrites.waiting().has(checkInRecord(copy))) return [];
  const whole = { changed: CONTENT_FIELDS, seen: null, isEdit: true, resent: true };
  return [{ ...copy, ...content, ...whole, userId, createdAt: copy.updatedAt }];
}

async function sendAgain(userId: string): Promise<void> {
  const copies = checkInCopies();
  // A waiting edit may have lost the check-in that it edits, so it must bring every field.
  const edits = [...checkInWrites.waiting().values()].flatMap(({ state, payload }) =>
    payload.isEdit && state !== 'refused' ? { ...payload, changed: CONTENT_FIELDS } : [],
  );
  const deletions = copies.flatMap(({ content, id, groupId, date, updatedAt }) =>
    content ? [] : { id, groupId, date, updatedAt },
  );
  await Promise.all([
    withdrawals.add(deletions),
    checkInWrites.add([...edits, ...copies.flatMap((copy) => writeOf(copy, userId))]),
  ]);
}

/** Gives a restored server his check-ins of the last week again, deletions included. */
export const checkInRestorePart: AccountPart = {
  run: ({ userId }) => [serverRestored.on((waitUntil) => waitUntil(sendAgain(userId)))],
};
