import { addDays } from '@mens-social/core/days';
import { expect, test } from 'vitest';
import entries from '../content/starter-year.json';
import { chapterAround, parsePassage } from '../src/verses/passage';
import { starterVerse } from '../src/verses/starter';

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
    expect(text, reference).toMatch(/^\S+( \S+)+$/);
  }
});

test('the passages have one to three verses, share none, and come from at least 40 books', () => {
  const passages = entries.map(({ reference }) => parsePassage(reference));
  const verses = passages.map(chapterAround).map(({ title, highlighted }) => highlighted.map((n) => `${title}:${n}`));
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
