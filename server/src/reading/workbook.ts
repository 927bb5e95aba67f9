import { OperatorError } from '../errors';
import { findHeader, nameOf, resemblesHeader, TITLE_LINES, type Row, type Table } from './table';

/** A date cell has no timezone, and the library gives it as UTC. */
const textOfCell = (cell: unknown): string =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '').replace(/\r\n?/g, '\n');

/** Every worksheet of an `.xlsx` file that holds verses. */
export async function workbookTables(bytes: Buffer): Promise<Table[]> {
  const { default: readWorkbook } = await import('read-excel-file/node');
  const worksheets = await readWorkbook(bytes).catch((cause: unknown) => {
    throw new OperatorError('The file is not an Excel workbook. Save it again as .xlsx or as CSV.', { cause });
  });
  const grids = worksheets.map(({ sheet, data }): Row[] =>
    data.map((cells, index) => ({
      place: worksheets.length > 1 ? `${sheet}, line ${index + 1}` : `Line ${index + 1}`,
      cells: cells.map(textOfCell),
    })),
  );
  const withVerses = grids.filter((rows) => rows.slice(0, TITLE_LINES).some(resemblesHeader));
  return (withVerses.length ? withVerses : grids.slice(0, 1)).map((rows) => {
    const header = findHeader(rows.slice(0, TITLE_LINES));
    const below = rows.slice(rows.indexOf(header) + 1);
    return { names: header.cells.map(nameOf), rows: below.filter(({ cells }) => cells.some(Boolean)) };
  });
}
