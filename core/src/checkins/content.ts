import { z } from 'zod';
import { LIMITS } from '../limits';
import { photoKeySchema, photoSchema } from '../media';
import { textSchema } from '../wire';

// What a man puts in a check-in. The API's schemas and the phone's waiting writes take their fields from this file.

/** A habit's name and points as they were when it was first stored on this check-in. */
export const doneHabitSchema = z.object({ id: z.string(), name: z.string(), points: z.int() });

export const contentSchema = z.object({
  habits: z.array(doneHabitSchema),
  note: z.string().nullable(),
  photo: photoSchema.nullable(),
  /** He asks for prayer. On such a card a sharpen is called "Praying". */
  askPrayer: z.boolean(),
});
type Content = z.infer<typeof contentSchema>;

export const CONTENT_FIELDS = contentSchema.keyof().options;

export const NO_CONTENT = { habits: [], note: null, photo: null, askPrayer: false } satisfies Content;

/** The content fields of a larger object, such as a card or a waiting write. */
export function pickContent<Holder extends Record<keyof Content, unknown>>(
  holder: Holder,
): Pick<Holder, keyof Content> {
  return Object.fromEntries(CONTENT_FIELDS.map((field) => [field, holder[field]])) as Pick<Holder, keyof Content>;
}

export const checkInNoteSchema = textSchema('The note', LIMITS.checkInNote, 0);

/** How a request gives the content other than habits. The photo is named by its key. */
export const writingInputSchema = z.object({
  photoKey: photoKeySchema.nullish(),
  note: checkInNoteSchema.nullish(),
  askPrayer: z.boolean('Say whether it asks for prayer: true or false.').optional(),
} satisfies Record<Exclude<keyof Content, 'habits' | 'photo'> | 'photoKey', z.ZodType>);

export const WRITING_INPUT_FIELDS = writingInputSchema.keyof().options;
