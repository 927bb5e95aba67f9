// Cuts a reading into daily portions. Words and paragraphs are the WEB's, whichever translation a man reads.
import { setImmediate } from 'node:timers/promises';
import { READING_LIMITS } from '@mens-social/core/groups/readings';
import { BOOKS } from '@mens-social/core/scripture/books';
import { countOf } from '@mens-social/core/text';
import { WEB } from '../bibles/web';
import { readingRefused } from './reading-text';
import type { Reading, Span } from './reading-text';

const { chaptersPerDay } = READING_LIMITS;

/** A day may be longer or shorter by this share of its words, so as to end with a chapter. */
const CHAPTER_END_SLACK = 0.25;
/** The WEB ends Romans 14 with the verses that other translations put at the end of 16. Read whole, both are right. */
const NEVER_CUT = new Set(['Romans 14', 'Romans 16']);

export interface Portion {
  spans: Span[];
  words: number;
  /** How much of the reading is behind him after this portion: verses of a spread, or lines of a list. */
  reached: number;
}

interface Paragraph extends Span {
  words: number;
  reached: number;
  /** Its chapter's place in the reading. */
  nthChapter: number;
}

interface VerseSize {
  number: number;
  words: number;
  opensParagraph: boolean;
}

const measuredBooks = new Map<string, VerseSize[][]>();

function measure(book: string): VerseSize[][] {
  const sizes =
    measuredBooks.get(book) ??
    WEB.book(book).map((verses) =>
      verses.map(({ number, text, opensParagraph }) => ({ number, opensParagraph, words: text.split(/\s/).length })),
    );
  measuredBooks.set(book, sizes);
  return sizes;
}

/** Reads every book from disk, with requests in between. Otherwise the first request to need them all would wait for it. */
export async function loadBooks(): Promise<void> {
  for (const book of BOOKS) {
    measure(book);
    await setImmediate();
  }
}

const versesOf = ({ book, chapter, from, to }: Span): VerseSize[] =>
  (measure(book)[chapter - 1] ?? []).filter(({ number }) => number >= from && number <= to);

const totalWords = (parts: { words: number }[]): number => parts.reduce((sum, { words }) => sum + words, 0);

/** Each runs up to the verse before the next, so that a verse which the WEB lacks is still read. */
function paragraphsOf(chapters: Span[]): Paragraph[] {
  let versesBefore = 0;
  return chapters.flatMap((whole, nthChapter) => {
    const { book, chapter, to } = whole;
    const canCut = !NEVER_CUT.has(`${book} ${chapter}`);
    const reached = versesBefore + to;
    let open: Paragraph = { book, chapter, from: 1, to, words: 0, reached, nthChapter };
    const paragraphs = [open];
    for (const { number, words, opensParagraph } of versesOf(whole)) {
      if (canCut && opensParagraph && number > 1) {
        open.to = number - 1;
        open.reached = versesBefore + open.to;
        paragraphs.push((open = { book, chapter, from: number, to, words: 0, reached, nthChapter }));
      }
      open.words += words;
    }
    versesBefore = reached;
    return paragraphs;
  });
}

/** The chapters that are touched from one paragraph to another. */
const chaptersBetween = (first?: Paragraph, last?: Paragraph): number =>
  first && last ? last.nthChapter - first.nthChapter + 1 : 0;

/**
 * How many of the paragraphs the first of `days` days takes: as near to an even share as a cut allows, while every
 * later day still gets a paragraph and no day too many chapters.
 */
function firstDayLength(paragraphs: Paragraph[], days: number, share: number): number {
  let best = { length: 1, miss: Infinity };
  let words = 0;
  for (const [at, paragraph] of paragraphs.entries()) {
    const [length, next] = [at + 1, paragraphs[at + 1]];
    if (paragraphs.length - length < days - 1 || chaptersBetween(paragraphs[0], paragraph) > chaptersPerDay) break;
    words += paragraph.words;
    if (chaptersBetween(next, paragraphs.at(-1)) > chaptersPerDay * (days - 1)) continue;
    const endsChapter = next?.nthChapter !== paragraph.nthChapter;
    const miss = Math.abs(words - share) - (endsChapter ? CHAPTER_END_SLACK * share : 0);
    if (miss < best.miss) best = { length, miss };
  }
  return best.length;
}

function evenDays(paragraphs: Paragraph[], dueDays: number): Paragraph[][] {
  const chapters = chaptersBetween(paragraphs[0], paragraphs.at(-1));
  if (chapters > chaptersPerDay * dueDays)
    throw readingRefused(
      `The reading has ${countOf(chapters, 'chapter')} to go and ${countOf(dueDays, 'due day')} for them. ` +
        `A day can have ${chaptersPerDay} chapters, so give it more days, or shorten or remove the reading.`,
    );
  const rest = [...paragraphs];
  let words = totalWords(rest);
  const cut: Paragraph[][] = [];
  for (let days = Math.min(dueDays, rest.length); days > 0; days--) {
    const day = rest.splice(0, firstDayLength(rest, days, words / days));
    words -= totalWords(day);
    cut.push(day);
  }
  return cut;
}

function byChapter(paragraphs: Paragraph[]): Paragraph[][] {
  const chapters: Paragraph[][] = [];
  for (const paragraph of paragraphs) (chapters[paragraph.nthChapter] ??= []).push(paragraph);
  return Object.values(chapters);
}

const portionOf = (paragraphs: Paragraph[]): Portion => ({
  spans: byChapter(paragraphs).flatMap((parts) =>
    parts.slice(0, 1).map(({ book, chapter, from, to }) => ({ book, chapter, from, to: parts.at(-1)?.to ?? to })),
  ),
  words: totalWords(paragraphs),
  reached: paragraphs.at(-1)?.reached ?? 0,
});

/** What is left of a reading after `reached`, one portion for each due day. With no end date, `dueDays` is Infinity. */
export function portionsOf(reading: Reading, reached: number, dueDays: number): Portion[] {
  if ('chapters' in reading) {
    const left = paragraphsOf(reading.chapters).filter((paragraph) => paragraph.reached > reached);
    return (dueDays === Infinity ? byChapter(left) : evenDays(left, dueDays)).map(portionOf);
  }
  const left = reading.lines.slice(reached);
  if (left.length > dueDays)
    throw readingRefused(
      `The reading has ${countOf(left.length, 'line')} to go and ${countOf(dueDays, 'due day')} for them. ` +
        'Give it more days, or shorten or remove the reading.',
    );
  return left.map((spans, at) => ({ spans, words: totalWords(spans.flatMap(versesOf)), reached: reached + at + 1 }));
}
