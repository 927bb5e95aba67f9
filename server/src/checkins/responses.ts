import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import { notFound } from '../errors';
import { requireCheckIn } from '../feed/cards';
import type { VisibleCheckIn } from '../feed/cards';
import { reviseGroup, writeInGroup } from '../feed/revision';
import type { Revision } from '../feed/revision';

export async function groupOfCheckIn(db: Db, checkInId: string): Promise<string> {
  const found = await db.selectFrom('checkIns').select('groupId').where('id', '=', checkInId).executeTakeFirst();
  if (!found) throw notFound('That check-in');
  return found.groupId;
}

/** A write to a check-in that he can see. That is checked under its group's lock, and so holds until the commit. */
export async function reviseCheckIn<Result>(
  ctx: Context,
  { checkInId, userId }: { checkInId: string; userId: string },
  work: (trx: Trx, checkIn: VisibleCheckIn, revision: Revision) => Promise<Result>,
): Promise<Result> {
  const groupId = await groupOfCheckIn(ctx.db, checkInId);
  return writeInGroup(ctx, groupId, async (trx) => {
    const revision = await reviseGroup(ctx, trx, groupId);
    const checkIn = await requireCheckIn(trx, checkInId, userId);
    // An id can be used again once its check-in is deleted.
    if (checkIn.groupId !== groupId) throw notFound('That check-in');
    return work(trx, checkIn, revision);
  });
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
