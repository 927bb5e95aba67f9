import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { stringify } from 'csv-stringify/sync';
import type { BibleLibrary } from '../bibles/library';
import { readBytes, readTextFile } from '../input-files';
import { csvTable } from './csv';
import { checkVerse, COLUMNS, type TypedVerse } from './typed-verse';
import { nameOf, type Table } from './table';
import { workbookTables } from './workbook';
import { orderShownBy, type DateOrder } from './written-date';

const SHEET_MEGABYTES = 10;

/** A cell that a spreadsheet would run as a formula is written behind an apostrophe, which reading takes off again. */
const FORMULA = /^'*[=+\-@＝＋－＠]/;
const guard = (cell: string): string => (FORMULA.test(cell) ? `'${cell}` : cell);
const unguard = (cell: string): string => (FORMULA.test(cell) ? cell.replace(/^'/, '') : cell);

export interface Sheet {
  verses: DailyVerse[];
  /** One sentence for each fault, beginning with its line. */
  problems: string[];
}

export async function readTables(file: string): Promise<Table[]> {
  if (/\.(xlsx?|ods|numbers)$/i.test(file)) return workbookTables(await readBytes(file, SHEET_MEGABYTES));
  return [csvTable(await readTextFile(file, SHEET_MEGABYTES))];
}

function typedVerseOf(cells: string[], names: string[]): TypedVerse {
  return Object.fromEntries(
    COLUMNS.map((column) => [column, unguard(cells[names.indexOf(column)] ?? '')]),
  ) as TypedVerse;
}

/** What a spreadsheet shows in place of a value: #N/A, #REF!, their like in other languages, Err:502 and ####. */
const FORMULA_ERROR = /^(#N\/?[A-Z]|#[^\sa-z]+[!?]|#{3,}|Err:\d+)$/;

/** What a program, and not the editor, has put in a row. */
function damageIn(typed: TypedVerse): string | undefined {
  if (Object.values(typed).join().includes('\ufffd')) return 'A character is damaged. Type it again.';
  const failed = COLUMNS.find((column) => FORMULA_ERROR.test(typed[column]));
  if (failed) return `The ${failed} is the spreadsheet error ${typed[failed].slice(0, 20)}. Correct that cell.`;
  // A formula that copies an empty cell gives 0.
  const wordless = (['reflection', 'text'] as const).find((column) => /^\d+$/.test(typed[column]));
  return wordless && `The ${wordless} is only a number. Correct that cell.`;
}

/** The verses of the editor's file, which are fit to store only when it has no problems. */
export function checkSheet(tables: Table[], library: BibleLibrary, given?: DateOrder): Sheet {
  const rows = tables.flatMap(({ names, rows: all }) =>
    all
      .filter(({ cells }) => names.some((name, index) => name !== nameOf(cells[index] ?? '')))
      .map((row) => ({ ...row, typed: typedVerseOf(row.cells, names) })),
  );
  const orders = { given, shown: orderShownBy(rows.map(({ typed }) => typed.date)) };
  const sheet: Sheet = { verses: [], problems: [] };
  const placeOfDate = new Map<string, string>();
  for (const { place, typed, ...row } of rows) {
    const fault = row.fault ?? damageIn(typed);
    const { verse, problems } = fault ? { verse: undefined, problems: [fault] } : checkVerse(typed, library, orders);
    if (verse) {
      const earlier = placeOfDate.get(verse.date);
      if (earlier) problems.push(`${verse.date} is already on ${earlier.replace(/^Line/, 'line')}.`);
      else placeOfDate.set(verse.date, place);
      sheet.verses.push(verse);
    }
    sheet.problems.push(...problems.map((problem) => `${place}: ${problem}`));
  }
  return sheet;
}

/** CSV that imports again unchanged. The byte order mark tells Excel that it is UTF-8. */
export function writeSheet(verses: DailyVerse[]): string {
  const rows = verses.map((verse) => COLUMNS.map((column) => guard(verse[column])));
  // Unquoted, writing that stops short of a full stop could pass for a sentence cut at its comma.
  const isOpenEnded = (cell: string, column: number): boolean =>
    ['reflection', 'text'].includes(COLUMNS[column] ?? '') && !/[.!?]$/.test(cell);
  return stringify(rows, {
    bom: true,
    header: true,
    columns: [...COLUMNS],
    quoted_match: /[;\t]/,
    cast: { string: (value, { header, index }) => ({ value, quoted: !header && isOpenEnded(value, index) }) },
  });
}
