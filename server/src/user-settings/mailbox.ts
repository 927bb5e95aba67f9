// A man has a mailbox once he has confirmed his address with a code. `emailOn` is true only while he has one.
import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@mens-social/core/days';
import { sql } from 'kysely';
import type { Db, Trx } from '../db/database';
import { RefusalError } from '../errors';
import type { Settings } from '../settings';

/** Every email links to the app, so a mail service alone is not enough. */
export const offersEmail = ({ smtpUrl, publicUrl }: Settings): boolean => Boolean(smtpUrl && publicUrl);

export function requireEmailOffered(settings: Settings): void {
  if (!offersEmail(settings))
    throw new RefusalError(409, 'email_unavailable', 'This server does not send reminders by email.');
}

export async function hasMailbox(db: Db, userId: string): Promise<boolean> {
  return (await db.selectFrom('mailboxes').select('userId').where('userId', '=', userId).execute()).length > 0;
}

/** A new address gets a new key, so that the links in the old address's emails stop working. */
export async function confirmMailbox(trx: Trx, userId: string, email: string): Promise<void> {
  const address = { email, unsubscribeKey: randomBytes(18).toString('base64url'), retryAt: 0 };
  await trx
    .insertInto('mailboxes')
    .values({ userId, ...address, activityDueAt: 0, activityMailedUpTo: 0, lastSeenAt: 0 })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(address).where('mailboxes.email', '!=', email))
    .execute();
}

const startOfMinute = (now: number): number => now - (now % MINUTE_MS);

/** Follows a change of `emailOn`. Nothing from before he turned it on is mailed. */
export async function switchMailbox(trx: Trx, userId: string, on: boolean, now: number): Promise<void> {
  const mailbox = trx.updateTable('mailboxes').where('userId', '=', userId);
  const started = { remindersDueAt: startOfMinute(now), activityMailedUpTo: now, lastSeenAt: now };
  await (
    on ? mailbox.set(started).where('remindersDueAt', 'is', null) : mailbox.set({ remindersDueAt: null })
  ).execute();
}

/** Has the next check plan his reminders again. Call it when his settings or timezone change. */
export async function replanMailbox(trx: Trx, userId: string, now: number): Promise<void> {
  const from = startOfMinute(now);
  await trx
    .updateTable('mailboxes')
    // Not a condition on the row: that would pass over a time that a check is moving on at this moment.
    .set({ remindersDueAt: sql`case when "remindersDueAt" > ${from} then ${from} else "remindersDueAt" end` })
    .where('userId', '=', userId)
    .execute();
}
