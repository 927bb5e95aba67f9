import { countOf } from '../text';
import { bookNamed, BOOKS, booksMeant, chapterCount, lastVerse } from './books';

/** A reference that names no passage. The message says why, in words fit to show. */
export class PassageError extends Error {}

export interface Place {
  chapter: number;
  verse: number;
}

interface Range {
  from: Place;
  /** A whole chapter ends at verse `Infinity`, since translations end some chapters differently. */
  to: Place;
}

/** Verses of one book. */
export interface Passage {
  /** In its standard spelling: "1 Corinthians 16:13-14". */
  reference: string;
  book: string;
  /** In order, and never empty. */
  ranges: Range[];
}

const NAME_AND_NUMBERS = /^(\d?\D+?)[ .]*(\d.*)?$/;
const RANGE = /^(?:(\d+):)?(\d+)[a-c]?(?:-(?:(\d+):)?(\d+)[a-c]?)?$/;
/** A separator counts between passages only where a book's name follows it. */
const BETWEEN_PASSAGES = /;|,(?= ?\d? ?[a-z]{2})/i;
const BETWEEN_BOOKS = /-(?= ?\d? ?[a-z]{2})/i;

const isBefore = (a: Place, b: Place): boolean => (a.chapter - b.chapter || a.verse - b.verse) < 0;

const tidy = (written: string): string =>
  written
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();

/** "1 Cor. 16.13 – 14" is the name "1 Cor" and the numbers "16:13-14". */
function split(written: string): { name: string; numbers: string } {
  const [, name = '', rest = ''] = NAME_AND_NUMBERS.exec(tidy(written)) ?? [];
  const numbers = rest
    .replace(/ ?([-,:.]) ?/g, '$1')
    .replace(/\.(?=\d)/g, ':')
    .replace(/\.$/, '');
  return { name, numbers };
}

const chapters = (first: number, last: number): Range => ({
  from: { chapter: first, verse: 1 },
  to: { chapter: last, verse: Infinity },
});

/** "Jude 24" is a verse, because the book has one chapter. */
const withChapter = (book: string, numbers: string): string =>
  numbers && chapterCount(book) === 1 && !numbers.includes(':') ? `1:${numbers}` : numbers;

/** Reads "3:16-18, 20" as verses, "1-3, 5" as chapters, and "" as the whole book. Undefined if it is none of these. */
function rangesOf(book: string, numbers: string): Range[] | undefined {
  if (!numbers) return [chapters(1, chapterCount(book))];
  const areChapters = /^[\d,-]+$/.test(numbers);
  const ranges: Range[] = [];
  for (const range of numbers.split(',')) {
    const [, chapter = ranges.at(-1)?.to.chapter, first, toChapter = chapter, last = first] = RANGE.exec(range) ?? [];
    if (!first) return undefined;
    if (areChapters) ranges.push(chapters(Number(first), Number(last)));
    else if (chapter === undefined || !Number(first)) return undefined;
    else
      ranges.push({
        from: { chapter: Number(chapter), verse: Number(first) },
        to: { chapter: Number(toChapter), verse: Number(last) },
      });
  }
  return ranges;
}

const unreadable = (written: string): PassageError =>
  new PassageError(`"${written}" is not a reference such as "John 3:16" or "1 Cor 16:13-14".`);

function requireBook(name: string, written: string): string {
  if (!name) throw unreadable(written);
  const book = bookNamed(name);
  if (!book) throw new PassageError(`"${name}" is not a book of the Bible that can be looked up.`);
  return book;
}

function passageIn(book: string, numbers: string, written: string): Passage {
  const ranges = rangesOf(book, numbers);
  if (!ranges) throw unreadable(written);
  ranges.forEach(({ from, to }, index) => {
    for (const { chapter } of [from, to]) {
      if (lastVerse(book, chapter)) continue;
      throw new PassageError(`There is no ${book} ${chapter}: the book has ${countOf(chapterCount(book), 'chapter')}.`);
    }
    const previous = ranges[index - 1]?.to;
    if (isBefore(to, from) || (previous && !isBefore(previous, from)))
      throw new PassageError(`The verses of "${written}" are out of order.`);
  });
  return { reference: `${book} ${numbers.replaceAll(',', ', ')}`.trim(), book, ranges };
}

/**
 * Reads some verses or one chapter: "psalm 23:1", "1 Cor 16:13–14", "Micah 6:6, 8", "Jude 24", "Psalm 117". The book
 * and its chapters must exist. The verses are left to `checkVerses`, or to the look-up in a translation.
 */
export function parsePassage(written: string): Passage {
  const { name, numbers } = split(written);
  if (!numbers) throw unreadable(written);
  const book = requireBook(name, written);
  const spelled = withChapter(book, numbers);
  if (!/^\d+(:|$)/.test(spelled)) throw unreadable(written);
  return passageIn(book, spelled, written);
}

/** As `parsePassage`, for a stored reference. The editor may have given one that is no passage of the 66 books. */
export function passageOrNone(reference: string): Passage | undefined {
  try {
    return parsePassage(reference);
  } catch (error) {
    if (error instanceof PassageError) return undefined;
    throw error;
  }
}

/** Refuses a verse past the end of its chapter. */
export function checkVerses({ book, ranges }: Passage): void {
  for (const { chapter, verse } of ranges.flatMap(({ from, to }) => [from, to])) {
    const last = lastVerse(book, chapter);
    if (verse > last && verse !== Infinity)
      throw new PassageError(`${book} ${chapter} ends at verse ${last}, so there is no verse ${verse}.`);
  }
}

/** One part of a reading: a passage, some chapters or a whole book. In a list of chapters, "Jude 1" is all of Jude. */
function parsePart(written: string): Passage {
  const { name, numbers } = split(written);
  const book = requireBook(name, written);
  const passage = passageIn(book, numbers === '1' ? numbers : withChapter(book, numbers), written);
  checkVerses(passage);
  return passage;
}

/** "Matthew-John" is its four books. */
function parseRun(written: string): Passage[] {
  const [first, last, ...more] = written.split(BETWEEN_BOOKS).map(parsePart);
  if (!first || !last) return first ? [first] : [];
  if (more.length > 0 || first.reference !== first.book || last.reference !== last.book)
    throw new PassageError(`"${written}" mixes books and chapters. Give each book its own part: "Gen 49-50; Exod 1".`);
  const books = BOOKS.slice(BOOKS.indexOf(first.book), BOOKS.indexOf(last.book) + 1);
  if (books.length === 0) throw new PassageError(`The books of "${written}" are out of order.`);
  return books.map(parsePart);
}

/**
 * Reads what a group may read, in the order given: "Mark", "Matthew-John", "1-3 John", "Psalms 1-41", "Gen 1; Matt 1",
 * "Gen 1; 3". Every book, chapter and verse must exist.
 */
export function parseReading(written: string): Passage[] {
  const passages: Passage[] = [];
  for (const part of tidy(written).split(BETWEEN_PASSAGES).map(tidy).filter(Boolean)) {
    const sameBook = /[a-z]{2}/i.test(part) ? '' : (passages.at(-1)?.book ?? '');
    passages.push(...parseRun(`${sameBook} ${part}`.trim().replace(/^(\d)-(\d) ?([a-z]\D+)$/i, '$1 $3-$2 $3')));
  }
  if (passages.length === 0) throw unreadable(written);
  return passages;
}

/** What a half-typed reference could mean, for a search: "cor", "1co16", "John 3:". Nothing has to exist. */
export function passagesMeant(typed: string): Omit<Passage, 'reference'>[] {
  const { name, numbers } = split(typed);
  const whole = numbers.replace(/[-,:]$/, '');
  return booksMeant(name).flatMap((book) => {
    const ranges = rangesOf(book, whole === '1' ? whole : withChapter(book, whole));
    return ranges ? [{ book, ranges }] : [];
  });
}

export function covers({ ranges }: Passage, place: Place): boolean {
  return ranges.some(({ from, to }) => !isBefore(place, from) && !isBefore(to, place));
}

export const sharesVerses = (one: Omit<Passage, 'reference'>, other: Passage): boolean =>
  one.book === other.book &&
  one.ranges.some((a) => other.ranges.some((b) => !isBefore(a.to, b.from) && !isBefore(b.to, a.from)));

/** The most chapters that open around one passage. */
export const CHAPTERS_AROUND = 5;

/** The numbers of the chapters that a passage touches, in order. */
export function chaptersTouched({ ranges }: Passage): number[] {
  const spans = ranges.flatMap(({ from, to }) =>
    Array.from({ length: to.chapter - from.chapter + 1 }, (_, index) => from.chapter + index),
  );
  return [...new Set(spans)];
}

export const isPartOfVerse = ({ reference }: Passage): boolean => /\d[a-c]/.test(reference);
