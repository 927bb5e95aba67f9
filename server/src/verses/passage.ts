import type { Chapter, ChapterVerse } from '@mens-social/core/reading';
import { countOf } from '@mens-social/core/text';
import { chaptersOf, TRANSLATION } from './bible';
import { bookNamed, BOOKS } from './books';

/** A reference that names no passage. The message says why. */
export class PassageError extends Error {}

interface Place {
  chapter: number;
  verse: number;
}

export interface Passage {
  /** In its standard spelling: "1 Corinthians 16:13-14". */
  reference: string;
  book: string;
  /** In order, and never empty. */
  ranges: { from: Place; to: Place }[];
}

const SHAPE = /^(\d?\D+?)[\s.]*(\d.*)$/;
const RANGE = /^(?:(\d+):)?(\d+)[a-c]?(?:-(?:(\d+):)?(\d+)[a-c]?)?$/;

const isBefore = (a: Place, b: Place): boolean => (a.chapter - b.chapter || a.verse - b.verse) < 0;

function versesOf(book: string, chapter: number): ChapterVerse[] {
  const chapters = chaptersOf(book);
  const verses = chapters[chapter - 1];
  if (verses) return verses;
  throw new PassageError(`There is no ${book} ${chapter}: the book has ${countOf(chapters.length, 'chapter')}.`);
}

const lastVerseOf = (book: string, chapter: number): number => versesOf(book, chapter).at(-1)?.number ?? 0;

/**
 * Reads "psalm 23:1", "1 Cor 16:13–14", "Micah 6:6, 8", "Jude 24" or a whole chapter, "Psalm 117". The book and its
 * chapters must exist. Verses are checked by `textOf`, since another translation may number them differently.
 */
export function parsePassage(written: string): Passage {
  const unreadable = (): PassageError =>
    new PassageError(`"${written}" is not a reference such as "John 3:16" or "1 Cor 16:13-14".`);
  const [, name, rest] = SHAPE.exec(written.trim().replace(/\s+/g, ' ')) ?? [];
  if (!name || !rest) throw unreadable();
  const book = bookNamed(name);
  if (!book) throw new PassageError(`"${name}" is not a book of the Bible that can be looked up.`);

  const numbers = rest
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/ ?([-,:.]) ?/g, '$1')
    .replace(/\.(?=\d)/g, ':')
    .replace(/\.$/, '');
  const hasOneChapter = chaptersOf(book).length === 1;
  if (/^\d+$/.test(numbers) && !hasOneChapter) {
    const chapter = Number(numbers);
    const whole = { from: { chapter, verse: 1 }, to: { chapter, verse: lastVerseOf(book, chapter) } };
    return { reference: `${book} ${chapter}`, book, ranges: [whole] };
  }

  const spelled = hasOneChapter && !numbers.includes(':') ? `1:${numbers}` : numbers;
  const ranges: Passage['ranges'] = [];
  for (const range of spelled.split(',')) {
    const previous = ranges.at(-1)?.to;
    const [, chapter = previous?.chapter, verse, toChapter = chapter, toVerse = verse] = RANGE.exec(range) ?? [];
    if (chapter === undefined || !Number(verse)) throw unreadable();
    const from = { chapter: Number(chapter), verse: Number(verse) };
    const to = { chapter: Number(toChapter), verse: Number(toVerse) };
    for (const place of [from, to]) versesOf(book, place.chapter);
    if (isBefore(to, from) || (previous && !isBefore(previous, from))) {
      throw new PassageError(`The verses of "${written}" are out of order.`);
    }
    ranges.push({ from, to });
  }
  return { reference: `${book} ${spelled.replaceAll(',', ', ')}`, book, ranges };
}

function covers({ ranges }: Passage, place: Place): boolean {
  return ranges.some(({ from, to }) => !isBefore(place, from) && !isBefore(to, place));
}

const asLine = ({ text }: ChapterVerse): string => text.replaceAll('\n', ' ');

export const isPartOfVerse = ({ reference }: Passage): boolean => /\d[a-c]/.test(reference);

/** The passage in the World English Bible, as one line. */
export function textOf(passage: Passage): string {
  const { book, reference, ranges } = passage;
  if (isPartOfVerse(passage)) {
    throw new PassageError(`Part of a verse cannot be looked up. Give the text of ${reference}, or the whole verse.`);
  }
  for (const { chapter, verse } of ranges.flatMap(({ from, to }) => [from, to])) {
    if (versesOf(book, chapter).some(({ number }) => number === verse)) continue;
    const last = lastVerseOf(book, chapter);
    throw new PassageError(
      verse > last
        ? `${book} ${chapter} ends at verse ${last}, so there is no verse ${verse}.`
        : `${book} ${chapter}:${verse} has no text in the World English Bible.`,
    );
  }
  return chaptersOf(book)
    .flatMap((verses, index) => verses.filter(({ number }) => covers(passage, { chapter: index + 1, verse: number })))
    .map(asLine)
    .join(' ');
}

let everyVerse: Set<string> | undefined;

/** Whether `text` is nothing but whole verses of the World English Bible, as `textOf` joins them. */
export function isLookedUpText(text: string): boolean {
  const verses = (everyVerse ??= new Set([...BOOKS].flatMap((book) => chaptersOf(book).flat().map(asLine))));
  const starts = [0];
  for (const { index } of text.matchAll(/ |$/g))
    if (starts.some((start) => verses.has(text.slice(start, index)))) starts.push(index + 1);
  return starts.at(-1) === text.length + 1;
}

/** The chapter in which the passage begins. */
export function chapterAround(passage: Passage): Chapter {
  const chapter = passage.ranges[0]?.from.chapter ?? 1;
  const verses = versesOf(passage.book, chapter);
  return {
    title: `${passage.book} ${chapter}`,
    translation: TRANSLATION,
    verses,
    highlighted: verses.map(({ number }) => number).filter((verse) => covers(passage, { chapter, verse })),
  };
}
