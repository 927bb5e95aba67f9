import { lastVerse, soonestLastVerse } from './books';
import { covers, parseReading, type Passage, type Place } from './passage';
import type { ChapterVerse } from './schemas';

/** Whether a passage holds this verse, or any of the verses that a translation joins to it. */
export function holdsVerse(passage: Passage, chapter: number, { number, through = number }: ChapterVerse): boolean {
  for (let verse = number; verse <= through; verse += 1) if (covers(passage, { chapter, verse })) return true;
  return false;
}

/** The verses of a day's portion in one chapter. If it reaches the chapter's end in any translation, it does in all. */
export function portionOf(passage: Passage, chapter: number, verses: readonly ChapterVerse[]): ChapterVerse[] {
  const end = soonestLastVerse(passage.book, chapter);
  const reachesEnd = covers(passage, { chapter, verse: end });
  return verses.filter((verse) => holdsVerse(passage, chapter, verse) || (reachesEnd && verse.number > end));
}

interface Stretch {
  book: string;
  from: Place;
  to: Place;
}

const endsChapter = ({ book, to }: Stretch): boolean => to.verse >= soonestLastVerse(book, to.chapter);

const runsInto = (one: Stretch, { book, from }: Stretch): boolean =>
  book === one.book && endsChapter(one) && from.chapter === one.to.chapter + 1 && from.verse === 1;

function nameOf(stretch: Stretch): string {
  const { book, from, to } = stretch;
  if (from.verse === 1 && endsChapter(stretch))
    return `${book} ${from.chapter}${to.chapter > from.chapter ? `-${to.chapter}` : ''}`;
  const last = Math.min(to.verse, lastVerse(book, to.chapter));
  const end = to.chapter > from.chapter ? `-${to.chapter}:${last}` : last > from.verse ? `-${last}` : '';
  return `${book} ${from.chapter}:${from.verse}${end}`;
}

/** A day's passages in few words: "Mark 5:35-43" and "Mark 6:1-3" are "Mark 5:35-6:3". */
export function portionTitle(passages: readonly string[]): string {
  const stretches: Stretch[] = [];
  for (const { book, ranges } of passages.flatMap(parseReading))
    for (const range of ranges) {
      const [last, next] = [stretches.at(-1), { book, ...range }];
      if (last && runsInto(last, next)) last.to = next.to;
      else stretches.push(next);
    }
  return stretches.map(nameOf).join('; ');
}
