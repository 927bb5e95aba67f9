import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@mens-social/core/days';
import type { ReportInput, ReportReceipt } from '@mens-social/core/moderation/schemas';
import { toInstant } from '@mens-social/core/wire';
import { requireComment } from '../checkins/comments';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ReportRow } from '../db/tables/moderation';
import { idTaken, invalid, notFound } from '../errors';
import { requireCheckIn } from '../feed/cards';
import { noticesShownTo } from '../groups/notice';
import { spend } from '../throttle';
import { lockUser } from '../users/revision';
import { requireAcquaintance } from './blocks';
import { mailNewReports } from './report-mail';

const REPORTS_PER_DAY = 50;

type Evidence = Pick<ReportRow, 'subjectId' | 'excerpt' | 'photoKey' | 'groupId'>;

/** What is reported, as it stands now. He can report only what he can see. */
async function findEvidence(db: Db, userId: string, { targetType, targetId }: ReportInput): Promise<Evidence> {
  if (targetType === 'member') {
    const { displayName, photoKey } = await requireAcquaintance(db, userId, targetId);
    return { subjectId: targetId, excerpt: displayName, photoKey, groupId: null };
  }
  if (targetType === 'checkin') {
    const { userId: subjectId, note, prayerAnswer, photoKey, groupId } = await requireCheckIn(db, targetId, userId);
    return { subjectId, excerpt: [note, prayerAnswer].filter(Boolean).join('\n'), photoKey, groupId };
  }
  if (targetType === 'notice') {
    const notice = await noticesShownTo(db, userId).where('id', '=', targetId).executeTakeFirst();
    if (!notice) throw notFound('That notice');
    return { subjectId: notice.authorId, excerpt: notice.text, photoKey: null, groupId: notice.groupId };
  }
  const { comment, checkIn } = await requireComment(db, targetId, userId);
  if (comment.deleted) throw notFound('That comment');
  return { subjectId: comment.userId, excerpt: comment.text, photoKey: null, groupId: checkIn.groupId };
}

/** A second report of the same thing is its own, unless it brings no new reason, words or photo. */
export async function fileReport(ctx: Context, reporterId: string, input: ReportInput): Promise<ReportReceipt> {
  const { targetType, targetId } = input;
  const reason = input.reason || null;
  const report = await ctx.write(async (trx) => {
    await lockUser(trx, reporterId);
    const earlier = await trx
      .selectFrom('reports')
      .selectAll()
      .where((eb) => eb.and({ reporterId, targetId }))
      .execute();
    const underSameId = earlier.find(({ id }) => id === input.id);
    if (underSameId?.reason === reason) return underSameId;

    const evidence = await findEvidence(trx, reporterId, input);
    if (evidence.subjectId === reporterId) throw invalid('That is your own. You can delete it instead.');
    const repeated = earlier.find(
      (sent) =>
        sent.state === 'open' &&
        sent.excerpt === evidence.excerpt &&
        sent.photoKey === evidence.photoKey &&
        (reason === null || sent.reason === reason),
    );
    if (repeated) return repeated;

    await spend(ctx, trx, [{ key: `reports:${reporterId}`, limit: REPORTS_PER_DAY, windowMs: DAY_MS }]);
    trx.afterCommit(() => ctx.jobs.inBackground('report mail', () => mailNewReports(ctx)));
    const id = (!underSameId && input.id) || randomUUID();
    const createdAt = ctx.now();
    return trx
      .insertInto('reports')
      .values({ id, reporterId, targetType, targetId, ...evidence, reason, state: 'open', createdAt, mailDueAt: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'createdAt'])
      .executeTakeFirst();
  });
  if (!report) throw idTaken();
  return { id: report.id, createdAt: toInstant(report.createdAt), answerWithinHours: ctx.settings.reportResponseHours };
}
