import { addDays, daysBetween, localDay, type Day } from '@mens-social/core/days';
import { countOf } from '@mens-social/core/text';
import { daySchema } from '@mens-social/core/wire';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { loadLibrary, SHIPPED } from '../bibles/library';
import type { Context } from '../context';
import { NoDatabaseError } from '../db/open';
import { OperatorError } from '../errors';
import { checkVerse } from '../reading/typed-verse';
import { plannedDays } from '../reading/plan';
import { compareWithStored, publishVerses, removeVerses } from '../reading/publish';
import { editorsVerses } from '../reading/queries';
import { checkSheet, readTables, writeSheet } from '../reading/sheet';
import type { Table } from '../reading/table';
import { translate } from '../reading/translate';
import { DATE_ORDERS, type DateOrder } from '../reading/written-date';
import { printLine, printRecord, printTable, refuseImport, type OutputOptions } from './output';
import { withContext } from './with-context';

const LISTED_DAYS = 30;
const LONGEST_SPAN = 3660;

interface Span {
  from?: Day;
  to?: Day;
}

interface ImportOptions {
  dryRun?: boolean;
  dateOrder?: DateOrder;
}

async function importTables(ctx: Context, tables: Table[], options: ImportOptions): Promise<void> {
  const { verses, problems } = checkSheet(tables, await loadLibrary(ctx.db), options.dateOrder);
  if (problems.length) refuseImport(problems);
  if (!verses.length) return printLine('The file has a header and no verses. Nothing was imported.');
  const { added, replaced, unchanged } = await (options.dryRun
    ? compareWithStored(ctx.db, verses)
    : publishVerses(ctx, verses));
  const dates = verses.map(({ date }) => date).sort();
  printLine(
    `${options.dryRun ? 'Would import' : 'Imported'} ${countOf(verses.length, 'verse')}, ${dates[0]} to ${dates.at(-1)}: ` +
      `${added.length} new, ${replaced.length} replaced, ${unchanged.length} unchanged.`,
  );
}

async function importSheet(file: string, options: ImportOptions): Promise<void> {
  const tables = await readTables(file);
  try {
    await withContext((ctx) => importTables(ctx, tables, options));
  } catch (error) {
    // A file can be checked on a computer that has no server.
    if (!options.dryRun || !(error instanceof NoDatabaseError)) throw error;
    const { verses, problems } = checkSheet(tables, SHIPPED, options.dateOrder);
    if (problems.length) refuseImport(problems);
    printLine(`Would import ${countOf(verses.length, 'verse')}. ${error.message}`);
  }
}

async function setVerse(
  date: string,
  reference: string,
  reflection: string,
  options: { text?: string; translation?: string; dateOrder?: DateOrder },
): Promise<void> {
  const { text = '', translation = '', dateOrder } = options;
  const typed = { date, reference, reflection, text, translation };
  await withContext(async (ctx) => {
    const { verse, problems } = checkVerse(typed, await loadLibrary(ctx.db), { given: dateOrder });
    if (!verse) throw new OperatorError(problems.join('\n'));
    await publishVerses(ctx, [verse]);
    printRecord(verse, {});
  });
}

async function removeDays(from: Day, { to = from }: Span): Promise<void> {
  const removed = await withContext((ctx) => removeVerses(ctx, ...spanOf({ from, to }, 1)));
  const days = to === from ? `on ${from}` : `from ${from} to ${to}`;
  if (!removed.length) throw new OperatorError(`You have stored no verse ${days}.`);
  printLine(`Removed ${countOf(removed.length, 'verse')} ${days}.`);
}

function spanOf({ from = localDay(Date.now()), to }: Span, days: number): [from: Day, to: Day] {
  const last = to ?? addDays(from, days - 1);
  if (last < from) throw new OperatorError(`--to ${last} is before the first day, ${from}.`);
  if (daysBetween(from, last) >= LONGEST_SPAN) throw new OperatorError(`Ask for at most ${LONGEST_SPAN} days.`);
  return [from, last];
}

async function listVerses(options: Span & OutputOptions): Promise<void> {
  const [days, library] = await withContext((ctx) =>
    Promise.all([plannedDays(ctx, ctx.db, ...spanOf(options, LISTED_DAYS)), loadLibrary(ctx.db)]),
  );
  printTable(
    days.map(({ date, source, verse }) => ({ date, source, ...(verse && translate(verse, { library })) })),
    {
      Date: (day) => day.date,
      Source: (day) => day.source,
      Reference: (day) => day.reference,
      Reflection: (day) => day.reflection,
    },
    options,
  );
}

async function exportSheet(options: Span & { starter?: boolean }): Promise<void> {
  const verses = await withContext(async (ctx) =>
    options.starter
      ? (await plannedDays(ctx, ctx.db, ...spanOf(options, 366))).flatMap(({ verse }) => verse ?? [])
      : editorsVerses(ctx.db, { from: options.from ?? '0000-01-01', to: options.to ?? '9999-12-31' }),
  );
  process.stdout.write(writeSheet(verses));
}

function dayArgument(written: string): Day {
  const day = daySchema.safeParse(written);
  if (!day.success) throw new InvalidArgumentError(day.error.issues[0]?.message ?? '');
  return day.data;
}

export function addVerseCommands(program: Command): void {
  const dateOrder = new Option('--date-order <order>', 'how to read a date such as 03/04/2027').choices(DATE_ORDERS);
  const verses = program.command('verses').description('load and review the daily verses');
  verses
    .command('import')
    .description('store every row of a CSV or .xlsx file, or none if any is wrong')
    .argument('<file>', 'with the columns date, reference, reflection, and optionally text with translation')
    .option('--dry-run', 'check the file and store nothing')
    .addOption(dateOrder)
    .action(importSheet);
  verses
    .command('set')
    .description('store one day’s verse')
    .argument('<date>', 'such as 2027-03-04')
    .argument('<reference>', 'such as "1 Cor 16:13-14"')
    .argument('<reflection>')
    .option('--text <text>', 'the passage in your own wording, which every member then sees')
    .option('--translation <name>', 'where --text comes from, or the Bible to look it up in, such as KJV')
    .addOption(dateOrder)
    .action(setVerse);
  verses
    .command('remove')
    .description('take your verse off a day, which goes back to the starter year')
    .argument('<date>', 'such as 2027-03-04', dayArgument)
    .option('--to <date>', 'the last day, to remove several', dayArgument)
    .action(removeDays);
  verses
    .command('list')
    .description('show what members get each day, and where it comes from')
    .option('--from <date>', 'the first day (default: today)', dayArgument)
    .option('--to <date>', `the last day (default: ${LISTED_DAYS} days in all)`, dayArgument)
    .option('--json', 'print every field in full, as JSON')
    .action(listVerses);
  verses
    .command('export')
    .description('print the editor’s verses as CSV that imports again unchanged')
    .option('--from <date>', 'the first day', dayArgument)
    .option('--to <date>', 'the last day', dayArgument)
    .option('--starter', 'include the days that the starter year fills (default: 366 days from today)')
    .action(exportSheet);
}
