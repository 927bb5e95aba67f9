import { lastVerse, soonestLastVerse } from '@mens-social/core/scripture/books';
import type { ChapterVerse } from '@mens-social/core/scripture/schemas';
import type { Book } from './bible';

const span = (first: number, last: number): number[] => Array.from({ length: last - first + 1 }, (_, at) => first + at);

/** The verses that modern Bibles leave out, because the oldest manuscripts lack them. */
const OPTIONAL_VERSES: Record<string, number[]> = {
  'Matthew 12': [47],
  'Matthew 16': [3],
  'Matthew 17': [21],
  'Matthew 18': [11],
  'Matthew 21': [44],
  'Matthew 23': [14],
  'Mark 7': [16],
  'Mark 9': [44, 46],
  'Mark 11': [26],
  'Mark 15': [28],
  'Mark 16': span(9, 20),
  'Luke 17': [36],
  'Luke 22': [20, 43, 44],
  'Luke 23': [17],
  'Luke 24': [12, 40],
  'John 5': [4],
  'John 7': [53],
  'John 8': span(1, 11),
  'Acts 8': [37],
  'Acts 15': [34],
  'Acts 24': [7],
  'Acts 28': [29],
  'Romans 16': [24],
};

/** How a chapter's verse numbers differ from both the WEB's and the KJV's, if they do. */
function differenceIn(book: string, chapter: number, verses: ChapterVerse[]): string | undefined {
  const title = `${book} ${chapter}`;
  const own = verses.flatMap(({ number, through = number }) => span(number, through));
  const [ownEnd, usualEnd] = [own.at(-1) ?? 0, lastVerse(book, chapter)];
  if (!usualEnd) return 'The KJV has no such chapter.';
  const shorterEnd = soonestLastVerse(book, chapter);
  const end = ownEnd <= shorterEnd ? shorterEnd : usualEnd;
  const missing = span(1, end).filter((verse) => !own.includes(verse) && !OPTIONAL_VERSES[title]?.includes(verse));
  if (ownEnd > end || missing.includes(end)) return `It ends at verse ${ownEnd}, where verse ${end} was expected.`;
  return missing.length ? `It has no verse ${missing.join(' or ')}.` : undefined;
}

/**
 * A book without the chapters that are numbered otherwise than in English, where a reference would find the wrong
 * words. `leftOut` names each of them, with the reason.
 */
export function inEnglishNumbering(book: string, chapters: Book): { chapters: Book; leftOut: string[] } {
  const differences = chapters.map((verses, at) => (verses.length ? differenceIn(book, at + 1, verses) : undefined));
  const leftOut = differences.flatMap((difference, at) => (difference ? `${book} ${at + 1}: ${difference}` : []));
  const given = chapters.filter((verses) => verses.length).length;
  // Where many chapters differ, the rest may match only by chance, as in a Psalter that counts as the Vulgate does.
  if (leftOut.length >= 3 && leftOut.length > given / 10)
    return {
      chapters: [],
      leftOut: [`${book}, all of it: ${leftOut.length} of its ${given} chapters differ from English numbering.`],
    };
  return { chapters: chapters.map((verses, at) => (differences[at] ? [] : verses)), leftOut };
}
