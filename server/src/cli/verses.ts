import { readFile, stat } from 'node:fs/promises';
import { addDays, daysBetween, localDay, type Day } from '@mens-social/core/days';
import { countOf } from '@mens-social/core/text';
import { daySchema } from '@mens-social/core/wire';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { errorCode, OperatorError } from '../errors';
import { checkDraft } from '../verses/draft';
import { plannedDays } from '../verses/plan';
import { compareWithStored, publishVerses } from '../verses/publish';
import { editorsVerses } from '../verses/queries';
import { readSheet, writeSheet } from '../verses/sheet';
import type { DateOrder } from '../verses/written-date';
import { printLine, printRecord, printTable, type OutputOptions } from './output';
import { withContext } from './with-context';

const SHEET_MEGABYTES = 10;
const LISTED_DAYS = 30;
const LONGEST_SPAN = 3660;

const READ_FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission was denied',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'it is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8"',
};

interface Span {
  from?: Day;
  to?: Day;
}

async function readText(file: string): Promise<string> {
  try {
    if ((await stat(file)).size > SHEET_MEGABYTES * 2 ** 20) {
      throw new OperatorError(`${file} is over the limit of ${SHEET_MEGABYTES} MB.`);
    }
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  } catch (error) {
    const fault = READ_FAULTS[errorCode(error)];
    throw fault ? new OperatorError(`Cannot read ${file}: ${fault}.`) : error;
  }
}

async function importSheet(file: string, options: { dryRun?: boolean; dateOrder?: DateOrder }): Promise<void> {
  const { verses, problems } = readSheet(await readText(file), options.dateOrder);
  if (problems.length) {
    throw new OperatorError([...problems, `Nothing was imported: ${countOf(problems.length, 'problem')}.`].join('\n'));
  }
  if (!verses.length) return printLine('The file has a header and no verses. Nothing was imported.');
  const { added, replaced, unchanged } = await withContext((ctx) =>
    options.dryRun ? compareWithStored(ctx.db, verses) : publishVerses(ctx, verses),
  );
  const dates = verses.map(({ date }) => date).sort();
  printLine(
    `${options.dryRun ? 'Would import' : 'Imported'} ${countOf(verses.length, 'verse')}, ${dates[0]} to ${dates.at(-1)}: ` +
      `${added.length} new, ${replaced.length} replaced, ${unchanged.length} unchanged.`,
  );
}

async function setVerse(
  date: string,
  reference: string,
  reflection: string,
  options: { text?: string; translation?: string; dateOrder?: DateOrder },
): Promise<void> {
  const { text = '', translation = '', dateOrder } = options;
  const { verse, problems } = checkDraft({ date, reference, reflection, text, translation }, dateOrder);
  if (!verse) throw new OperatorError(problems.join('\n'));
  await withContext((ctx) => publishVerses(ctx, [verse]));
  printRecord(verse, {});
}

function spanOf({ from = localDay(Date.now()), to }: Span, days: number): [from: Day, to: Day] {
  const last = to ?? addDays(from, days - 1);
  if (last < from) throw new OperatorError(`--to ${last} is before the first day, ${from}.`);
  if (daysBetween(from, last) >= LONGEST_SPAN) throw new OperatorError(`Ask for at most ${LONGEST_SPAN} days.`);
  return [from, last];
}

async function listVerses(options: Span & OutputOptions): Promise<void> {
  const days = await withContext((ctx) => plannedDays(ctx, ctx.db, ...spanOf(options, LISTED_DAYS)));
  printTable(
    days.map(({ date, source, verse }) => ({ date, source, ...verse })),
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
  const dateOrder = new Option('--date-order <order>', 'how to read a date such as 03/04/2027').choices(['dmy', 'mdy']);
  const verses = program.command('verses').description('load and review the daily verses');
  verses
    .command('import')
    .description('store every row of a CSV file, or none if any is wrong')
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
    .option('--text <text>', 'the passage, in place of the World English Bible’s')
    .option('--translation <name>', 'where --text comes from, such as KJV')
    .addOption(dateOrder)
    .action(setVerse);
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
