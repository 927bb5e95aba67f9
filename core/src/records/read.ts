import { z } from 'zod';
import { editTimeSchema, type RecordKind } from './kind';

/** A day on which he read. The id is the day, and `reference` the passage that he was shown. */
const readSchema = z.object({ id: z.string(), reference: z.string(), readAt: editTimeSchema });
export type Read = z.infer<typeof readSchema>;

/** The first read of a day stands. */
export const readKind: RecordKind<Read> = {
  name: 'reads',
  schema: readSchema,
  batchSize: 100,
  merge: (known, incoming) =>
    (incoming.readAt === known.readAt ? incoming.reference < known.reference : incoming.readAt < known.readAt)
      ? incoming
      : known,
};
