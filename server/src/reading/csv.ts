import { CsvError, parse } from 'csv-parse/sync';
import { OperatorError } from '../errors';
import { findHeader, nameOf, TITLE_LINES, type Row, type Table } from './table';
import { COLUMNS } from './typed-verse';

const SEPARATORS = { ',': 'comma', ';': 'semicolon', '\t': 'tab', '|': 'bar' } as const;
type Separator = keyof typeof SEPARATORS;

const SENTENCE_END = /[.!?…][”’"')]*$/;

/**
 * Puts CSV's quotes around the cells whose quotation marks are the writer's own. Between tabs that is any cell but a
 * well-quoted one, since many programs never quote there. Elsewhere a mark that starts a cell is always CSV's.
 */
function quoteBareMarks(body: string, separator: Separator): string {
  const quoted = (without: string): string => `"[^"${without}]*(?:""[^"${without}]*)*"`;
  const wellQuoted = separator === '\t' ? `(?:${quoted('\t')}|${quoted('\n')})` : quoted('');
  const cell = new RegExp(`( *${wellQuoted} *(?=[${separator}\n]|$))|[^${separator}\n]+`, 'g');
  return body.replace(cell, (text, asCsv?: string) => {
    const bare = !asCsv && text.includes('"') && (separator === '\t' || !text.trimStart().startsWith('"'));
    return bare ? `"${text.replaceAll('"', '""')}"` : text;
  });
}

/** The heading of a column that may rightly hold a bare number. */
const COUNTING_COLUMN = /day|week|number|^(n[or]\.?|id|#)$/;

/** A cell that has no quotes around it, and what stands to its right. */
interface Unquoted {
  name: string;
  cell: string;
  next: string;
  nextName: string;
  /** Whether a space follows its separator, as it does in writing. */
  spaced: boolean;
  /** Whether a space follows every separator of the row, which then shows nothing. */
  allSpaced: boolean;
  rowEndsAsSentence: boolean;
}

/** Whether the next cell reads as the rest of this one. */
function runsOn({ name, cell, next, nextName, spaced, allSpaced, rowEndsAsSentence }: Unquoted): boolean {
  if (name === 'date') return !/\d{4}/.test(cell) && /\p{L}/u.test(cell) && /^\d{4}$/.test(next);
  if (nextName === 'date' || nextName === 'reference') return false;
  if (name === 'reference')
    return (
      /^[1-9]\d{0,2}[a-c]?([-–:]\d{1,3}[a-c]?)*$/.test(next) &&
      ((spaced && !allSpaced) || !COUNTING_COLUMN.test(nextName))
    );
  if ((name !== 'reflection' && name !== 'text') || /[.!?…]$/.test(cell)) return false;
  if (nextName === 'translation' && /^(\p{Lu}.*[^.!?]|\w+)$/u.test(next)) return false;

  const startsMidSentence = /^\p{Ll}/u.test(next) || (/\d$/.test(cell) && /^\d{3}\b/.test(next));
  if (spaced) return !allSpaced || startsMidSentence || rowEndsAsSentence;
  // Scripture may rightly start in mid-sentence. The name of its translation then ends the row.
  if (nextName === 'text') return startsMidSentence && rowEndsAsSentence;
  return !SENTENCE_END.test(cell) && (startsMidSentence || (next.includes(' ') && SENTENCE_END.test(next)));
}

/** A separator inside an unquoted cell pushes the rest of it into the next columns, where it may well fit. */
function faultIn(cells: string[], written: string, names: string[], separator: Separator): string | undefined {
  const advice = `Put quotes around a cell that holds a ${SEPARATORS[separator]}.`;
  if (cells.some((cell, index) => cell && index >= names.length))
    return `The row has more cells than the header. ${advice}`;
  if (separator !== ',' && separator !== ';') return undefined;

  const pieces = written.split(separator);
  const allSpaced = pieces.every((piece, index) => index === 0 || !/^\S/.test(piece));
  const rowEndsAsSentence = SENTENCE_END.test(cells.findLast(Boolean) ?? '');
  for (const name of COLUMNS) {
    const at = names.indexOf(name);
    const [cell, next, nextName = ''] = [cells[at], cells[at + 1], names[at + 1]];
    const bareAt = pieces.findIndex((piece) => piece.trim() === cell);
    if (!cell || !next || bareAt < 0) continue;
    const spaced = !!pieces[bareAt + 1]?.startsWith(' ');
    if (runsOn({ name, cell, next, nextName, spaced, allSpaced, rowEndsAsSentence }))
      return `An unquoted ${SEPARATORS[separator]} cuts the ${name} short after "${cell.slice(-30)}". ${advice}`;
  }
  return undefined;
}

export function csvTable(csv: string): Table {
  const lines = csv.split(/\r\n?|\n/);
  const header = findHeader(
    lines.slice(0, TITLE_LINES).flatMap((text, index) =>
      (Object.keys(SEPARATORS) as Separator[]).map((separator) => ({
        place: `Line ${index + 1}`,
        cells: text.split(separator),
        line: index + 1,
        separator,
      })),
    ),
  );
  const names = header.cells.map(nameOf);
  const rows: Row[] = [];
  let linesRead = header.line;
  try {
    parse(quoteBareMarks(lines.slice(header.line).join('\n'), header.separator), {
      delimiter: header.separator,
      relax_column_count: true,
      trim: true,
      on_record: (record, read) => {
        const cells = record.map((cell) => cell.trim());
        const written = lines.slice(linesRead, header.line + read.lines).join('\n');
        if (cells.some(Boolean))
          rows.push({ place: `Line ${linesRead + 1}`, cells, fault: faultIn(cells, written, names, header.separator) });
        linesRead = header.line + read.lines;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // Reading on past a stray mark could swallow whole rows into one cell.
    throw new OperatorError(
      `Line ${linesRead + 1}: A quotation mark is out of place. Put the whole cell in quotes, and double those inside it.`,
    );
  }
  return { names, rows };
}
