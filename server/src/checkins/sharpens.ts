import { groupStatus } from '@mens-social/core/challenge';
import type { CheckInDetail, SharpenResult } from '@mens-social/core/checkins';
import { hiddenFrom, isShownTo, refuseIfBlocked } from '../access/blocks';
import { refuseIfFinished, todayOf } from '../access/membership';
import { recordActivity } from '../activity/record';
import { withdrawSharpen } from '../activity/sharpeners';
import type { Context } from '../context';
import { forbidden } from '../errors';
import { presentCheckIn, requireCheckIn } from '../feed/cards';
import { broadcast } from '../feed/rooms';
import type { SignedInUser } from '../signed-in-user';
import { lockUser } from '../users/revision';
import { changeCount } from './responses';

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
    const { groupId } = checkIn;
    if (sharpened) {
      const at = ctx.now();
      await trx.insertInto('sharpens').values({ checkInId, userId, createdAt: at }).execute();
      await recordActivity(ctx, trx, {
        kind: 'sharpen',
        to: [checkIn.userId],
        groupId,
        checkInId,
        actorId: userId,
        at,
      });
    } else {
      await trx.deleteFrom('sharpens').where('checkInId', '=', checkInId).where('userId', '=', userId).execute();
      await withdrawSharpen(trx, userId, checkInId);
    }

    const hidden = await hiddenFrom(trx, groupId, [userId, checkIn.userId]);
    broadcast(ctx, trx, 'sharpen:changed', { groupId, checkInId, sharpenCount, userId, sharpened }, hidden);
    return { sharpenCount, sharpened };
  });
}
