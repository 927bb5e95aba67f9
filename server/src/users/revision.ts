import type { Db, Trx } from '../db/database';
import { signedOut } from '../errors';

const raiseRevision = (db: Db, { userId, by }: { userId: string; by: number }) =>
  db
    .updateTable('users')
    .set((eb) => ({ revision: eb('revision', '+', by) }))
    .where('id', '=', userId)
    // A closed account has its id in place of its email. It takes no more writes, since the erasure could miss them.
    .whereRef('email', '!=', 'id')
    .returning('revision')
    .execute();

async function takeRow(trx: Trx, userId: string, by: number): Promise<number> {
  const [user] = await raiseRevision(trx, { userId, by });
  if (!user) throw signedOut();
  return user.revision;
}

/** Makes his other writes that lock wait for this one, so that a count or a read-then-write holds. */
export async function lockUser(trx: Trx, userId: string): Promise<void> {
  await takeRow(trx, userId, 0);
}

/**
 * The next number of his own data's history, for the rows that this write changes; with `count`, the last of that many.
 * It locks as `lockUser` does, so revisions commit in order and none slips behind a pull's cursor. His phones are
 * told to pull.
 */
export function nextRevision(trx: Trx, userId: string, count = 1): Promise<number> {
  trx.hintSync(userId);
  return takeRow(trx, userId, count);
}
