import { z } from 'zod';
import { LIMITS } from './limits';
import { referenceSchema } from './reading';
import { daySchema, idSchema, instantSchema, pullPositionSchema, refusalSchema, textSchema } from './wire';

/** The most notes that one batch write carries. */
export const NOTE_BATCH_SIZE = 100;

export const NOTEBOOK_FULL = 'Your notebook is full. Delete an entry to make room.';

const noteTextSchema = textSchema('Your entry', LIMITS.noteText);
const tagNameSchema = textSchema('The tag', LIMITS.tag);

/** An optional tag as typed: a blank one means none. */
const typedTagSchema = textSchema('The tag', LIMITS.tag, 0).transform((tag) => tag || null);

/** What the editor checks before it saves. */
export const noteFormSchema = z.object({ text: noteTextSchema, tag: typedTagSchema });

/** Renaming a tag across the notebook. */
export const tagFormSchema = z.object({ tag: tagNameSchema });

/** The day whose verse a note is about, and the reference that its author was shown. */
const verseLinkSchema = z.object({ date: daySchema, reference: referenceSchema.nullable() });
export type VerseLink = z.infer<typeof verseLinkSchema>;

const editTimeSchema = z.int().min(0).max(8.64e15).describe('Milliseconds since 1970');

function stamped<Value extends z.ZodType>(value: Value): z.ZodObject<{ value: Value; at: typeof editTimeSchema }> {
  return z.object({ value, at: editTimeSchema });
}

/**
 * A note as phones and server exchange it: every field with the time of its last edit.
 * A deleted note is one whose text was set to null.
 */
export const noteRecordSchema = z.object({
  id: idSchema,
  createdAt: editTimeSchema,
  text: stamped(noteTextSchema.nullable()),
  tag: stamped(tagNameSchema.nullable()),
  pinned: stamped(z.boolean()),
  verse: stamped(verseLinkSchema.nullable()),
});
export type NoteRecord = z.infer<typeof noteRecordSchema>;

export const noteBatchSchema = z.object({
  notes: z.array(noteRecordSchema).max(NOTE_BATCH_SIZE, `Send at most ${NOTE_BATCH_SIZE} entries at a time.`),
});

/** Each note of a batch comes back merged, or is refused on its own. */
export const noteBatchAnswerSchema = z.object({
  notes: z.array(noteRecordSchema),
  refusals: z.array(refusalSchema.extend({ id: z.string() })),
});
export type NoteBatchAnswer = z.infer<typeof noteBatchAnswerSchema>;

export const notesPullSchema = pullPositionSchema.extend({ notes: z.array(noteRecordSchema) });
export type NotesPull = z.infer<typeof notesPullSchema>;

export const noteEditSchema = z.object({
  text: noteTextSchema.optional(),
  tag: typedTagSchema.nullish(),
  pinned: z.boolean('Pinned must be true or false.').optional(),
  verseDate: daySchema.nullish(),
  verseReference: referenceSchema.nullish(),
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
  deleted: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Note = z.infer<typeof noteSchema>;
