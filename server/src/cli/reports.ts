import { writeFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { errorCode, OperatorError } from '../errors';
import { answerReport, findReport, listReports, reportedPhoto, SHORT_ID, suspendAccount } from '../moderation/review';
import type { ListedReport } from '../moderation/review';
import { printLine, printRecord, printTable } from './output';
import type { OutputOptions } from './output';
import { withContext } from './with-context';

const COLUMNS: Record<string, (report: ListedReport) => string | null> = {
  Id: ({ id }) => id.slice(0, SHORT_ID),
  Date: ({ createdAt }) => createdAt.slice(0, 10),
  State: ({ state }) => state,
  What: ({ targetType, photoKey }) => (photoKey ? `${targetType}, photo` : targetType),
  Author: ({ subjectEmail }) => subjectEmail,
  Words: ({ excerpt }) => excerpt,
  Reason: ({ reason }) => reason,
};

const REMOVED = {
  checkin: 'The check-in',
  comment: 'The comment',
  notice: 'The notice',
  member: "The member's profile photo",
};

function addSuspension(program: Command): void {
  program
    .command('suspend <email>')
    .description('sign an account out everywhere and keep it from signing in; its data stays')
    .action(async (email: string) => {
      await withContext((ctx) => suspendAccount(ctx, email, true));
      printLine(`${email} is suspended.`);
    });

  program
    .command('unsuspend <email>')
    .description('let a suspended account sign in again')
    .action(async (email: string) => {
      await withContext((ctx) => suspendAccount(ctx, email, false));
      printLine(`${email} can sign in again.`);
    });
}

export function addReportCommands(program: Command): void {
  const reports = program.command('reports').description('review what members have reported');
  addSuspension(program);

  reports
    .command('list')
    .description('list the open reports, oldest first')
    .option('--all', 'include the answered ones')
    .option('--json', 'print JSON')
    .action(async ({ all, json }: OutputOptions & { all?: boolean }) =>
      printTable(await withContext(({ db }) => listReports(db, { all })), COLUMNS, {
        json,
        empty: 'No reports are waiting.',
      }),
    );

  reports
    .command('show <id>')
    .description('show one report in full')
    .option('--json', 'print JSON')
    .action(async (id: string, options: OutputOptions) =>
      printRecord({ ...(await withContext(({ db }) => findReport(db, id))) }, options),
    );

  reports
    .command('photo <id> <file>')
    .description('save the reported photo as a new JPEG file, to look at it')
    .action(async (id: string, file: string) => {
      const photo = await withContext((ctx) => reportedPhoto(ctx, id));
      await writeFile(file, photo, { flag: 'wx', mode: 0o600 }).catch((error: unknown) => {
        throw new OperatorError(errorCode(error) === 'EEXIST' ? `${file} already exists.` : `Cannot write ${file}.`);
      });
      printLine(`Saved as ${file}`);
    });

  reports
    .command('dismiss <id>')
    .description('close a report and leave what it names in place')
    .action(async (id: string) => {
      await withContext((ctx) => answerReport(ctx, id, 'dismissed'));
      printLine('The report is dismissed.');
    });

  reports
    .command('remove <id>')
    .description("delete the reported check-in or comment, or a reported member's profile photo")
    .action(async (id: string) => {
      const { targetType } = await withContext((ctx) => answerReport(ctx, id, 'removed'));
      printLine(`${REMOVED[targetType]} is removed. To keep its author out, use "suspend".`);
    });
}
