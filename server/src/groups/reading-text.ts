// Turns a reading, as a leader typed or pasted it, into passages.
import { READING_LIMITS } from '@mens-social/core/groups/readings';
import { chapterCount, lastVerse } from '@mens-social/core/scripture/books';
import { chaptersTouched, parseReading, PassageError } from '@mens-social/core/scripture/passage';
import type { Passage } from '@mens-social/core/scripture/passage';
import { RefusalError } from '../errors';

/** Verses of one chapter. Both ends are inclusive. */
export interface Span {
  book: string;
  chapter: number;
  from: number;
  to: number;
}

/** Whole chapters that are spread over the days, or a list with one line for each day. */
export type Reading = { chapters: Span[] } | { lines: Span[][] };

/** A line's own label: "Day 3:", "3.", "3)" or a bullet. */
const LABEL = /^(?:day\s*\d+\s*[-–—:.)]?\s|\d+[.)]\s|[-*•])\s*/i;

export const readingRefused = (message: string, line?: number): RefusalError =>
  new RefusalError(400, 'reading_refused', line ? `Line ${line}: ${message}` : message, { line });

const isWholeChapter = ({ book, chapter, from, to }: Span): boolean => from === 1 && to === lastVerse(book, chapter);

const countChapters = (spans: Span[]): number => new Set(spans.map(({ book, chapter }) => `${book} ${chapter}`)).size;

/** A book of one chapter names its verses, since "Jude 1" is its first verse. */
export function referenceOf(span: Span): string {
  const { book, chapter, from, to } = span;
  if (isWholeChapter(span) && chapterCount(book) > 1) return `${book} ${chapter}`;
  return from === to ? `${book} ${chapter}:${from}` : `${book} ${chapter}:${from}-${to}`;
}

function spansOf(passage: Passage): Span[] {
  const { book } = passage;
  return passage.ranges.flatMap((range) =>
    chaptersTouched({ ...passage, ranges: [range] }).map((chapter) => ({
      book,
      chapter,
      from: chapter === range.from.chapter ? range.from.verse : 1,
      to: Math.min(lastVerse(book, chapter), chapter === range.to.chapter ? range.to.verse : Infinity),
    })),
  );
}

/** `number` is left out where the reading has only one line. */
function parseLine(text: string, number?: number): Span[] {
  if (text.length > READING_LIMITS.lineLength)
    throw readingRefused(`A line can have ${READING_LIMITS.lineLength} characters at most.`, number);
  try {
    return parseReading(text).flatMap(spansOf);
  } catch (error) {
    throw error instanceof PassageError ? readingRefused(error.message, number) : error;
  }
}

function oneDay(spans: Span[], number?: number): Span[] {
  const [chapters, most] = [countChapters(spans), READING_LIMITS.chaptersPerDay];
  if (chapters > most) throw readingRefused(`That is ${chapters} chapters, and a day can have ${most}.`, number);
  return spans;
}

/** Empty lines are passed over, but a refusal counts them, so that its number is that of the line on his screen. */
export function readingOf(typed: string): Reading {
  const lines = typed
    .split(/\r\n|[\n\r\u2028]/)
    .map((text, at) => ({ text: text.trim(), number: at + 1 }))
    .filter(({ text }) => text !== '');
  if (lines.length > READING_LIMITS.days)
    throw readingRefused(`That is ${lines.length} lines, and a reading lasts ${READING_LIMITS.days} days at most.`);
  if (lines.length === 1) {
    const spans = parseLine(typed.trim());
    return spans.every(isWholeChapter) ? { chapters: spans } : { lines: [oneDay(spans)] };
  }
  // Where only some lines begin with a number, it is part of a book's name: "1. John 3".
  const labelled = lines.every(({ text }) => LABEL.test(text));
  return {
    lines: lines.map(({ text, number }) =>
      oneDay(parseLine(labelled ? text.replace(LABEL, '') : text, number), number),
    ),
  };
}

/** "mark" and "Mark 1-16" are the same reading. */
export const isSameReading = (one: string, other: string): boolean =>
  one === other || JSON.stringify(readingOf(one)) === JSON.stringify(readingOf(other));
