import type { ChapterVerse } from '@mens-social/core/scripture/schemas';
import type { Book } from './bible';
import { KJV } from './kjv';
import { WEB } from './web';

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
  const optional = OPTIONAL_VERSES[`${book} ${chapter}`] ?? [];
  const numbersOf = (all: ChapterVerse[] = []): number[] =>
    all.flatMap(({ number, through = number }) => span(number, through)).filter((verse) => !optional.includes(verse));
  const own = numbersOf(verses);
  const inWeb = numbersOf(WEB.book(book)[chapter - 1]);
  if (own.join() === inWeb.join()) return undefined;
  const inKjv = numbersOf(KJV.book(book)[chapter - 1]);
  if (own.join() === inKjv.join()) return undefined;
  if (!inKjv.length) return 'The KJV has no such chapter.';
  const last = own.at(-1) ?? 0;
  if (last !== inKjv.at(-1)) return `It ends at verse ${last}, and in the KJV at verse ${inKjv.at(-1)}.`;
  return `It has no verse ${inKjv.filter((verse) => !own.includes(verse)).join(' or ')}.`;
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
