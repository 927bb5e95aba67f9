import { describe, expect, test } from 'vitest';
import { bookAsHtml } from '../src/notes/book';
import { notebookAsMarkdown } from '../src/notes/export';
import { recallFor } from '../src/notes/recall';
import { findEntries, indexPassages, readSearch } from '../src/notes/search';
import { waitFor } from '../src/notes/wording';

const entry = (id, day, { reference = undefined, ...more } = {}) => ({
  id,
  text: 'Words',
  tag: null,
  tagKey: null,
  pinned: false,
  verse: reference ? { reference, date: day } : null,
  answer: null,
  resurface: true,
  createdAt: Date.parse(`${day}T12:00`),
  day,
  month: day.slice(0, 7),
  ...more,
});

describe('finding', () => {
  const entries = [
    entry('a', '2027-01-05', { reference: 'Mark 12:30', text: 'Dan turns 12', tag: 'Quiet time' }),
    entry('b', '2026-12-03', { reference: '1 Corinthians 16:13-14', answer: { date: '2026-12-09', text: 'Hired' } }),
    entry('c', '2026-03-21', { reference: '1 John 3:16' }),
    entry('d', '2026-03-12', { reference: 'Psalm 103:13' }),
    entry('e', '2025-03-12', { reference: 'John 3:16' }),
    entry('f', '2025-02-01', { reference: 'Psalm 1:1, 3', text: 'The exam is on 12 May' }),
  ];
  const index = indexPassages(
    entries.map(({ verse }) => verse.reference),
    new Map([['Psalm 103:13', { text: 'Stand-in words about Compassión', translation: 'TEST' }]]),
  );
  const found = (query, selection = {}) =>
    findEntries(entries, selection, readSearch(query, index, '2027-01-06'))
      .map(({ id }) => id)
      .join('');

  test.each([
    ['b', ['hired', '"hired"', '“Hired”', "'hired'", '"hir', 'hired,', 'hired?']],
    ['a', ['#quiet', '#Quiet time', '#qui', '"dan turns"', '"turns 12" mark', '"Mark 12:30"']],
    ['', ['#hired', '"turns dan"']],
    ['d', ['compassion', 'about COMPASSION 2026']],
    ['df', ['Psalms', 'ps', 'Ps.']],
    ['f', ['psalm 1', 'Ps 1:3', '12 may']],
    ['b', ['1 Cor', '1cor', 'I Cor. 16', '1 co 16:14', 'corinthians', '1 Corinthians 16:13–14']],
    ['e', ['john 3:16', 'John 3:', 'jn']],
    ['c', ['1 jn', 'first john 3']],
    ['ce', ['john']],
    ['a', ['mk', 'mark 12', 'Dan 12', 'yesterday', '2027']],
    ['cde', ['March']],
    ['de', ['12 Mar', 'March 12th', '12th of march', '12mar']],
    ['d', ['12 Mar 2026', 'Mar 12, 2026', '2026-03-12', '12 march psalm']],
    ['cd', ['march 2026', '2026-03']],
    ['bd', ['12/3/26', '3.12.2026']],
    ['bcd', ['2026']],
    ['', ['2 Mar', 'ps 1:2', '1 cor 15', 'constructor', '31 feb']],
  ])('%j is found by each of %j', (expected, queries) => {
    expect(queries.map((query) => found(query))).toEqual(queries.map(() => expected));
  });

  test('the answered, and a year, can be picked out', () => {
    expect([found('', { only: 'answered' }), found('psalm', { year: '2025' })]).toEqual(['b', 'f']);
  });
});

describe('what comes back', () => {
  const today = '2027-01-06';
  const entries = [
    entry('today', today, { reference: 'Psalm 23:1-3', pinned: true }),
    entry('month', '2026-12-06'),
    entry('pin', '2026-11-20', { pinned: true }),
    entry('nearby', '2026-10-02', { reference: 'Psalm 23:4' }),
    entry('passage', '2026-09-01', { reference: 'Psalm 23:2' }),
    entry('year', '2026-01-06'),
  ];

  test('the passage comes first, then this day, then a pin, and never one that he sent away', () => {
    const shown = [];
    for (let left = entries, recall; (recall = recallFor(left, today, 'Psalm 23:1-3'));) {
      shown.push(`${recall.entry.id}: ${recall.age}`);
      left = left.map((one) => (one === recall.entry ? { ...one, resurface: false } : one));
    }
    expect(shown).toEqual(['passage: 4 months ago', 'year: A year ago', 'month: A month ago', 'pin: 47 days ago']);
  });

  test.each([
    ['2027-01-31', '2027-02-28', 'A month ago'],
    ['2028-01-31', '2028-02-28', undefined],
    ['2028-01-31', '2028-02-29', 'A month ago'],
    ['2027-03-31', '2027-04-30', 'A month ago'],
    ['2028-02-29', '2029-02-28', 'A year ago'],
    ['2027-01-27', '2027-02-28', undefined],
  ])('an entry of %s, on %s: %s', (written, day, age) => {
    expect(recallFor([entry('x', written)], day, 'Jude 1:24')?.age).toBe(age);
  });

  test('pins take turns, a day each', () => {
    const pins = ['x', 'y', 'z'].map((id) => entry(id, '2026-05-20', { pinned: true }));
    const shown = ['06', '07', '08'].map((day) => recallFor(pins, `2027-01-${day}`, 'Jude 1:24').entry.id);
    expect(shown.sort()).toEqual(['x', 'y', 'z']);
  });
});

test.each([
  ['2026-01-09', 'the same day'],
  ['2026-01-10', 'the same day'],
  ['2026-01-11', 'after 1 day'],
  ['2026-03-09', 'after 58 days'],
  ['2026-03-10', 'after 2 months'],
  ['2027-01-10', 'after 1 year'],
  ['2028-02-20', 'after 2 years, 1 month'],
])('an entry of 10 January 2026 that was answered on %s says %j', (date, said) => {
  expect(waitFor('2026-01-10', date)).toBe(said);
});

describe('on paper', () => {
  const markup = '</p><script>alert(1)</script> &amp; "x"';
  const entries = [
    entry('late', '2026-06-10', { text: 'Second', answer: { date: '2026-06-20', text: 'He *starts*\n# Monday' } }),
    entry('early', '2026-05-01', { text: 'First', reference: 'Psalm 1:1' }),
  ];
  const passages = new Map([['Psalm 1:1', { text: 'Stand-in verse', translation: 'TEST' }]]);

  test('the book runs from the first entry to the last, with verses and answers', () => {
    expect(bookAsHtml({ title: '2026', author: 'Sam', entries, passages, partial: false }, '')).toMatch(
      /1 May 2026 to 10 June 2026.*2 entries · 1 answered.*May 2026.*Stand-in verse.*Psalm 1:1 · TEST.*First.*June 2026.*Second.*Answered 20 June 2026, after 10 days.*He \*starts/s,
    );
  });

  test('no text in the book becomes markup', () => {
    const hostile = entry('x', '2026-06-10', {
      text: markup,
      tag: markup,
      reference: markup,
      answer: { date: '2026-06-10', text: markup },
    });
    const quoted = new Map([[markup, { text: markup, translation: markup }]]);
    const html = bookAsHtml({ title: markup, author: markup, entries: [hostile], passages: quoted, partial: true }, '');
    expect(html).not.toMatch(/<script|&amp;/);
    expect(html.match(/&#60;script/g)).toHaveLength(9);
    expect(html).toContain('This copy is partial');
  });

  test('a copy made offline gives the time of the last sync, and an entry keeps its day in both', () => {
    const lastSync = Date.parse('2027-01-11T07:30');
    const flown = [entry('x', '2027-01-11', { createdAt: Date.parse('2027-01-10T18:00') })];
    const book = bookAsHtml({ title: '2027', author: 'Sam', entries: flown, passages, lastSync }, '');
    expect(book).toMatch(/last synced on 11 January 2027 at 07:30.*>11<.*Jan · Mon/s);
    expect(notebookAsMarkdown(flown, { lastSync })).toMatch(/last synced on 11 January 2027 at 07:30.*Monday 11/s);
    expect(notebookAsMarkdown(flown, { lastSync: null })).toContain('could not sync');
    expect(notebookAsMarkdown(flown)).not.toContain('sync');
  });

  test('Markdown holds the answers, what is in no entry, and whether it is whole', () => {
    const markdown = notebookAsMarkdown(entries, { partial: true, setAside: ['# Lost'], drafts: ['Half'] });
    expect(markdown).toContain('Second\n\n**Answered 20 June 2026, after 10 days**  \nHe \\*starts\\*  \n\\# Monday');
    expect(markdown).toMatch(/^# Notebook \(partial\).*## Set aside\n\n\\# Lost\n\n## Drafts\n\nHalf\n$/s);
  });
});
