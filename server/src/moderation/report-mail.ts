import { HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import { countOf } from '@mens-social/core/text';
import type { Context } from '../context';
import type { ReportRow } from '../db/tables/moderation';
import { errorCode } from '../errors';
import { sendMail } from '../mail';
import { SHORT_ID } from './review';

const RETRY_AFTER_MS = 5 * MINUTE_MS;
const REPORTS_PER_MAIL = 200;
const TARGETS = { checkin: 'a check-in', comment: 'a comment', notice: 'a notice', member: 'a member' };

/** It holds no member's name or words, which would outlive his account in the operator's mailbox. */
function letter(reports: Pick<ReportRow, 'id' | 'targetType' | 'createdAt'>[], hours: number | null): string {
  const lines = reports.map(({ id, targetType, createdAt }) => {
    const due = hours ? `, to answer by ${new Date(createdAt + hours * HOUR_MS).toUTCString()}` : '';
    return `A report of ${TARGETS[targetType]}${due}:\n  mens-social reports show ${id.slice(0, SHORT_ID)}`;
  });
  const promise = hours ? `Your terms promise members an answer within ${countOf(hours, 'hour')}.\n` : '';
  return `${lines.join('\n\n')}

${promise}Close each with "reports remove" or "reports dismiss".
`;
}

/** Tells the operator of the open reports that he has not been told of. A mail that fails is tried again. */
export async function mailNewReports(ctx: Context): Promise<void> {
  const { operatorEmail: email, reportResponseHours } = ctx.settings;
  if (!email) return;
  const now = ctx.now();
  const reports = await ctx.write((trx) =>
    trx
      .updateTable('reports')
      .set({ mailDueAt: now + RETRY_AFTER_MS })
      .where('mailDueAt', '<=', now)
      .where('id', 'in', trx.selectFrom('reports').select('id').where('mailDueAt', '<=', now).limit(REPORTS_PER_MAIL))
      .returning(['id', 'targetType', 'createdAt'])
      .execute(),
  );
  if (reports.length === 0) return;
  const ids = reports.map(({ id }) => id);
  try {
    const subject = `${countOf(reports.length, 'new report')} to review`;
    await sendMail(ctx, { id: `report-${ids[0]}`, email }, subject, letter(reports, reportResponseHours));
  } catch (error) {
    return ctx.log.warn(
      { code: errorCode(error) },
      'The email about new reports was not sent, and will be tried again',
    );
  }
  await ctx.write((trx) => trx.updateTable('reports').set({ mailDueAt: null }).where('id', 'in', ids).execute());
}
