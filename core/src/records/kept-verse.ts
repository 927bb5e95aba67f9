import { z } from 'zod';
import { later, stamped, type RecordKind } from './kind';

export const MOST_KEPT_VERSES = 1000;
export const KEPT_VERSES_FULL = `You can keep ${MOST_KEPT_VERSES} verses. Remove one to keep another.`;

const keptWordsSchema = z.object({
  text: z.string(),
  translation: z.string(),
  /** The day whose verse he kept, or null for verses that he picked in the reader. Release 1.1.0 stored neither. */
  date: z.string().nullish(),
});
export type KeptWords = z.infer<typeof keptWordsSchema>;

/** The id is the reference. The value is the words as he kept them, and null once he has removed the verse. */
const keptVerseSchema = stamped(keptWordsSchema.nullable()).extend({ id: z.string() });
export type KeptVerse = z.infer<typeof keptVerseSchema>;

export const keptVerseKind: RecordKind<KeptVerse> = {
  name: 'keptVerses',
  schema: keptVerseSchema,
  merge: later,
  isLive: ({ value }) => value !== null,
  batchSize: 100,
};
