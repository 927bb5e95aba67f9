import { MOST_QUOTED_VERSES } from '@mens-social/core/reading/schemas';
import { joinVerses } from '@mens-social/core/scripture/excerpt';
import type { Chapter, Chapters, ChapterVerse } from '@mens-social/core/scripture/schemas';
import type { Bible } from './bible';
import { BOOKS, chapterAfter, chapterBefore } from '@mens-social/core/scripture/books';
import {
  CHAPTERS_AROUND,
  chaptersTouched,
  covers,
  isPartOfVerse,
  PassageError,
  type Passage,
} from '@mens-social/core/scripture/passage';
import { WEB } from './web';

const versesIn = (bible: Bible, book: string, chapter: number): ChapterVerse[] => bible.book(book)[chapter - 1] ?? [];

const versesOf = (passage: Passage, bible: Bible): ChapterVerse[] =>
  chaptersTouched(passage).flatMap((chapter) =>
    versesIn(bible, passage.book, chapter).filter(({ number }) => covers(passage, { chapter, verse: number })),
  );

/** Why a Bible cannot give exactly these verses, if it cannot. */
function obstacleTo(passage: Passage, bible: Bible): string | undefined {
  const { book, reference, ranges } = passage;
  if (isPartOfVerse(passage))
    return `Part of a verse cannot be looked up. Give the text of ${reference}, or the whole verse.`;
  for (const { from, to } of ranges) {
    for (const end of to.verse === Infinity ? [from] : [from, to]) {
      const { chapter, verse } = end;
      const verses = versesIn(bible, book, chapter);
      const found = verses.find(({ number, through = number }) => number <= verse && verse <= through);
      const last = verses.at(-1)?.number ?? Infinity;
      if (!found && verse > last) return `${book} ${chapter} ends at verse ${last}, so there is no verse ${verse}.`;
      if (!found) return `${book} ${chapter}:${verse} has no text in the ${bible.name}.`;
      if (found.through && verse !== (end === from ? found.number : found.through))
        return `The ${bible.name} joins ${book} ${chapter}:${found.number}-${found.through} into one verse.`;
    }
  }
  const { length } = versesOf(passage, bible);
  return length > MOST_QUOTED_VERSES ? `${reference} is too long a passage: it has ${length} verses.` : undefined;
}

/** The passage as one line, unless that Bible lacks it. */
export function findText(passage: Passage, bible: Bible): string | undefined {
  return obstacleTo(passage, bible) ? undefined : joinVerses(versesOf(passage, bible));
}

/** As `findText`, but it says why a passage is lacking. */
export function textOf(passage: Passage, bible: Bible = WEB): string {
  const text = findText(passage, bible);
  if (text === undefined) throw new PassageError(obstacleTo(passage, bible));
  return text;
}

/** Text as it is compared with a look-up, whose quotation marks depend on where it was cut. */
export const unquoted = (text: string): string =>
  text
    .replace(/[“”‘’"']/g, '')
    .replace(/\s+/g, ' ')
    .trim();

const verseSets = new WeakMap<Bible, Set<string>>();

/** Whether `text` is nothing but whole verses of that Bible, from anywhere in it. */
export function isWholeVerses(text: string, bible: Bible): boolean {
  const everyVerse = (): ChapterVerse[] => [...BOOKS].flatMap((book) => bible.book(book).flat());
  const verses = verseSets.get(bible) ?? new Set(everyVerse().map((verse) => unquoted(verse.text)));
  verseSets.set(bible, verses);
  const words = unquoted(text);
  const starts = [0];
  for (const { index } of words.matchAll(/ |$/g))
    if (starts.some((start) => verses.has(words.slice(start, index)))) starts.push(index + 1);
  return starts.at(-1) === words.length + 1;
}

/** The chapters that hold a passage, as published. They come from the WEB when only it has the passage. */
export function chaptersAround(passage: Passage, wanted: Bible = WEB): Chapters {
  const { book, ranges } = passage;
  const [first = 1, ...rest] = chaptersTouched(passage).slice(0, CHAPTERS_AROUND);
  const lacksChapter = [first, ...rest].some((chapter) => versesIn(wanted, book, chapter).length === 0);
  const namesVerses = ranges.some(({ from, to }) => from.verse > 1 || to.verse < Infinity);
  const lacksVerses = namesVerses && obstacleTo(passage, wanted) && !obstacleTo(passage, WEB);
  const bible = lacksChapter || lacksVerses ? WEB : wanted;
  const open = (chapter: number): Chapter => {
    const verses = versesIn(bible, book, chapter);
    const highlighted = verses.map(({ number }) => number).filter((verse) => covers(passage, { chapter, verse }));
    return { title: `${book} ${chapter}`, translation: bible.code, verses, highlighted };
  };
  return {
    ...open(first),
    following: rest.map(open),
    previous: chapterBefore(book, first),
    next: chapterAfter(book, rest.at(-1) ?? first),
  };
}
