import type { Context } from '../context';
import type { Trx } from '../db/database';
import { notFound } from '../errors';
import { requireCheckIn } from '../feed/cards';
import type { VisibleCheckIn } from '../feed/cards';
import { reviseGroup } from '../feed/revision';
import type { Revision } from '../feed/revision';

/** Begins a write to a check-in that he can see. That is checked under its group's lock, and so holds until the commit. */
export async function reviseCheckIn(
  ctx: Context,
  trx: Trx,
  checkInId: string,
  userId: string,
): Promise<{ checkIn: VisibleCheckIn; revision: Revision }> {
  const found = await trx.selectFrom('checkIns').select('groupId').where('id', '=', checkInId).executeTakeFirst();
  if (!found) throw notFound('That check-in');
  const revision = await reviseGroup(ctx, trx, found.groupId);
  return { revision, checkIn: await requireCheckIn(trx, checkInId, userId) };
}

export async function changeCount(
  trx: Trx,
  checkInId: string,
  counter: 'sharpenCount' | 'commentCount',
  by: number,
): Promise<void> {
  await trx
    .updateTable('checkIns')
    .set(counter, (eb) => eb(counter, '+', by))
    .where('id', '=', checkInId)
    .execute();
}
