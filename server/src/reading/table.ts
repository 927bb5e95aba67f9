import { OperatorError } from '../errors';
import { COLUMNS, type Column } from './typed-verse';

const REQUIRED: Column[] = ['date', 'reference', 'reflection'];
/** How far down a file its header may be. */
export const TITLE_LINES = 20;

export interface Row {
  /** Where the editor finds it: "Line 3". */
  place: string;
  cells: string[];
  /** Why its cells cannot be trusted to be under their headings. */
  fault?: string;
}

/** The rows of a CSV file or a worksheet, under the names of their columns. */
export interface Table {
  names: string[];
  rows: Row[];
}

export const nameOf = (cell: string): string => cell.replaceAll('"', '').trim().toLowerCase();

const missingFrom = ({ cells }: Row): Column[] => REQUIRED.filter((column) => !cells.map(nameOf).includes(column));

export const resemblesHeader = (row: Row): boolean => missingFrom(row).length <= 1;

/** The first of the rows that names the most columns. */
export function findHeader<Candidate extends Row>(candidates: Candidate[]): Candidate {
  const [header] = [...candidates].sort((a, b) => missingFrom(a).length - missingFrom(b).length);
  if (!header || missingFrom(header).length === REQUIRED.length)
    throw new OperatorError(`No header row was found. The file needs the columns ${REQUIRED.join(', ')}.`);
  const missing = missingFrom(header);
  if (missing.length)
    throw new OperatorError(`${header.place}: The header has no column named ${missing.join(' or ')}.`);
  const names = header.cells.map(nameOf);
  const doubled = COLUMNS.find((column) => names.indexOf(column) !== names.lastIndexOf(column));
  if (doubled) throw new OperatorError(`${header.place}: The header has two columns named ${doubled}.`);
  return header;
}
