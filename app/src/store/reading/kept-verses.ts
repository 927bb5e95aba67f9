import {
  KEPT_VERSES_FULL,
  keptVerseKind,
  MOST_KEPT_VERSES,
  type KeptVerse,
} from '@mens-social/core/records/kept-verse';
import type { Excerpt } from '@mens-social/core/scripture/schemas';
import { create } from 'zustand';
import { ExplainedError } from '@/api/errors';
import { editTime } from '@/sync/clock';
import { createRecords, type Records } from '@/sync/records';

/** The verses that he keeps, sent or not, newest first and in the words in which he kept them. */
export const useKeptVerses = create<Excerpt[]>(() => []);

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

export const useKeptVerse = (reference: string): Excerpt | undefined =>
  useKeptVerses((verses) => verses.find((verse) => verse.reference === reference));

export async function setKept({ reference: id, text, translation }: Excerpt, kept: boolean): Promise<void> {
  if (kept && useKeptVerses.getState().length >= MOST_KEPT_VERSES) throw new ExplainedError(KEPT_VERSES_FULL);
  await keptVersesPart.save([
    { value: kept ? { text, translation } : null, at: editTime(keptVersesPart.get(id)?.at), id },
  ]);
}
