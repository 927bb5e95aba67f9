import { z } from 'zod';
import { tolerate } from '@/api/errors';
import { newId } from '@/platform/ids';
import { createDrafts, type Draft } from '@/sync/drafts';
import { joinParts } from '@/sync/account-parts';
import { checkInPhotoSchema } from './shapes';

/** What the check-in sheet holds. */
const sheetFieldsSchema = z.object({
  /** The ids of the habits that he ticked, by group. */
  ticks: z.record(z.string(), z.array(z.string())),
  note: z.string(),
  photo: checkInPhotoSchema.nullable(),
  askPrayer: z.boolean(),
  /** In the sheet for several groups, those that get his note, photo and request. Null until he has begun one. */
  audience: z.array(z.string()).nullable(),
});
export type SheetFields = z.infer<typeof sheetFieldsSchema>;

/** The one sheet that a draft belongs to. */
const sheetOriginSchema = z.object({
  date: z.string(),
  /** Absent in the sheet for several groups. */
  groupId: z.string().optional(),
  /** For an edit: the check-in, with the note and photo that it had when he began. */
  edits: z.object({ id: z.string(), note: z.string().nullable(), photo: z.string().nullable() }).optional(),
});
export type SheetOrigin = z.infer<typeof sheetOriginSchema>;

export type CheckInDraft = Draft<SheetFields, SheetOrigin>;

export const checkInDrafts = createDrafts<SheetFields, SheetOrigin>('checkin', {
  changes: sheetFieldsSchema.partial(),
  origin: sheetOriginSchema,
});

/** By check-in. The id stays the same while the text does, so sending again after a lost answer adds no second one. */
export const commentDrafts = createDrafts<{ id: string; text: string }, null>('comment', {
  changes: z.object({ id: z.string(), text: z.string() }).partial(),
  origin: z.null(),
});

/** With storage full the draft still lives in memory. */
export function typeComment(checkInId: string, text: string): Promise<void> {
  const from = { origin: null, fields: { id: '', text: '' } };
  return tolerate('keeping a comment', commentDrafts.change(checkInId, { id: text && newId(), text }, from));
}

export const feedDraftsPart = joinParts(checkInDrafts, commentDrafts);
