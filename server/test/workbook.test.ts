import { CFB, utils, write } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { SHIPPED } from '../src/bibles/library';
import { checkSheet } from '../src/reading/sheet';
import { workbookTables } from '../src/reading/workbook';

const HEADER = ['Date', 'Reference', 'Reflection'];

/** An `.xlsx` file of these sheets. `edits` change its parts, for what the library does not write. */
function workbookOf(sheets, edits = {}) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  const zip = CFB.read(write(workbook, { type: 'buffer' }), { type: 'buffer' });
  for (const [path, edit] of Object.entries(edits))
    CFB.utils.cfb_add(zip, path, Buffer.from(edit(Buffer.from(CFB.find(zip, path).content).toString())));
  return CFB.write(zip, { type: 'buffer', fileType: 'zip' });
}

const read = async (bytes) => checkSheet(await workbookTables(bytes), SHIPPED);
const holding = (...dates) => ({ verses: dates.map((date) => ({ date })), problems: [] });
const Verses = [HEADER, ['2027-03-01', 'John 3:16', 'Final.']];

test.each(['hidden', 'veryHidden'])('a %s sheet is passed over', async (state) => {
  const hide = (xml) => xml.replace('name="Draft"', `name="Draft" state="${state}"`);
  const file = workbookOf(
    { Draft: [HEADER, ['2027-03-02', 'John 3:17', 'Old.']], Verses },
    { '/xl/workbook.xml': hide },
  );
  expect(await read(file)).toMatchObject(holding('2027-03-01'));
});

test('a chart and an empty sheet are passed over', async () => {
  const file = workbookOf(
    { Chart: [], Empty: [], Verses },
    {
      '/xl/_rels/workbook.xml.rels': (xml) => xml.replace('relationships/worksheet', 'relationships/chartsheet'),
      '/xl/worksheets/sheet1.xml': () => '<chartsheet><sheetViews/></chartsheet>',
    },
  );
  expect(await read(file)).toMatchObject(holding('2027-03-01'));
});

test.each(['1', 'true'])('with date1904="%s", dates count from 1904, with or without a format', async (flag) => {
  const rows = [HEADER, [{ t: 'n', v: 44985, z: 'dd/mm/yyyy' }, 'John 3:16', 'One.'], [44986, 'John 3:17', 'Two.']];
  const from1904 = (xml) => xml.replace('<workbookPr', `<workbookPr date1904="${flag}"`);
  const file = workbookOf({ rows }, { '/xl/workbook.xml': from1904 });
  expect(await read(file)).toMatchObject(holding('2027-03-01', '2027-03-02'));
});

test('a cell that shows an error is refused by its line, below blank rows too', async () => {
  const file = workbookOf({ rows: [[], HEADER, [], ['2027-03-01', 'John 3:16', { t: 'e', v: 0x2a }]] });
  expect((await read(file)).problems).toEqual([expect.stringMatching(/^Line 4: The reflection is .* #N\/A/)]);
});

test.each(['date,reference,reflection\n03/04/2027,John 3:16,Go.', 'PK\x03\x04 and no more', ''])(
  'a file that is only named as a workbook is refused (%#)',
  (text) => expect(workbookTables(Buffer.from(text))).rejects.toThrow('not an Excel workbook'),
);
