import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@mens-social/core/days';
import type { ReportInput, ReportReceipt } from '@mens-social/core/moderation';
import { dated } from '@mens-social/core/wire';
import { requireComment } from '../checkins/comments';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ReportRow } from '../db/tables/moderation';
import { idTaken, invalid, notFound } from '../errors';
import { requireCheckIn } from '../feed/cards';
import { spend } from '../throttle';
import { lockUser } from '../users/revision';
import { requireAcquaintance } from './blocks';

const REPORTS_PER_DAY = 50;

/** He can report only what he can see. */
async function findTarget(
  db: Db,
  userId: string,
  { targetType, targetId }: ReportInput,
): Promise<Pick<ReportRow, 'subjectId' | 'excerpt'>> {
  if (targetType === 'member')
    return { subjectId: targetId, excerpt: (await requireAcquaintance(db, userId, targetId)).displayName };
  if (targetType === 'checkin') {
    const checkIn = await requireCheckIn(db, targetId, userId);
    return { subjectId: checkIn.userId, excerpt: checkIn.note ?? '' };
  }
  const { comment } = await requireComment(db, targetId, userId);
  if (comment.deleted) throw notFound('That comment');
  return { subjectId: comment.userId, excerpt: comment.text };
}

export async function fileReport(ctx: Context, reporterId: string, input: ReportInput): Promise<ReportReceipt> {
  const { id = randomUUID(), targetType, targetId } = input;
  const report = await ctx.write(async (trx) => {
    await lockUser(trx, reporterId);
    const earlier = await trx
      .selectFrom('reports')
      .select(['id', 'createdAt'])
      .where('reporterId', '=', reporterId)
      .where('targetId', '=', targetId)
      .where((eb) => eb('id', '=', id).or('state', '=', 'open'))
      .executeTakeFirst();
    if (earlier) return earlier;

    const target = await findTarget(trx, reporterId, input);
    if (target.subjectId === reporterId) throw invalid('That is your own. You can delete it instead.');
    await spend(ctx, trx, [{ key: `reports:${reporterId}`, limit: REPORTS_PER_DAY, windowMs: DAY_MS }]);
    return trx
      .insertInto('reports')
      .values({
        id,
        reporterId,
        targetType,
        targetId,
        ...target,
        reason: input.reason || null,
        state: 'open',
        createdAt: ctx.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'createdAt'])
      .executeTakeFirst();
  });
  if (!report) throw idTaken();
  return dated(report);
}
