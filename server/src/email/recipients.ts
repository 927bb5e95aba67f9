import type { SelectQueryBuilder, Selectable } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

export type Recipient = Selectable<Tables['mailboxes']> & { timezone: string };

/** Few enough that requests never wait long behind the work for one batch. */
export const MEN_PER_BATCH = 100;

/** The men who can be mailed now: email is on, and the confirmed address is still that of an account in good standing. */
export const recipients = (db: Db, now: number): SelectQueryBuilder<Tables, 'mailboxes' | 'users', Recipient> =>
  db
    .selectFrom('mailboxes')
    .innerJoin('users', 'users.id', 'mailboxes.userId')
    .selectAll('mailboxes')
    .select('users.timezone')
    .where('remindersDueAt', 'is not', null)
    .whereRef('mailboxes.email', '=', 'users.email')
    .where('suspendedAt', 'is', null)
    .where('retryAt', '<=', now);
