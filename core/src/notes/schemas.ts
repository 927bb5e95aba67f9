import { z } from 'zod';
import { LIMITS } from '../limits';
import { referenceSchema } from '../reading/schemas';
import { answerSchema } from '../records/note';
import { daySchema, idSchema, instantSchema, textSchema } from '../wire';
import { typedReferenceSchema } from './references';

export const NOTEBOOK_FULL = 'Your notebook is full. Delete an entry to make room.';

const noteTextSchema = textSchema('Your entry', LIMITS.noteText);
const tagNameSchema = textSchema('The tag', LIMITS.tag);

/** An optional tag as typed: a blank one means none. */
const typedTagSchema = textSchema('The tag', LIMITS.tag, 0).transform((tag) => tag || null);

/** What the editor checks before it saves. `reference` is what stands in the verse field, which may be blank. */
export const noteFormSchema = z.object({
  text: noteTextSchema,
  tag: typedTagSchema,
  reference: z.preprocess((typed?: string) => typed?.trim() || undefined, typedReferenceSchema.optional()).optional(),
});

/** Renaming a tag across the notebook. */
export const tagFormSchema = z.object({ tag: tagNameSchema });

/** Marking an entry answered: a blank sentence means none. */
export const answerInputSchema = z.object({
  date: daySchema,
  text: textSchema('Your answer', LIMITS.noteText, 0)
    .nullish()
    .transform((text) => text || null),
});

/** What the form checks: an answer comes between the day of writing and today. */
export const answerFormSchema = (written: string, today: string): z.ZodType =>
  answerInputSchema.extend({
    date: daySchema
      .refine((date) => date >= written, 'That is before you wrote the entry.')
      .refine((date) => date <= today, 'That day has not come yet.'),
  });

/** The rules for whatever a note is given that it did not already hold. */
export const noteContentSchema = z.object({
  id: idSchema,
  texts: z.array(noteTextSchema),
  answers: z.array(answerInputSchema),
  tags: z.array(tagNameSchema),
  verses: z.array(z.object({ date: daySchema.nullable(), reference: referenceSchema.nullable() })),
});

export const noteEditSchema = z.object({
  text: noteTextSchema.optional(),
  tag: typedTagSchema.nullish(),
  pinned: z.boolean('Pinned must be true or false.').optional(),
  verseDate: daySchema.nullish(),
  verseReference: referenceSchema.nullish(),
  answer: answerInputSchema.nullish(),
  resurface: z.boolean('Resurface must be true or false.').optional(),
  updatedAt: instantSchema.optional(),
});
export type NoteEditInput = z.infer<typeof noteEditSchema>;

export const newNoteSchema = noteEditSchema.extend({
  id: idSchema.optional(),
  text: noteTextSchema,
  createdAt: instantSchema.optional(),
});
export type NewNoteInput = z.infer<typeof newNoteSchema>;

export const noteDeletionSchema = noteEditSchema.pick({ updatedAt: true });

/** A note as the one-at-a-time calls show it. A deleted one has no text. */
export const noteSchema = z.object({
  id: z.string(),
  userId: z.string(),
  text: z.string(),
  tag: z.string().nullable(),
  pinned: z.boolean(),
  verseDate: z.string().nullable(),
  verseReference: z.string().nullable(),
  answer: answerSchema.nullable(),
  resurface: z.boolean(),
  deleted: z.boolean(),
  /** The day on which he wrote it. */
  day: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Note = z.infer<typeof noteSchema>;
