import { toInstant } from '@mens-social/core/wire';
import { findComment, removeComment } from '../checkins/comments';
import { removeCheckIn } from '../checkins/removal';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { ReportRow } from '../db/tables/moderation';
import { OperatorError } from '../errors';
import { fileName, photoStore } from '../media/store';
import { sweepPhotos } from '../media/sweep';
import { setAvatar } from '../media/usage';
import { findUserByEmail } from '../users/queries';
import { setSuspended } from '../users/sessions';

/** How much of a report's id the table shows, and the least that a command accepts. */
export const SHORT_ID = 8;

export interface ListedReport extends Omit<ReportRow, 'createdAt'> {
  createdAt: string;
  reporterEmail: string;
  subjectEmail: string | null;
  /** The check-in's photo, or the member's avatar. */
  photoKey: string | null;
}

export async function listReports(
  db: Db,
  { all = false, idPrefix = '' }: { all?: boolean; idPrefix?: string },
): Promise<ListedReport[]> {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reporterId')
    .leftJoin('users as subject', 'subject.id', 'subjectId')
    .leftJoin('checkIns', 'checkIns.id', 'targetId')
    .selectAll('reports')
    .select(['reporter.email as reporterEmail', 'subject.email as subjectEmail'])
    .select(['checkIns.photoKey', 'subject.photoKey as avatarKey'])
    .where('state', 'in', all ? ['open', 'dismissed', 'removed'] : ['open'])
    .where('reports.id', 'like', `${idPrefix}%`)
    .orderBy('reports.createdAt')
    .execute();
  return rows.map(({ avatarKey, photoKey, createdAt, ...report }) => ({
    ...report,
    createdAt: toInstant(createdAt),
    photoKey: { member: avatarKey, checkin: photoKey, comment: null }[report.targetType],
  }));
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
  const { photoKey } = await findReport(ctx.db, typed);
  const bytes = photoKey && (await photoStore(ctx.settings).get(fileName(photoKey, 'full')));
  if (!bytes) throw new OperatorError('What was reported has no photo.');
  return bytes;
}

async function takeDown(ctx: Context, trx: Trx, { targetType, targetId }: ListedReport): Promise<void> {
  if (targetType === 'member') return setAvatar(ctx, trx, targetId, null);
  const comment = targetType === 'comment' ? await findComment(trx, targetId) : undefined;
  if (targetType === 'comment' && !comment) return;
  const checkIn = await trx
    .selectFrom('checkIns')
    .selectAll()
    .where('id', '=', comment?.checkInId ?? targetId)
    .executeTakeFirst();
  if (checkIn) await (comment ? removeComment(ctx, trx, checkIn, comment, 'editor') : removeCheckIn(ctx, trx, checkIn, 'editor'));
}

/** A removal also answers every other open report of the same thing. Returns the report. */
export function answerReport(ctx: Context, typed: string, state: 'dismissed' | 'removed'): Promise<ListedReport> {
  return ctx.write(async (trx) => {
    const report = await findReport(trx, typed);
    if (report.state === 'removed') throw new OperatorError('What was reported there has already been removed.');
    const answered = trx.updateTable('reports').set({ state, excerpt: '' });
    await answered.where('id', '=', report.id).execute();
    if (state === 'removed') {
      await answered.where('targetId', '=', report.targetId).where('state', '=', 'open').execute();
      await takeDown(ctx, trx, report);
      trx.afterCommit(() => sweepPhotos(ctx));
    }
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
