import { groupStatus, LATE_CHECK_IN_DAYS } from '@mens-social/core/groups/challenge';
import type { CheckIn, CheckInRetraction, Withdrawal } from '@mens-social/core/checkins/schemas';
import { addDays, latestDayOnEarth } from '@mens-social/core/days';
import type { Day } from '@mens-social/core/days';
import { lockAsMember, refuseIfFinished, requireAdmin } from '../access/membership';
import { recordActivity, withdrawActivity } from '../activity/record';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { CheckInRow, CheckInTables } from '../db/tables/checkins';
import { forbidden } from '../errors';
import { broadcastCheckIn } from '../feed/broadcast';
import { forEveryReader, presentCheckIn, requireCheckIn } from '../feed/cards';
import type { VisibleCheckIn } from '../feed/cards';
import { reviseGroup, writeInGroup } from '../feed/revision';
import { deductCheckIn, isFrozen } from '../feed/standings';
import { keepDay } from '../groups/scored-days';
import { releasePhotos } from '../media/usage';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';
import { groupOfCheckIn, reviseCheckIn } from './responses';
import { erasesUnseen } from './save';
import { whenMade } from './when-made';

/** Timezones put a member's own date up to two days behind the newest on Earth. */
const DELETIONS_KEPT_DAYS = LATE_CHECK_IN_DAYS + 2;

const oldestRemembered = (ctx: Context): Day => addDays(latestDayOnEarth(ctx.now()), -DELETIONS_KEPT_DAYS);

/** A man can always take back his own; an admin can remove another's until the challenge has finished. */
export function requireRightToRemove(
  ctx: Context,
  user: SignedInUser,
  authorId: string | null,
  within: VisibleCheckIn,
): void {
  if (authorId === user.id) return;
  requireAdmin(within);
  refuseIfFinished(ctx, user, within);
}

/** Of two deletions on one day the later is kept, since it outranks every write that the earlier does. */
async function recordDeletion(trx: Trx, deletion: CheckInTables['deletedCheckIns']): Promise<void> {
  const { id, deletedAt } = deletion;
  await trx
    .insertInto('deletedCheckIns')
    .values(deletion)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'groupId', 'date'])
        .doUpdateSet({ id, deletedAt })
        .where('deletedCheckIns.deletedAt', '<=', deletedAt),
    )
    .execute();
}

/** Removes a check-in with its thread. Its points go too, unless the challenge has finished. */
export async function removeCheckIn(
  ctx: Context,
  trx: Trx,
  { id, groupId, userId }: Pick<CheckInRow, 'id' | 'groupId' | 'userId'>,
  by: 'author' | 'admin' | 'editor',
  deletedAt = ctx.now(),
): Promise<void> {
  const revision = await reviseGroup(ctx, trx, groupId);
  const removed = await trx
    .deleteFrom('checkIns')
    .where('id', '=', id)
    .returning(['userId', 'date', 'habits', 'points', 'photoKey'])
    .executeTakeFirst();
  if (!removed) return;

  const { date, habits, points, photoKey } = removed;
  await recordDeletion(trx, { userId, groupId, date, id, deletedAt });
  if (by !== 'author') {
    await trx
      .insertInto('removedCheckIns')
      .values({ id, userId, groupId, date, photoKey })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const group = await trx
    .selectFrom('groups')
    .innerJoin('users', (join) => join.on('users.id', '=', userId))
    .select(['groups.id', 'startDate', 'endDate', 'timezone'])
    .where('groups.id', '=', groupId)
    .executeTakeFirstOrThrow();
  const finished = groupStatus(group, dayIn(group.timezone, deletedAt)) === 'finished';
  const keepsPoints = finished || (await isFrozen(ctx, trx, group));
  if (keepsPoints) await keepDay(trx, { groupId, date, userId, habits, points });
  const move = keepsPoints ? undefined : await deductCheckIn(trx, group, removed);
  await releasePhotos(ctx, trx, [removed.photoKey]);
  await withdrawActivity(trx, { checkInId: id });
  if (by !== 'author') await recordActivity(ctx, trx, { kind: 'checkin_removed', to: [userId], groupId, detail: by });
  await broadcastCheckIn(trx, revision, { id: userId }, { name: 'checkin:deleted', checkInId: id, move });
}

export async function deleteCheckIn(ctx: Context, user: SignedInUser, checkInId: string): Promise<void> {
  await writeInGroup(ctx, await groupOfCheckIn(ctx.db, checkInId), async (trx) => {
    const checkIn = await requireCheckIn(trx, checkInId, user.id);
    requireRightToRemove(ctx, user, checkIn.userId, checkIn);
    await removeCheckIn(ctx, trx, checkIn, checkIn.userId === user.id ? 'author' : 'admin');
  });
}

/** Deletes his own check-in as of a time. If it has yet to arrive, it is turned away when it does. */
export function withdrawCheckIn(ctx: Context, user: SignedInUser, groupId: string, input: Withdrawal): Promise<void> {
  const { date, editedAt } = whenMade(ctx, user, input);
  const checkIn = { id: input.id, groupId, userId: user.id, date };
  return writeInGroup(ctx, groupId, async (trx) => {
    await lockAsMember(trx, groupId, user);
    const stored = await trx
      .selectFrom('checkIns')
      .select(['updatedAt', 'note', 'photoKey'])
      .where((eb) => eb.and(checkIn))
      .executeTakeFirst();
    if (stored && stored.updatedAt <= editedAt && !erasesUnseen({ ...input, note: null, photoKey: null }, stored))
      await removeCheckIn(ctx, trx, checkIn, 'author', editedAt);
    if (!stored && date >= oldestRemembered(ctx)) await recordDeletion(trx, { ...checkIn, deletedAt: editedAt });
  });
}

/** Takes the photo, or the note with its answer, off his own check-in. He may do so on any day. */
export function retract(
  ctx: Context,
  user: SignedInUser,
  checkInId: string,
  parts: CheckInRetraction,
): Promise<CheckIn> {
  return reviseCheckIn(ctx, { checkInId, userId: user.id }, async (trx, checkIn, revision) => {
    const { userId, photoKey } = checkIn;
    if (userId !== user.id) throw forbidden('Only its author can change a check-in.');
    await trx
      .updateTable('checkIns')
      .set({ ...parts, photo: parts.photoKey, prayerAnswer: parts.note, updatedAt: ctx.now() })
      .where('id', '=', checkInId)
      .execute();
    if (parts.photoKey === null) await releasePhotos(ctx, trx, [photoKey]);

    const after = await requireCheckIn(trx, checkInId, userId);
    await broadcastCheckIn(trx, revision, user, { name: 'checkin:updated', ...forEveryReader(after) });
    return presentCheckIn(after);
  });
}

export async function forgetOldDeletions(ctx: Context): Promise<void> {
  for (const table of ['deletedCheckIns', 'removedCheckIns'] as const)
    await ctx.write((trx) => trx.deleteFrom(table).where('date', '<', oldestRemembered(ctx)).execute());
}
