import { dated } from '@mens-social/core/wire';
import { recordActivity } from '../activity/record';
import { findComment, removeComment } from '../checkins/comments';
import { removeCheckIn } from '../checkins/removal';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { ReportRow } from '../db/tables/moderation';
import { OperatorError } from '../errors';
import { removeNotice } from '../groups/notice';
import { fileName, photoStore } from '../media/store';
import { sweepPhotos } from '../media/sweep';
import { setAvatar } from '../media/usage';
import { findUserByEmail, loadUser } from '../users/queries';
import { lockUser } from '../users/revision';
import { setSuspended } from '../users/sessions';

/** How much of a report's id the table shows, and the least that a command accepts. */
export const SHORT_ID = 8;

export interface ListedReport extends Omit<ReportRow, 'createdAt' | 'groupId' | 'mailDueAt'> {
  createdAt: string;
  reporterEmail: string;
  subjectEmail: string | null;
}

export async function listReports(
  db: Db,
  { all = false, idPrefix = '' }: { all?: boolean; idPrefix?: string },
): Promise<ListedReport[]> {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reporterId')
    .leftJoin('users as subject', 'subject.id', 'subjectId')
    .leftJoin('photos', 'photos.key', 'reports.photoKey')
    .select(['reports.id', 'reporterId', 'subjectId', 'targetType', 'targetId', 'excerpt', 'reason', 'state'])
    .select(['reporter.email as reporterEmail', 'subject.email as subjectEmail'])
    .select(['reports.createdAt', 'photos.key as photoKey'])
    .where('state', 'in', all ? ['open', 'dismissed', 'removed'] : ['open'])
    .where('reports.id', 'like', `${idPrefix}%`)
    .orderBy('reports.createdAt')
    .execute();
  return rows.map(dated);
}

export async function findReport(db: Db, typed: string): Promise<ListedReport> {
  const idPrefix = typed.trim().toLowerCase();
  const wellFormed = idPrefix.length >= SHORT_ID && /^[\da-f-]+$/.test(idPrefix);
  const [report, another] = wellFormed ? await listReports(db, { all: true, idPrefix }) : [];
  if (!report) throw new OperatorError(`No report has the id ${typed}. See "reports list".`);
  if (another)
    throw new OperatorError(`Several reports begin with ${typed}. Give the whole id, from "reports list --json".`);
  return report;
}

export async function reportedPhoto(ctx: Context, typed: string): Promise<Buffer> {
  const { photoKey, state } = await findReport(ctx.db, typed);
  if (state !== 'open') throw new OperatorError('That report is closed, so it keeps no photo.');
  const bytes = photoKey && (await photoStore(ctx.settings).get(fileName(photoKey, 'full')));
  if (!bytes) throw new OperatorError('What was reported has no photo.');
  return bytes;
}

/** False if it is no longer there. A profile photo that he has since put in its place is not what was reported. */
async function takeDown(ctx: Context, trx: Trx, { targetType, targetId, photoKey }: ListedReport): Promise<boolean> {
  if (targetType === 'member') {
    await lockUser(trx, targetId);
    if (!photoKey || (await loadUser(trx, targetId)).photoKey !== photoKey) return false;
    await setAvatar(ctx, trx, targetId, null);
    await recordActivity(ctx, trx, { kind: 'avatar_removed', to: [targetId] });
    return true;
  }
  if (targetType === 'notice') return removeNotice(ctx, trx, targetId);
  const comment = targetType === 'comment' ? await findComment(trx, targetId) : undefined;
  if (targetType === 'comment' && comment?.deleted !== 0) return false;
  const checkIn = await trx
    .selectFrom('checkIns')
    .selectAll()
    .where('id', '=', comment?.checkInId ?? targetId)
    .executeTakeFirst();
  if (!checkIn) return false;
  await (comment ? removeComment(ctx, trx, checkIn, comment, 'editor') : removeCheckIn(ctx, trx, checkIn, 'editor'));
  return true;
}

const NOTHING_LEFT = {
  checkin: 'the check-in has already been deleted',
  comment: 'the comment has already been deleted',
  notice: 'the notice has already been replaced or taken down',
  member: 'the member had no profile photo, or has since changed it',
};

/** A removal also answers every other open report of the same thing. Returns the report. */
export function answerReport(ctx: Context, typed: string, state: 'dismissed' | 'removed'): Promise<ListedReport> {
  return ctx.write(async (trx) => {
    const report = await findReport(trx, typed);
    if (report.state === 'removed') throw new OperatorError('What was reported there has already been removed.');
    const answered = trx.updateTable('reports').set({ state, excerpt: '', photoKey: null, mailDueAt: null });
    await answered.where('id', '=', report.id).execute();
    if (state === 'removed') {
      await answered.where('targetId', '=', report.targetId).where('state', '=', 'open').execute();
      if (!(await takeDown(ctx, trx, report)))
        throw new OperatorError(
          `There is nothing left to remove: ${NOTHING_LEFT[report.targetType]}. Close the report with "reports dismiss".`,
        );
    }
    trx.afterCommit(() => sweepPhotos(ctx));
    return { ...report, state };
  });
}

export function suspendAccount(ctx: Context, email: string, suspended: boolean): Promise<void> {
  return ctx.write(async (trx) => {
    const user = await findUserByEmail(trx, email.trim().toLowerCase());
    if (!user) throw new OperatorError(`No account has the email ${email}.`);
    await setSuspended(ctx, trx, user.id, suspended);
  });
}
