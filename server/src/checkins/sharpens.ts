import { groupStatus } from '@mens-social/core/groups/challenge';
import type { CheckInDetail, SharpenResult } from '@mens-social/core/checkins/schemas';
import { isShownTo, refuseIfBlocked } from '../access/blocks';
import { refuseIfFinished, todayOf } from '../access/membership';
import { recordActivity } from '../activity/record';
import { withdrawSharpen } from '../activity/sharpeners';
import type { Context } from '../context';
import { forbidden } from '../errors';
import { broadcastResponse } from '../feed/broadcast';
import { presentCheckIn, requireCheckIn } from '../feed/cards';
import type { SignedInUser } from '../signed-in-user';
import { changeCount, reviseCheckIn } from './responses';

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
  return { ...presentCheckIn(row), sharpeners, group, revision: row.revision };
}

/** Sets the wanted state, so a retry cannot undo it. */
export function setSharpened(
  ctx: Context,
  user: SignedInUser,
  checkInId: string,
  sharpened: boolean,
): Promise<SharpenResult> {
  const userId = user.id;
  return reviseCheckIn(ctx, { checkInId, userId }, async (trx, checkIn, revision) => {
    const { sharpenCount } = presentCheckIn(checkIn);
    if (checkIn.userId === userId) throw forbidden('You cannot sharpen your own check-in.');
    if (Boolean(checkIn.sharpened) === sharpened) return { sharpenCount, sharpened };
    refuseIfFinished(ctx, user, checkIn);
    if (sharpened) await refuseIfBlocked(trx, userId, checkIn.userId);

    const by = sharpened ? 1 : -1;
    await changeCount(trx, checkInId, 'sharpenCount', by);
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

    const person = { id: userId, displayName: user.displayName, photoKey: user.photoKey };
    const change = { name: 'sharpen:changed', checkInId, userId, person, sharpened } as const;
    await broadcastResponse(trx, revision, { checkIn, responderId: userId }, change);
    return { sharpenCount: sharpenCount + by, sharpened };
  });
}
