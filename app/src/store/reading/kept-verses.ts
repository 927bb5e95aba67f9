import type { Day } from '@mens-social/core/days';
import {
  KEPT_VERSES_FULL,
  keptVerseKind,
  MOST_KEPT_VERSES,
  type KeptVerse,
  type KeptWords,
} from '@mens-social/core/records/kept-verse';
import { inTranslation, type ParallelExcerpt } from '@mens-social/core/scripture/schemas';
import { create } from 'zustand';
import { ExplainedError } from '@/api/errors';
import { editTime } from '@/sync/clock';
import { createRecords, type Records } from '@/sync/records';

export type Kept = KeptWords & { reference: string };

/** The verses that he keeps, newest first, in the words in which he kept them. Screens show `wordingOfKept`. */
export const useKeptVerses = create<Kept[]>(() => []);

export const keptVersesPart: Records<KeptVerse> = createRecords(keptVerseKind, {
  hidesRefused: true,
  onChange() {
    const newestFirst = keptVersesPart.all().sort((a, b) => b.at - a.at);
    useKeptVerses.setState(
      newestFirst.flatMap(({ id, value }) => (value ? { reference: id, ...value } : [])),
      true,
    );
  },
});

export const useKeptVerse = (reference: string): Kept | undefined =>
  useKeptVerses((verses) => verses.find((verse) => verse.reference === reference));

/** The day whose verse he kept. Release 1.1.0 did not store it: words that are not the look-up's are from a day he read. */
export function dayOfKept(
  { reference, text, translation, date }: Kept,
  lookedUp: ParallelExcerpt | undefined,
  reads: Readonly<Record<Day, string>>,
): Day | undefined {
  if (date !== undefined || lookedUp?.texts[translation] === text) return date ?? undefined;
  return Object.keys(reads)
    .filter((day) => reads[day] === reference)
    .sort()
    .at(-1);
}

/**
 * A kept verse as it now reads: the day's verse that he kept, which has the editor's wording and corrections, or else
 * the look-up. The stored words stand in while neither is held, and for a translation that the server does not have.
 */
export function wordingOfKept(
  kept: Kept,
  { daysVerse, lookedUp }: { daysVerse?: ParallelExcerpt; lookedUp?: ParallelExcerpt },
  translation: string,
): ParallelExcerpt {
  const texts = lookedUp?.texts[kept.translation] && !kept.date ? lookedUp.texts : {};
  const verse = daysVerse ?? { ...kept, texts };
  return inTranslation(verse, translation, verse.texts);
}

export async function setKept({ reference: id, text, translation, date = null }: Kept, kept: boolean): Promise<void> {
  if (kept && useKeptVerses.getState().length >= MOST_KEPT_VERSES) throw new ExplainedError(KEPT_VERSES_FULL);
  await keptVersesPart.save([
    { value: kept ? { text, translation, date } : null, at: editTime(keptVersesPart.get(id)?.at), id },
  ]);
}
