import { z } from 'zod';
import { later, stamped, type RecordKind } from './kind';

/** A man has one place, under this id. */
export const READING_PLACE_ID = 'bible';

/** Where he stopped in the reader. The value is one verse: "Mark 5:21". */
const readingPlaceSchema = stamped(z.string()).extend({ id: z.string() });
export type ReadingPlace = z.infer<typeof readingPlaceSchema>;

export const readingPlaceKind: RecordKind<ReadingPlace> = {
  name: 'readingPlaces',
  schema: readingPlaceSchema,
  merge: later,
  batchSize: 1,
};
