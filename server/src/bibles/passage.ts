import { countOf } from '@mens-social/core/text';
import { bookNamed } from './books';
import { WEB } from './web';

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
  /** In order, and never empty. A whole chapter ends at verse `Infinity`. */
  ranges: { from: Place; to: Place }[];
}

const SHAPE = /^(\d?\D+?)[\s.]*(\d.*)$/;
const RANGE = /^(?:(\d+):)?(\d+)[a-c]?(?:-(?:(\d+):)?(\d+)[a-c]?)?$/;

const isBefore = (a: Place, b: Place): boolean => (a.chapter - b.chapter || a.verse - b.verse) < 0;

function checkChapter(book: string, chapter: number): void {
  const { length } = WEB.book(book);
  if (chapter < 1 || chapter > length)
    throw new PassageError(`There is no ${book} ${chapter}: the book has ${countOf(length, 'chapter')}.`);
}

/**
 * Reads "psalm 23:1", "1 Cor 16:13–14", "Micah 6:6, 8", "Jude 24" or a whole chapter, "Psalm 117". The book and its
 * chapters must exist. Verses are checked by `textOf`, since translations number them differently.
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
  const hasOneChapter = WEB.book(book).length === 1;
  if (/^\d+$/.test(numbers) && !hasOneChapter) {
    const chapter = Number(numbers);
    checkChapter(book, chapter);
    const whole = { from: { chapter, verse: 1 }, to: { chapter, verse: Infinity } };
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
    for (const place of [from, to]) checkChapter(book, place.chapter);
    if (isBefore(to, from) || (previous && !isBefore(previous, from))) {
      throw new PassageError(`The verses of "${written}" are out of order.`);
    }
    ranges.push({ from, to });
  }
  return { reference: `${book} ${spelled.replaceAll(',', ', ')}`, book, ranges };
}

export function covers({ ranges }: Passage, place: Place): boolean {
  return ranges.some(({ from, to }) => !isBefore(place, from) && !isBefore(to, place));
}

/** The numbers of the chapters that a passage touches, in order. */
export function chaptersTouched({ ranges }: Passage): number[] {
  const spans = ranges.flatMap(({ from, to }) =>
    Array.from({ length: to.chapter - from.chapter + 1 }, (_, index) => from.chapter + index),
  );
  return [...new Set(spans)];
}

export const isPartOfVerse = ({ reference }: Passage): boolean => /\d[a-c]/.test(reference);
