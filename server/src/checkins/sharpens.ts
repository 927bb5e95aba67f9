import { groupStatus } from '@mens-social/core/challenge';
import type { CheckInDetail, SharpenResult } from '@mens-social/core/checkins';
import { MINUTE_MS } from '@mens-social/core/days';
import { hiddenFrom, isShownTo, refuseIfBlocked } from '../access/blocks';
import { refuseIfFinished, todayOf } from '../access/membership';
import type { Context } from '../context';
import { forbidden } from '../errors';
import { presentCheckIn, requireCheckIn } from '../feed/cards';
import { broadcast } from '../feed/rooms';
import type { SignedInUser } from '../signed-in-user';
import { lockUser } from '../users/revision';
import { changeCount, notifyAuthor } from './responses';

const NOTICE_PAUSE_MS = 10 * MINUTE_MS;

/** A check-in with its sharpeners, and what a thread opened on its own must know of the group. */
export async function readCheckIn(ctx: Context, user: SignedInUser, checkInId: string): Promise<CheckInDetail> {
  const row = await requireCheckIn(ctx.db, checkInId, user.id);
  const sharpeners = await ctx.db
    .selectFrom('sharpens')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'displayName', 'photoKey'])
    .where('checkInId', '=', checkInId)
    .where(isShownTo(user.id, row.role, 'sharpens.userId'))
    .orderBy('sharpens.createdAt')
    .execute();
  const group = { id: row.groupId, name: row.groupName, status: groupStatus(row, todayOf(ctx, user)), role: row.role };
  return { ...presentCheckIn(row), sharpeners, group };
}

/** Sets the wanted state, so a retry cannot undo it. */
export function setSharpened(
  ctx: Context,
  user: SignedInUser,
  checkInId: string,
  sharpened: boolean,
): Promise<SharpenResult> {
  const userId = user.id;
  return ctx.write(async (trx) => {
    // His own taps, and the deletion of his account, take turns; so what is read of his sharpen next is current.
    await lockUser(trx, userId);
    const checkIn = await requireCheckIn(trx, checkInId, userId);
    if (checkIn.userId === userId) throw forbidden('You cannot sharpen your own check-in.');
    if (Boolean(checkIn.sharpened) === sharpened) return { sharpenCount: checkIn.sharpenCount, sharpened };
    refuseIfFinished(ctx, user, checkIn);
    if (sharpened) await refuseIfBlocked(trx, userId, checkIn.userId);

    const sharpenCount = await changeCount(trx, checkInId, 'sharpenCount', sharpened ? 1 : -1);
    if (sharpened) {
      await trx.insertInto('sharpens').values({ checkInId, userId, createdAt: ctx.now() }).execute();
      await notifyAuthor(ctx, trx, checkIn, {
        kind: 'sharpen',
        actorId: userId,
        title: `${user.displayName} sharpened your check-in`,
        body: checkIn.groupName,
        once: { key: checkInId, everyMs: NOTICE_PAUSE_MS },
      });
    } else await trx.deleteFrom('sharpens').where('checkInId', '=', checkInId).where('userId', '=', userId).execute();

    const { groupId } = checkIn;
    const hidden = await hiddenFrom(trx, groupId, [userId, checkIn.userId]);
    broadcast(ctx, trx, 'sharpen:changed', { groupId, checkInId, sharpenCount, userId, sharpened }, hidden);
    return { sharpenCount, sharpened };
  });
}
