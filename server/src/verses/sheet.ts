import type { DailyVerse } from '@mens-social/core/reading';
import { CsvError, parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { checkDraft, COLUMNS, type Column, type Draft } from './draft';
import { orderShownBy, type DateOrder } from './written-date';

const REQUIRED: Column[] = ['date', 'reference', 'reflection'];
const SEPARATORS = [',', ';', '\t', '|'];
/** How far down a file its header may be. */
const TITLE_LINES = 20;

/** A cell that a spreadsheet would run as a formula is written behind an apostrophe, which reading takes off again. */
const FORMULA = /^'*[=+\-@＝＋－＠]/;
const guard = (cell: string): string => (FORMULA.test(cell) ? `'${cell}` : cell);
const unguard = (cell: string): string => (FORMULA.test(cell) ? cell.replace(/^'/, '') : cell);

interface Header {
  line: number;
  delimiter: string;
  names: string[];
}

interface Row {
  line: number;
  cells: string[];
}

export interface Sheet {
  verses: DailyVerse[];
  /** One sentence for each fault, beginning with its line. */
  problems: string[];
}

const nameOf = (cell: string): string => cell.replaceAll('"', '').trim().toLowerCase();

function findHeader(lines: string[]): Header | string {
  const candidates = lines
    .slice(0, TITLE_LINES)
    .flatMap((text, index) =>
      SEPARATORS.map((delimiter) => ({ line: index + 1, delimiter, names: text.split(delimiter).map(nameOf) })),
    );
  const missingFrom = ({ names }: Header): Column[] => REQUIRED.filter((column) => !names.includes(column));
  const [header] = candidates.sort((a, b) => missingFrom(a).length - missingFrom(b).length);
  if (!header || missingFrom(header).length === REQUIRED.length) {
    return `No header row was found. The file needs the columns ${REQUIRED.join(', ')}.`;
  }
  const missing = missingFrom(header);
  if (missing.length) return `Line ${header.line}: The header has no column named ${missing.join(' or ')}.`;
  const doubled = COLUMNS.find((column) => header.names.indexOf(column) !== header.names.lastIndexOf(column));
  return doubled ? `Line ${header.line}: The header has two columns named ${doubled}.` : header;
}

function rowsBelow(header: Header, lines: string[]): Row[] | string {
  const rows: Row[] = [];
  let line = header.line + 1;
  try {
    parse(lines.slice(header.line).join('\n'), {
      delimiter: header.delimiter,
      relax_column_count: true,
      trim: true,
      on_record: (cells, read) => {
        if (cells.some((cell) => cell.trim())) rows.push({ line, cells });
        line = header.line + read.lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // Reading on past a stray mark could swallow whole rows into one cell.
    return `Line ${line}: A quotation mark is out of place. Put the whole cell in quotes, and double those inside it.`;
  }
  return rows.filter(({ cells }) => header.names.some((name, index) => name !== nameOf(cells[index] ?? '')));
}

function draftOf({ cells }: Row, { names }: Header): Draft {
  const entries = COLUMNS.map((column) => [column, unguard(cells[names.indexOf(column)]?.trim() ?? '')]);
  return Object.fromEntries(entries) as Draft;
}

/** Reads the editor's CSV. Its verses are fit to store only when it has no problems. */
export function readSheet(csv: string, givenOrder?: DateOrder): Sheet {
  const lines = csv.split(/\r\n?|\n/);
  const header = findHeader(lines);
  if (typeof header === 'string') return { verses: [], problems: [header] };
  const rows = rowsBelow(header, lines);
  if (typeof rows === 'string') return { verses: [], problems: [rows] };

  const order = givenOrder ?? orderShownBy(rows.map((row) => draftOf(row, header).date));
  const sheet: Sheet = { verses: [], problems: [] };
  const lineOfDate = new Map<string, number>();
  for (const row of rows) {
    const { verse, problems } = checkDraft(draftOf(row, header), order);
    if (row.cells.some((cell, index) => cell.trim() && index >= header.names.length)) {
      problems.push(`The row has more cells than the header. Put quotes around a cell with "${header.delimiter}".`);
    }
    if (verse) {
      const earlier = lineOfDate.get(verse.date);
      if (earlier) problems.push(`${verse.date} is already on line ${earlier}.`);
      else lineOfDate.set(verse.date, row.line);
      sheet.verses.push(verse);
    }
    sheet.problems.push(...problems.map((problem) => `Line ${row.line}: ${problem}`));
  }
  return sheet;
}

/** CSV that `readSheet` reads back unchanged. The byte order mark tells Excel that it is UTF-8. */
export function writeSheet(verses: DailyVerse[]): string {
  const rows = verses.map((verse) => COLUMNS.map((column) => guard(verse[column])));
  return stringify([[...COLUMNS], ...rows], { bom: true, quoted_match: /[;\t]/ });
}
