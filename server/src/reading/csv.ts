import { CsvError, parse } from 'csv-parse/sync';
import { OperatorError } from '../errors';
import { findHeader, nameOf, TITLE_LINES, type Row, type Table } from './table';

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

/** A separator inside an unquoted sentence spills the rest of it into the next columns, where it may well fit. */
function spillIn(cells: string[], written: string, names: string[], separator: Separator): string | undefined {
  const advice = `Put quotes around a cell that holds a ${SEPARATORS[separator]}.`;
  if (cells.some((cell, index) => cell && index >= names.length))
    return `The row has more cells than the header. ${advice}`;
  if (separator !== ',' && separator !== ';') return undefined;

  const allSpaced = written.split(separator).every((piece, index) => index === 0 || !/^\S/.test(piece));
  const endsAsSentence = SENTENCE_END.test(cells.findLast(Boolean) ?? '');
  const cut = ['reflection', 'text'].find((name) => {
    const at = names.indexOf(name);
    const [cell, next, nextName = ''] = [cells[at], cells[at + 1], names[at + 1]];
    if (!cell || !next || /[.!?…]$/.test(cell) || !written.includes(cell + separator)) return false;
    if (['date', 'reference'].includes(nextName)) return false;
    if (nextName === 'translation' && /^(\p{Lu}.*[^.!?]|\w+)$/u.test(next)) return false;
    const runsOn = /^\p{Ll}/u.test(next) || (/\d$/.test(cell) && /^\d{3}\b/.test(next));
    const spaced = written.includes(`${cell}${separator} `);
    return spaced ? !allSpaced || runsOn || endsAsSentence : runsOn && endsAsSentence;
  });
  const lastWords = cells[names.indexOf(cut ?? '')]?.slice(-30);
  return cut && `An unquoted ${SEPARATORS[separator]} cuts the ${cut} short after "${lastWords}". ${advice}`;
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
          rows.push({ place: `Line ${linesRead + 1}`, cells, fault: spillIn(cells, written, names, header.separator) });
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
