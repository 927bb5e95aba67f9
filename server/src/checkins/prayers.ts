import { isSameRequest } from '@mens-social/core/checkins/prayer';
import type { PrayerInput } from '@mens-social/core/checkins/prayer';
import type { CheckIn } from '@mens-social/core/checkins/schemas';
import { groupStatus } from '@mens-social/core/groups/challenge';
import { membershipsOf, refuseIfFinished, todayOf } from '../access/membership';
import { recordActivity, refreshActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { CheckInRow, PrayerColumns } from '../db/tables/checkins';
import { forbidden, RefusalError } from '../errors';
import { broadcastCheckIn } from '../feed/broadcast';
import { findVisibleCheckIn, forEveryReader, presentCheckIn, requireCheckIn } from '../feed/cards';
import type { VisibleCheckIn } from '../feed/cards';
import { reviseGroup } from '../feed/revision';
import type { SignedInUser } from '../signed-in-user';

/** The request's columns once a check-in has been edited. Asking opens a request, and an answer goes with the note. */
export function prayerAfterEdit(before: CheckInRow, after: CheckInRow): PrayerColumns {
  if (!after.askPrayer) return { prayerState: null, prayerAnswer: null, prayerDate: null };
  if (!before.askPrayer) return { prayerState: 'open', prayerAnswer: null, prayerDate: after.date };
  const { prayerState, prayerAnswer, prayerDate } = before;
  return { prayerState, prayerDate, prayerAnswer: before.note && !after.note ? null : prayerAnswer };
}

/** The check-ins that carry this request, in the groups that he is still in. They come in the order for locking groups. */
async function copiesOf(db: Db, request: CheckInRow): Promise<Pick<CheckInRow, 'id' | 'groupId'>[]> {
  const { userId, date } = request;
  const sameDay = await db
    .selectFrom('checkIns')
    .select(['id', 'groupId', 'userId', 'date', 'note'])
    .where((eb) => eb.and({ userId, date, askPrayer: 1 }))
    .where('groupId', 'in', membershipsOf(db, userId).select('groupId'))
    .orderBy('groupId')
    .execute();
  return sameDay.filter((checkIn) => isSameRequest(checkIn, request));
}

/** A finished group is read-only, so an open request there can only be closed. */
function wantedColumns(copy: VisibleCheckIn, { state, answer }: PrayerInput, today: string): PrayerColumns {
  const closed = { prayerState: 'closed', prayerAnswer: null, prayerDate: copy.date } as const;
  if (state === 'closed') return closed;
  if (groupStatus(copy, today) === 'finished')
    return state === 'answered' && copy.prayerState === 'open' ? closed : copy;
  if (state === 'open') return { ...closed, prayerState: 'open' };
  return {
    prayerState: 'answered',
    prayerAnswer: answer === undefined ? copy.prayerAnswer : answer || null,
    prayerDate: copy.prayerState === 'answered' ? copy.prayerDate : today,
  };
}

async function respondersTo(db: Db, checkInId: string): Promise<string[]> {
  const commenters = db
    .selectFrom('comments')
    .select('userId')
    .where('checkInId', '=', checkInId)
    .where('deleted', '=', 0);
  const sharpeners = db.selectFrom('sharpens').select('userId').where('checkInId', '=', checkInId);
  return (await commenters.union(sharpeners).execute()).flatMap(({ userId }) => userId ?? []);
}

/** Opens, answers or closes his request, in every group that he sent it to. */
export function setPrayer(ctx: Context, user: SignedInUser, checkInId: string, input: PrayerInput): Promise<CheckIn> {
  return ctx.write(async (trx) => {
    const request = await requireCheckIn(trx, checkInId, user.id);
    if (request.userId !== user.id) throw forbidden('Only its author can answer or close a request for prayer.');
    if (!request.askPrayer) throw new RefusalError(409, 'not_a_request', 'That check-in does not ask for prayer.');
    if (input.state !== 'closed') refuseIfFinished(ctx, user, request);

    const told = new Set<string>();
    for (const { id, groupId } of await copiesOf(trx, request)) {
      const revision = await reviseGroup(ctx, trx, groupId);
      // Read again under the group's lock: he may have edited or deleted it on another phone.
      const copy = await findVisibleCheckIn(trx, id, user.id);
      if (!copy?.askPrayer) continue;
      const { prayerState, prayerAnswer, prayerDate } = wantedColumns(copy, input, todayOf(ctx, user));
      const columns = { prayerState, prayerAnswer, prayerDate };
      await trx.updateTable('checkIns').set(columns).where('id', '=', id).execute();
      await broadcastCheckIn(trx, revision, user, {
        name: 'checkin:updated',
        ...forEveryReader({ ...copy, ...columns }),
      });

      if (prayerState === copy.prayerState) continue;
      if (copy.prayerState === 'answered') await refreshActivity(trx, { checkInId: id, kind: 'prayer_answered' });
      if (prayerState !== 'answered') continue;
      // A man who prayed in two of these groups is told once.
      const to = (await respondersTo(trx, id)).filter((userId) => !told.has(userId));
      to.forEach((userId) => told.add(userId));
      await recordActivity(ctx, trx, { kind: 'prayer_answered', to, groupId, checkInId: id, actorId: user.id });
    }
    return presentCheckIn(await requireCheckIn(trx, checkInId, user.id));
  });
}
