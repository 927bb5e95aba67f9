import { addDays, weekdayOf } from '@mens-social/core/days';
import { BOOKS } from '@mens-social/core/scripture/books';
import { chaptersTouched, covers, parsePassage } from '@mens-social/core/scripture/passage';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { KJV } from '../src/bibles/kjv';
import { WEB } from '../src/bibles/web';
import { createGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2027-02-10T09:00:00Z' });
afterAll(() => server.close());
const on = (day: string, time = '09:00') => server.clock.set(`${day}T${time}:00Z`);
const LENT = { startDate: '2027-02-10', endDate: '2027-03-27' };
const NOT_SUNDAY = [1, 2, 3, 4, 5, 6];

let dan;
beforeEach(async () => {
  on(LENT.startDate);
  dan = await server.signUp();
});

const reading = (text: string, dates: object = LENT, weekdays = NOT_SUNDAY, members = []) =>
  createGroup(dan, members, { ...dates, habits: [{ name: 'Read', points: 10, weekdays, reading: text }] });
const preview = (text: string, more: object = LENT) => dan.post('/readings/preview', { reading: text, ...more });

async function planOf(group) {
  const page = (from) => ok(dan.get(`${group.path}/readings?from=${from}&to=${addDays(from, 91)}`));
  const { firstDate, lastDate } = await page(LENT.startDate);
  const days = [];
  for (let from = firstDate; from && from <= lastDate; from = addDays(from, 92)) days.push(...(await page(from)).items);
  return days;
}

const versesRead = (days, bible) =>
  days
    .flatMap(({ passages }) => passages.map(parsePassage))
    .flatMap((passage) => {
      const [chapter, ...others] = chaptersTouched(passage);
      expect(others).toEqual([]);
      const verses = bible
        .book(passage.book)
        [chapter - 1].filter(({ number }) => covers(passage, { chapter, verse: number }));
      expect(verses.length).toBeGreaterThan(0);
      return verses.map(({ number }) => `${passage.book} ${chapter}:${number}`);
    });

const versesOf = (books, bible) =>
  books.flatMap((book) =>
    bible.book(book).flatMap((verses, at) => verses.map(({ number }) => `${book} ${at + 1}:${number}`)),
  );

function expectEveryVerseOnce(days, books) {
  for (const bible of [WEB, KJV]) expect(versesRead(days, bible).join()).toBe(versesOf(books, bible).join());
  for (const { passages } of days) expect(passages.length).toBeLessThanOrEqual(10);
}

test('Mark over Lent is 40 portions that hold its 678 verses once, as the preview showed', async () => {
  const shown = await ok(preview('mark', { ...LENT, weekdays: NOT_SUNDAY }));
  const group = await reading('mark');
  const days = await planOf(group);
  expect(shown).toEqual({ items: days, keptDays: 0, minutesPerDay: 2 });
  expect([days.length, days.at(-1).date, versesRead(days, WEB).length]).toEqual([40, LENT.endDate, 678]);
  expectEveryVerseOnce(days, ['Mark']);

  on('2027-02-22');
  const held = days.filter(({ date }) => date >= '2027-02-15' && date <= '2027-03-08');
  expect((await ok(dan.get('/groups'))).items[0]).toMatchObject({ readings: held, habits: [{ reading: 'mark' }] });
});

test.each([20, 200])('Romans over %i days drops no verse of the KJV, which ends it differently', async (length) => {
  const { items } = await ok(preview('Romans', { ...LENT, endDate: addDays(LENT.startDate, length - 1) }));
  expect(versesRead(items, KJV).slice(-2)).toEqual(['Romans 16:26', 'Romans 16:27']);
  expectEveryVerseOnce(items, ['Romans']);
});

test('the whole Bible over a year is read once, on days of much the same length', async () => {
  const { items } = await ok(preview('Genesis-Revelation', { startDate: '2027-01-01', endDate: '2027-12-31' }));
  expectEveryVerseOnce(items, BOOKS);
  const words = items.map(({ passages }) =>
    passages
      .map(parsePassage)
      .flatMap((passage) => {
        const [chapter] = chaptersTouched(passage);
        return WEB.book(passage.book)[chapter - 1].filter(({ number }) => covers(passage, { chapter, verse: number }));
      })
      .reduce((sum, { text }) => sum + text.split(/\s/).length, 0),
  );
  const mean = words.reduce((sum, count) => sum + count) / 365;
  expect(words).toHaveLength(365);
  expect(Math.max(...words) / mean).toBeLessThan(1.35);
  expect(Math.min(...words) / mean).toBeGreaterThan(0.5);
});

test('with no end date it is a chapter a day, and with few places to cut it ends early', async () => {
  const { items } = await ok(preview('Psalms 1-41', { startDate: LENT.startDate }));
  expect(items.map(({ passages }) => passages)).toEqual(Array.from({ length: 41 }, (_, at) => [`Psalm ${at + 1}`]));
  const short = (await ok(preview('2 John'))).items;
  expect(short.length).toBeLessThan(10);
  expectEveryVerseOnce(short, ['2 John']);
});

test('a list gives each line a day, however it was pasted', async () => {
  const passages = [['Genesis 1', 'Matthew 1'], ['Genesis 2:4-25', 'Genesis 3:1-7'], ['Jude 1:1-25']];
  for (const list of [
    'Gen 1; Matt 1\nGen 2:4-3:7\nJude',
    '\r\nDay 1:\tGENESIS 1, Mt 1\r\n\r\nDay 2 - gen 2.4–3.7\r\nDay 3: Jude\r\n',
    '1. Gen 1; Matt 1\n2. Gen 2:4-3:7\n3. Jude',
  ])
    expect((await ok(preview(list))).items.map((day) => day.passages)).toEqual(passages);
});

test.each([
  ['\nGen 1\n\nHezekiah 3', LENT, /^Line 4: "Hezekiah" is not a book/],
  ['Gen 1\nJohn 3:99', LENT, /^Line 2: John 3 ends at verse 36/],
  ['Gen 1\nGen 2-12', LENT, /^Line 2: That is 11 chapters/],
  ['Gen 1\n'.repeat(47), LENT, /47 lines .* 46 due days/],
  ['Psalms', { ...LENT, endDate: '2027-02-23' }, /150 chapters .* 14 due days/],
  ['Genesis-Revelation', { startDate: LENT.startDate }, /1100 days at most/],
])('a reading that cannot be used is refused with its cause: %#', async (text, dates, message) => {
  expect((await preview(text, dates)).body).toMatchObject({
    code: 'reading_refused',
    message: expect.stringMatching(message),
  });
  await expect(reading(text, dates, null)).rejects.toThrow('reading_refused');
  expect((await ok(dan.get('/groups'))).items).toEqual([]);
});

test('days that have begun anywhere keep their passages, and a new reading starts after them', async () => {
  const group = await reading('Mark', LENT, NOT_SUNDAY, [await server.signUp({ timezone: 'Asia/Tokyo' })]);
  const habit = `${group.path}/habits/${group.run}`;
  const first = await planOf(group);
  await ok(group.checkIn(dan));
  on('2027-02-12', '20:00');
  await ok(dan.patch(habit, { name: 'Read Mark', reading: 'Mark 1-16' }));
  expect(await planOf(group)).toEqual(first);
  expect((await dan.patch(group.path, { endDate: '2027-02-15' })).body.code).toBe('reading_refused');
  expect((await ok(dan.get(group.path))).endDate).toBe(LENT.endDate);

  const shown = await ok(dan.post(`${group.path}/readings/preview`, { habitId: group.run, reading: 'Luke' }));
  await ok(dan.patch(habit, { reading: 'Luke' }));
  expect(await planOf(group)).toEqual([...first.slice(0, 4), ...shown.items]);
  expect(shown.items[0].date).toBe('2027-02-15');
  expectEveryVerseOnce(shown.items, ['Luke']);

  await ok(dan.patch(habit, { reading: null }));
  expect(await planOf(group)).toEqual(first.slice(0, 4));
});

test('a list goes on from its next line after its days change, or its habit is retired and restored', async () => {
  const group = await reading('Ps 1\nPs 2\nPs 3\nPs 4');
  const edit = (body) => ok(dan.patch(`${group.path}/habits/${group.run}`, body));
  await ok(dan.post(`${group.path}/habits`, { name: 'Pray', points: 1 }));
  await ok(group.checkIn(dan));
  await edit({ weekdays: [1] });
  on('2027-02-15');
  await edit({ active: false });
  on('2027-02-23');
  await edit({ active: true });
  expect((await planOf(group)).map(({ date, passages }) => `${date} ${passages}`)).toEqual([
    '2027-02-10 Psalm 1',
    '2027-02-15 Psalm 2',
    '2027-03-01 Psalm 3',
    '2027-03-08 Psalm 4',
  ]);
});

test('for any books, dates, weekdays and later changes, every verse is read once and in order', async () => {
  const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  const length = fc.option(fc.integer({ min: 0, max: 200 }));
  const change = fc.record({
    wait: fc.integer({ min: 0, max: 12 }),
    edit: fc.oneof(
      fc.record({ weekdays }),
      fc.record({ length }),
      fc.record({ start: fc.integer({ min: -9, max: 30 }) }),
    ),
  });
  const endAfter = (from, days) => (days === null ? null : addDays(from, days));
  let accepted = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.nat(65),
      fc.integer({ min: 1, max: 3 }),
      weekdays,
      length,
      fc.boolean(),
      fc.array(change, { minLength: 1, maxLength: 4 }),
      async (firstBook, count, dueOn, days, checksIn, changes) => {
        const books = BOOKS.slice(firstBook, firstBook + count);
        let today = LENT.startDate;
        on(today);
        const [text, dates] = [`${books[0]}-${books.at(-1)}`, { startDate: today, endDate: endAfter(today, days) }];
        fc.pre((await preview(text, { ...dates, weekdays: dueOn })).body.code !== 'reading_refused');
        const group = await reading(text, dates, dueOn);
        if (checksIn) await ok(group.checkIn(dan));
        let plan = await planOf(group);
        expectEveryVerseOnce(plan, books);

        for (const { wait, edit } of changes) {
          on((today = addDays(today, wait)));
          const moved =
            'start' in edit
              ? { startDate: addDays(today, edit.start) }
              : { endDate: endAfter(today, edit.length ?? null) };
          const { status } = await (edit.weekdays
            ? dan.patch(`${group.path}/habits/${group.run}`, edit)
            : dan.patch(group.path, moved));
          expect([200, 400, 409]).toContain(status);
          const [before, { habits, startDate, endDate }] = [plan, await ok(dan.get(group.path))];
          plan = await planOf(group);
          expectEveryVerseOnce(plan, books);
          if (status === 200) accepted++;
          else expect(plan).toEqual(before);

          const hasBegun = ({ date }) => checksIn && date <= today;
          expect(plan.filter(hasBegun)).toEqual(before.filter(hasBegun));
          for (const { date } of plan.filter((day) => !hasBegun(day)))
            expect(habits[0].weekdays.includes(weekdayOf(date)) && date >= startDate && date <= (endDate ?? date)).toBe(
              true,
            );
        }
        await ok(dan.delete(group.path));
      },
    ),
    { seed: 22, numRuns: 30 },
  );
  expect(accepted).toBeGreaterThan(30);
}, 60_000);

test('a reading that names no passage is refused on a retired habit too, and in a suggestion', async () => {
  const sam = await server.signUp();
  const group = await createGroup(dan, [sam], LENT);
  const edit = await dan.patch(`${group.path}/habits/${group.read}`, { active: false, reading: 'Hezekiah' });
  const suggestion = await sam.post(`${group.path}/suggestions`, { name: 'Study', points: 5, reading: 'Hezekiah' });
  for (const { body } of [edit, suggestion]) expect(body.message).toContain('Hezekiah');
  expect((await ok(dan.get(group.path))).habits).toMatchObject([{}, { active: true, reading: null }]);
});
