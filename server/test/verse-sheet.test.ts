import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SHIPPED } from '../src/bibles/library';
import { csvTable } from '../src/reading/csv';
import { checkSheet, writeSheet } from '../src/reading/sheet';
import { readDate } from '../src/reading/written-date';

const readSheet = (csv, order?) => checkSheet([csvTable(csv)], SHIPPED, order);
const clean = 'date,reference,reflection\n2027-03-04,Psalm 23:1,"Rest, then work."\n2027-03-25,John 11:35,He wept.\n';
const datesOf = (csv, order?) => readSheet(csv, order).verses.map(({ date }) => date);
const sheetWithDates = (...dates) => `date,reference,reflection\n${dates.map((d) => `${d},John 11:35,Go.`).join('\n')}`;

test.each([
  ['Windows line ends', clean.replaceAll('\n', '\r\n')],
  [
    'semicolons',
    'sep=;\ndate;reference;reflection\n04.03.2027;ps 23:1;Rest, then work.\n25.03.2027;Jn 11:35;He wept.\n',
  ],
  [
    'tabs, with the columns moved and one added',
    'Reflection\tAuthor\tDATE\tReference\nRest, then work.\tJo\t4 Mar 2027\tPsalm 23:1\nHe wept.\t\tMarch 25, 2027\tJohn 11:35',
  ],
  ['a title and blank rows', `March "verses",,\n\n${clean.replace('\n', '\n,,\n\n')},,\n`],
  ['spaces around cells', clean.replace('date,reference,', ' Date , Reference , ').replace(',"', ', "')],
])('a sheet with %s reads as the clean one', (_, csv) => {
  expect(readSheet(clean).verses).toHaveLength(2);
  expect(readSheet(csv)).toEqual(readSheet(clean));
});

test.each([
  '2027/1/6',
  '20270106',
  '46393',
  '06-Jan-27',
  '6th of January 2027',
  'Wed, Jan. 6, 2027',
  '2027-01-06 00:00:00',
  '2027-01-06T00:00:00.000Z',
])('%s is the 6th of January', (written) => {
  expect(readDate(written)).toBe('2027-01-06');
});

test('03/04/2027 is ambiguous until the file or an option settles it', () => {
  expect(readSheet(sheetWithDates('03/04/2027')).problems).toEqual([
    expect.stringMatching(/^Line 2: .*ambiguous.*2027-04-03 or 2027-03-04.*--date-order/),
  ]);
  expect(datesOf(sheetWithDates('03/04/2027'), 'mdy')).toEqual(['2027-03-04']);
  expect(datesOf(sheetWithDates('03/04/2027', '13/04/2027'))).toEqual(['2027-04-03', '2027-04-13']);
  expect(datesOf(sheetWithDates('03/04/2027', '04/13/2027'))).toEqual(['2027-03-04', '2027-04-13']);
  expect(readSheet(sheetWithDates('03/04/2027', '13/04/2027', '04/14/2027')).problems).toHaveLength(1);
  expect(readSheet(sheetWithDates('04/13/2027'), 'dmy').problems).toEqual([expect.stringContaining('order dmy')]);
});

test('every bad row is named by its line and its cause', () => {
  const { problems } = readSheet(
    [
      'Verses for March',
      'date,reference,reflection,text,translation',
      '2027-03-01,John 11:35,"Two\r\nlines."',
      '2027-02-30,John 3:16-99,Fine.',
      '',
      '2027-03-01,John 3:16,Again.',
      '2027-03-02,John 3:16,',
      '2027-03-03,John 3:16,Fine.,For God so loved',
      '2027-03-04,John 3:16,Fine.,,NIV',
      '2027-03-05,John 3:16,One,two,three,four',
    ].join('\r\n'),
  );
  expect(problems).toEqual(
    [
      /^Line 5: "2027-02-30" is not a real date/,
      /^Line 5: John 3 ends at verse 36/,
      /^Line 7: 2027-03-01 is already on line 3/,
      /^Line 8: The reflection cannot be empty/,
      /^Line 9: The text needs the name of its translation/,
      /^Line 10: Only the WEB and KJV can be looked up/,
      /^Line 11: The row has more cells than the header/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test.each([
  ['', 'No header row'],
  ['date,verse,reflection\n', 'Line 1: The header has no column named reference'],
  ['date,reference,reflection,Date\n', 'two columns named date'],
  [`${clean}2027-04-01,John 3:16,"Open\n2027-04-02,John 3:17,Next.\n`, 'Line 4: A quotation mark'],
  [`${clean}2027-04-01,John 3:16,"Open\n2027-04-02,John 3:17,"Next, please."\n`, 'Line 4: A quotation mark'],
])('a broken file is refused with its cause (%#)', (csv, cause) => {
  expect(() => readSheet(csv)).toThrow(cause);
});

test('an exported text that was left behind when its reference changed is refused', () => {
  const exported = writeSheet(readSheet('date,reference,reflection\n2027-03-04,"Micah 6:6, 8",Walk.').verses).slice(1);
  expect(readSheet(exported).problems).toEqual([]);
  for (const reference of ['John 3:16', 'Micah 6:8', 'Micah 6:6-8'])
    expect(readSheet(exported.replace('Micah 6:6, 8', reference)).problems).toEqual([
      `Line 2: The text is the WEB's, but not that of ${reference}. Clear it to have that passage looked up.`,
    ]);
  expect(readSheet(exported.replaceAll('Yahweh', 'the Lord')).verses[0].text).toContain('the Lord');
  expect(readSheet(exported.replace('Micah 6:6, 8', 'Micah 6:6-8a')).problems).toEqual([]);
});

test('an endless cell in the date column is refused in a short line', () => {
  expect(readSheet(sheetWithDates('t'.repeat(1_000_000))).problems).toEqual([
    'Line 2: The date is too long to be one. Write it as YYYY-MM-DD.',
  ]);
});

test('what is exported reads back unchanged, and no cell begins a formula', () => {
  const writing = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",;\t\n aé'), minLength: 1 })
    .map((text) => text.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(writing, writing, writing, (reflection, text, translation) => {
      const verses = [{ date: '2027-03-04', reference: 'John 3:16a', reflection, text, translation }];
      expect(readSheet(writeSheet(verses).slice(1))).toEqual({ verses, problems: [] });
    }),
    { seed: 3, numRuns: 200 },
  );
  const formulas = { date: '2027-03-04', reference: 'John 3:16', reflection: '=1+1', text: '@A1', translation: '-2' };
  expect(writeSheet([formulas])).toContain(`2027-03-04,John 3:16,"'=1+1","'@A1",'-2`);
});

const FIVE = 'date,reference,reflection,text,translation';
const AUTHOR = 'date,reference,reflection,author';

test.each([
  [FIVE, '2027-01-17,John 3:16,Stand firm, be brave, and do it in love.'],
  [FIVE, '2027-01-17, John 3:16, Stand firm, be brave, and do it in love.'],
  [FIVE, '2027-01-17,John 3:16,Stand firm,be brave,and do it in love.'],
  [FIVE, '2027-01-17,John 3:16,Think of Peter, James, John'],
  [FIVE, '2027-01-17,John 3:16,Stand firm.,He loved, and he gave.'],
  ['date,reference,reflection,author,notes', '2027-01-17,John 3:16,Stand firm, be brave, and do it in love.'],
  ['date,reference,reflection,,', '2027-01-17,John 3:16,He fed 5,000 men.'],
  ['date,reference,reflection', '2027-01-17,John 3:16,Stand firm, be brave.'],
  [FIVE, '2027-01-17,John 3:16,Be strong,and act,like men'],
  [FIVE, 'March 4, 2027,John 3:16,Walk humbly.'],
  [AUTHOR, '2027-03-04,Micah 6:6, 8,Walk humbly.'],
  [AUTHOR, '2027-03-04,Micah 6:6,8-9,Walk humbly.'],
  [AUTHOR, '2027-03-04,Micah 6:8,Be strong,and act like men'],
  [AUTHOR, '2027-03-04,Micah 6:8,Be strong,God is with you.'],
  ['date,reflection,reference,author', '2027-03-04,Walk humbly.,Micah 6:6,8'],
  ['date,reflection,reference,week', '2027-03-04,Walk humbly.,Micah 6:6, 8'],
])('under %s, the unquoted comma of %s is refused', (header, row) => {
  expect(readSheet(`${header}\n${row}`)).toEqual({ verses: [], problems: [expect.stringMatching(/^Line 2: .*comma/)] });
});

test.each([
  ['Sit with him.,Jesus wept.,KJV', 'Jesus wept.'],
  ['Sit with him., Jesus wept., KJV', 'Jesus wept.'],
  ['Sit with him,and then he wept.,The Message', 'and then he wept.'],
  ['"Sit, and stay",He wept,ours', 'He wept'],
  ['Sit with him.,,kjv', 'Jesus wept.'],
])('an editor’s own text and translation import: %s', (cells, text) => {
  expect(readSheet(`${FIVE}\n2027-01-17,John 11:35,${cells}`)).toMatchObject({ verses: [{ text }], problems: [] });
});

test.each([
  [AUTHOR, '2027-03-04,Micah 6:8,Be strong,Sam Jones'],
  [AUTHOR, '2027-03-04,Micah 6:8,"Be strong",sam'],
  ['date,reference,Day no.,reflection', '2027-03-04,Micah 6:8,9,Be strong'],
])('under %s, %s is whole', (header, row) => {
  const verse = { reference: 'Micah 6:8', reflection: 'Be strong' };
  expect(readSheet(`${header}\n${row}`)).toMatchObject({ verses: [verse], problems: [] });
});

test.each(['2207-03-04', '4 Mar 2072', '2017-03-04', '44986'])('the year of %s is taken for a slip', (date) => {
  expect(readSheet(sheetWithDates(date))).toEqual({
    verses: [],
    problems: [expect.stringContaining('Check its year')],
  });
});

test.each(['#N/A', '#REF!', '#DIV/0!', '#NAME?', '#NV', '#¡VALOR!', 'Err:502', '########', '0'])(
  'a reflection of %s is a formula that failed',
  (cell) =>
    expect(readSheet(clean.replace('He wept.', cell)).problems).toEqual([
      expect.stringMatching(/^Line 3: The reflection is/),
    ]),
);

test('a date that could begin with its year is ambiguous, even beside dates that end with theirs', () => {
  for (const dates of [['27-03-06'], ['27/03/06', '27/03/07'], ['27-Mar-06'], ['13-04-27', '27-03-06'], ['27-03-28']])
    expect(readSheet(sheetWithDates(...dates)).problems.at(-1)).toMatch(/ambiguous.* 2027-03-.*--date-order ymd/);
  expect(datesOf(sheetWithDates('27-03-06'), 'ymd')).toEqual(['2027-03-06']);
  expect(datesOf(sheetWithDates('04/03/27', '28/03/27'))).toEqual(['2027-03-04', '2027-03-28']);
  expect(datesOf(sheetWithDates('28-Mar-27'))).toEqual(['2027-03-28']);
  expect(() => readDate('31/04/27')).toThrow('not a real date');
});

test('a bare quotation mark is the writer’s own, and swallows no row', () => {
  const reflections = ['He said "go".', '"Go," he said.', '"Left open', 'A nail of 6"'];
  const rows = reflections.map((reflection, at) => `2027-03-0${at + 1}\tJohn 11:35\t${reflection}`);
  const tabs = ['date\treference\treflection', ...rows, '2027-03-09\tJohn 11:35\t"Two\n""lines""."'].join('\n');
  expect(readSheet(tabs).verses.map(({ reflection }) => reflection)).toEqual([...reflections, 'Two\n"lines".']);
  expect(readSheet(clean.replace('He wept.', 'He said "go".')).verses[1].reflection).toBe('He said "go".');
});

test('the WEB’s text cannot be labelled as another translation’s', () => {
  const exported = writeSheet(readSheet(clean).verses).slice(1);
  expect(readSheet(exported.replace('WEB', 'KJV')).problems).toEqual([expect.stringContaining("not the KJV's")]);
});
