import { addDays } from '@mens-social/core/days';
import { expect, test } from 'vitest';
import entries from '../content/starter-year.json';
import { KJV } from '../src/bibles/kjv';
import { chaptersAround, textOf } from '../src/bibles/look-up';
import { parsePassage } from '@mens-social/core/scripture/passage';
import { starterVerse } from '../src/reading/starter';

const leapYear = Array.from({ length: 366 }, (_, index) => addDays('2028-01-01', index));
const wordsOf = (text) => text.toLowerCase().match(/[\p{L}\d’'-]+/gu);

function usedMoreThan(times, values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].filter(([, count]) => count > times).map(([value]) => value);
}

test('every day of a leap year has a passage that resolves to clean text', () => {
  expect(entries.map(({ day }) => day)).toEqual(leapYear.map((date) => date.slice(5)));
  for (const date of leapYear) {
    const { reference, text } = starterVerse(date);
    expect(parsePassage(reference).reference).toBe(reference);
    expect(text.split('“').length, reference).toBe(text.split('”').length);
    expect(textOf(parsePassage(reference), KJV)).not.toContain('Yahweh');
    expect(text, reference).toMatch(/^\S+( \S+)+$/);
  }
});

test('the passages have one to three verses, share none, and come from at least 40 books', () => {
  const passages = entries.map(({ reference }) => parsePassage(reference));
  const verses = passages
    .map((passage) => chaptersAround(passage))
    .map(({ title, highlighted }) => highlighted.map((n) => `${title}:${n}`));
  expect(passages.filter(({ ranges }) => ranges[0].from.chapter !== ranges.at(-1).to.chapter)).toEqual([]);
  expect(verses.filter(({ length }) => length < 1 || length > 3)).toEqual([]);
  expect(usedMoreThan(1, verses.flat())).toEqual([]);
  expect(new Set(passages.map(({ book }) => book)).size).toBeGreaterThanOrEqual(40);
});

test('each reflection has 30 to 70 words, no borrowed sentence and no stock opening', () => {
  const reflections = entries.map(({ reflection }) => reflection);
  const sentences = reflections.flatMap((text) => text.split(/(?<=[.?!]”?) /));
  const openings = reflections.map((text) => wordsOf(text).slice(0, 3).join(' '));
  expect(reflections.filter((text) => wordsOf(text).length < 30 || wordsOf(text).length > 70)).toEqual([]);
  expect(usedMoreThan(1, sentences)).toEqual([]);
  expect(usedMoreThan(8, openings)).toEqual([]);
});

test.each(['2027-03-28', '2028-04-16', '2029-04-01', '2038-04-25', '2285-03-22'])(
  'Easter Sunday, %s, reads the resurrection, and the Friday before it the cross',
  (easter) => {
    const on = (days) => starterVerse(addDays(easter, days)).reference;
    expect([on(-3), on(-2), on(0), on(7)]).toEqual(['Mark 14:36', 'John 19:30', 'Matthew 28:5-6', 'John 20:27-28']);
  },
);

test.each([
  ['2027-02-10', '2027-05-06', '2027-05-16'],
  ['2028-03-01', '2028-05-25', '2028-06-04'],
])('Ash Wednesday (%s), Ascension and Pentecost have their own readings', (...days) => {
  expect(days.map((day) => starterVerse(day).reference)).toEqual(['Joel 2:13', 'Acts 1:8', 'Galatians 5:22-23']);
});

test('wherever Easter falls, no passage comes twice in a year, and only the displaced days move', () => {
  for (let year = 2026; year < 2126; year++) {
    const days = entries.filter(({ day }) => day !== '02-29');
    const shown = days.map(({ day }) => starterVerse(`${year}-${day}`).reference);
    expect(new Set(shown).size).toBe(365);
    expect(days.filter(({ reference }, at) => reference !== shown[at]).length).toBeLessThanOrEqual(28);
  }
});
