import { LATE_CHECK_IN_DAYS } from '@mens-social/core/groups/challenge';
import { daysBetween } from '@mens-social/core/days';
import { toInstant } from '@mens-social/core/wire';
import { z } from 'zod';
import { tolerate } from '@/api/errors';
import { editTime, today } from '@/sync/clock';
import type { Disk } from '@/sync/disk';
import type { AccountPart } from '@/sync/account-parts';
import { checkInRecord, localContentSchema, type CheckInContent } from './shapes';

const PREFIX = 'sent-check-in:';

/** One of his check-ins as the server last answered it, kept in case the server is restored. */
const copySchema = z.object({
  id: z.string(),
  groupId: z.string(),
  groupName: z.string(),
  date: z.string(),
  updatedAt: z.string(),
  /** Null once it is deleted. */
  content: localContentSchema.nullable(),
});
export type CheckInCopy = z.infer<typeof copySchema>;

let held: { disk: Disk; copies: Map<string, CheckInCopy> } | undefined;

const isRecent = ({ date }: CheckInCopy): boolean => daysBetween(date, today()) <= LATE_CHECK_IN_DAYS;

/** Those that the server would still accept. */
export const checkInCopies = (): CheckInCopy[] => [...(held?.copies.values() ?? [])].filter(isRecent);

export async function keepCopy(copy: CheckInCopy): Promise<void> {
  if (!held || !isRecent(copy)) return;
  const record = checkInRecord(copy);
  held.copies.set(record, copy);
  await tolerate('keeping a sent check-in', held.disk.setMany([[PREFIX + record, copy]]));
}

/** Notes what became of one of his check-ins outside the outbox, so that a restore brings back no older version. */
export function amendCopy(
  { id, groupId, date, updatedAt }: Omit<CheckInCopy, 'groupName' | 'content'>,
  content: CheckInContent | null,
): Promise<void> {
  const groupName = checkInCopies().find((copy) => copy.groupId === groupId)?.groupName ?? 'your group';
  const changedAt = content ? updatedAt : toInstant(editTime(Date.parse(updatedAt)));
  return keepCopy({ id, groupId, groupName, date, updatedAt: changedAt, content });
}

/** For a check-in that he hears was deleted, whoever's it was. */
export async function markCopyDeleted(checkInId: string): Promise<void> {
  const copy = checkInCopies().find(({ id, content }) => id === checkInId && content);
  if (copy) await amendCopy(copy, null);
}

export async function forgetOldCopies(): Promise<void> {
  const old = [...(held?.copies ?? [])].flatMap(([record, copy]) => (isRecent(copy) ? [] : record));
  old.forEach((record) => held?.copies.delete(record));
  await held?.disk.removeMany(old.map((record) => PREFIX + record));
}

export const sentCopies: AccountPart = {
  async open({ disk }) {
    held = { disk, copies: await disk.getAll(PREFIX, copySchema) };
  },
  close() {
    held = undefined;
  },
};
