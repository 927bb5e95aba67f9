import type { Trx } from '../db/database';
import { signedOut } from '../errors';

/**
 * Raises the counter that numbers the changes to a user's records, and returns it. The update locks his row, so
 * revisions commit in order and none can appear behind a pull's cursor.
 */
export async function raiseRevision(trx: Trx, userId: string, by: number): Promise<number> {
  const { revision } = await trx
    .updateTable('users')
    .set((eb) => ({ revision: eb('revision', '+', by) }))
    .where('id', '=', userId)
    // A closed account has its id in place of its email. It takes no more writes, since the erasure could miss them.
    .whereRef('email', '!=', 'id')
    .returning('revision')
    .executeTakeFirstOrThrow(() => signedOut());
  return revision;
}

/** Locks the user's row until the commit, so that a count or a read-then-write cannot race his other writes. */
export async function lockUser(trx: Trx, userId: string): Promise<void> {
  await raiseRevision(trx, userId, 0);
}
