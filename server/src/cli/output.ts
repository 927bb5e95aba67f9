import { countOf } from '@mens-social/core/text';
import { errorCode, OperatorError } from '../errors';

/** Control characters, which drive a terminal, and the marks that reorder or break a line. */
const UNPRINTABLE = /[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;
const CELL_WIDTH = 60;

type Cell = string | number | boolean | null | undefined;

export interface OutputOptions {
  json?: boolean;
}

const escaped = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Text on one line that a terminal can only display. */
export function printable(text: Cell): string {
  return String(text ?? '')
    .replace(/\r?\n|\t/g, ' ')
    .replace(UNPRINTABLE, escaped);
}

export function printLine(text: string): void {
  console.log(printable(text));
}

export function refuseImport(problems: string[]): never {
  throw new OperatorError([...problems, `Nothing was imported: ${countOf(problems.length, 'problem')}.`].join('\n'));
}

/** A reader such as `head` may close the pipe early. The command still finishes its work. */
export function ignoreClosedPipes(): void {
  for (const stream of [process.stdout, process.stderr])
    stream.on('error', (error) => {
      if (errorCode(error) !== 'EPIPE') throw error;
    });
}

/** The escapes are JSON's own, so a program reads back the exact text. */
function printJson(value: unknown): void {
  console.log(
    JSON.stringify(value, null, 2).replace(UNPRINTABLE, (found) => (found === '\n' ? found : escaped(found))),
  );
}

function shortened(text: string): string {
  const characters = [...text];
  return characters.length > CELL_WIDTH ? `${characters.slice(0, CELL_WIDTH - 1).join('')}…` : text;
}

/** A table with a column for each heading in `columns`, or with `json` the rows in full. */
export function printTable<Row>(
  rows: Row[],
  columns: Record<string, (row: Row) => Cell>,
  { json, empty = 'Nothing to list.' }: OutputOptions & { empty?: string },
): void {
  if (json) return printJson(rows);
  if (rows.length === 0) return printLine(empty);
  const cells = rows.map((row) => Object.values(columns).map((cell) => shortened(printable(cell(row)))));
  const lines = [Object.keys(columns), ...cells];
  const widths = Object.keys(columns).map((_, at) =>
    lines.reduce((most, line) => Math.max(most, line[at]?.length ?? 0), 0),
  );
  for (const line of lines)
    console.log(
      line
        .map((cell, at) => cell.padEnd(widths[at] ?? 0))
        .join('  ')
        .trimEnd(),
    );
}

/** One record, a field to a line. Later lines of a value are indented, so that none can pass for a field. */
export function printRecord(record: Record<string, Cell>, { json }: OutputOptions): void {
  if (json) return printJson(record);
  const width = Math.max(...Object.keys(record).map((name) => name.length)) + 2;
  for (const [name, value] of Object.entries(record)) {
    const lines = String(value ?? '')
      .split(/\r?\n/)
      .map(printable);
    console.log(`${name.padEnd(width)}${lines.join(`\n${' '.repeat(width)}`)}`.trimEnd());
  }
}
