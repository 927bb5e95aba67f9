import { z } from 'zod';
import { later, stamped, type RecordKind } from './kind';

export const MOST_KEPT_VERSES = 1000;
export const KEPT_VERSES_FULL = `You can keep ${MOST_KEPT_VERSES} verses. Remove one to keep another.`;

/** The id is the reference. The value is the words as he kept them, and null once he has let the verse go. */
const keptVerseSchema = stamped(z.object({ text: z.string(), translation: z.string() }).nullable()).extend({
  id: z.string(),
});
export type KeptVerse = z.infer<typeof keptVerseSchema>;

export const keptVerseKind: RecordKind<KeptVerse> = {
  name: 'keptVerses',
  schema: keptVerseSchema,
  merge: later,
  isLive: ({ value }) => value !== null,
  batchSize: 100,
};
