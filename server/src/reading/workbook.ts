import type { CellObject, WorkBook } from '@e965/xlsx';
import { OperatorError } from '../errors';
import { findHeader, nameOf, resemblesHeader, TITLE_LINES, type Row, type Table } from './table';

/** Some workbooks count their days from 1904, which began this many days after the usual start. */
const DAYS_TO_1904 = 1462;

/** A date cell has no timezone, and the library gives it as UTC. An error, such as #N/A, is given as it is shown. */
function textOfCell(cell: CellObject | undefined): string {
  if (cell?.v instanceof Date) return cell.v.toJSON()?.slice(0, 10) ?? '';
  return String((cell?.t === 'e' ? (cell.w ?? '#ERROR!') : cell?.v) ?? '')
    .replace(/\r\n?/g, '\n')
    .trim();
}

async function openWorkbook(bytes: Buffer): Promise<WorkBook> {
  const { read } = await import('@e965/xlsx');
  const unreadable = 'The file is not an Excel workbook. Save it again as .xlsx or as CSV.';
  let workbook: WorkBook;
  try {
    workbook = read(bytes, { dense: true, cellDates: true });
  } catch (cause) {
    throw new OperatorError(unreadable, { cause });
  }
  // The library also takes plain text, whose dates it would guess at.
  if (workbook.bookType !== 'xlsx') throw new OperatorError(unreadable);
  return workbook;
}

/** Every worksheet of an `.xlsx` file that holds verses and is not hidden. */
export async function workbookTables(bytes: Buffer): Promise<Table[]> {
  const { SheetNames, Sheets, Workbook } = await openWorkbook(bytes);
  const visible = SheetNames.filter(
    (name, at) => !Workbook?.Sheets?.[at]?.Hidden && Sheets[name]?.['!type'] !== 'chart',
  );
  const grids = visible.map((name) =>
    ((Sheets[name]?.['!data'] ?? []) as CellObject[][]).flatMap((cells, index): Row => ({
      place: visible.length > 1 ? `${name}, line ${index + 1}` : `Line ${index + 1}`,
      cells: Array.from(cells, textOfCell),
    })),
  );
  const withVerses = grids.filter((rows) => rows.slice(0, TITLE_LINES).some(resemblesHeader));
  return (withVerses.length ? withVerses : [grids[0] ?? []]).map((grid) => {
    const header = findHeader(grid.slice(0, TITLE_LINES));
    const names = header.cells.map(nameOf);
    const rows = grid.slice(grid.indexOf(header) + 1).filter(({ cells }) => cells.some(Boolean));
    // A date cell that has lost its format is a bare count of days, which the library leaves as it is.
    const date = names.indexOf('date');
    for (const { cells } of Workbook?.WBProps?.date1904 ? rows : [])
      cells[date] = cells[date]?.replace(/^\d{5}$/, (days) => String(Number(days) + DAYS_TO_1904)) ?? '';
    return { names, rows };
  });
}
