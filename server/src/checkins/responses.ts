import type { Trx } from '../db/database';
import { notFound } from '../errors';

export type Counter = 'sharpenCount' | 'commentCount';

/** Returns the new count, and holds the check-in's lock from here on. */
export async function changeCount(trx: Trx, checkInId: string, counter: Counter, by: number): Promise<number> {
  const counts = await trx
    .updateTable('checkIns')
    .set(counter, (eb) => eb(counter, '+', by))
    .where('id', '=', checkInId)
    .returning(['sharpenCount', 'commentCount'])
    .executeTakeFirst();
  if (!counts) throw notFound('That check-in');
  return counts[counter];
}
