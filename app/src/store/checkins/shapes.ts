import { contentSchema, pickContent } from '@mens-social/core/checkins/content';
import type { CheckIn, Unapplied } from '@mens-social/core/checkins/schemas';
import type { Day } from '@mens-social/core/days';
import { photoSchema } from '@mens-social/core/media';
import { z } from 'zod';
import type { WaitingWrite } from '@/sync/outbox';

/** A photo in a file on this phone. */
export const keptPhotoSchema = z.object({
  kind: z.literal('kept'),
  name: z.string(),
  width: z.number(),
  height: z.number(),
});
export type KeptPhoto = z.infer<typeof keptPhotoSchema>;

/** A photo that the server already has. */
const postedPhotoSchema = photoSchema.extend({ kind: z.literal('posted'), photoKey: z.string() });

export const checkInPhotoSchema = z.discriminatedUnion('kind', [keptPhotoSchema, postedPhotoSchema]);
export type CheckInPhoto = z.infer<typeof checkInPhotoSchema>;

/** A check-in's content on the phone, where the photo may still be a local file. */
export const localContentSchema = contentSchema.extend({ photo: checkInPhotoSchema.nullable() });
export type CheckInContent = z.infer<typeof localContentSchema>;

export const queuedCheckInSchema = localContentSchema.extend({
  id: z.string(),
  userId: z.string(),
  groupId: z.string(),
  groupName: z.string(),
  date: z.string(),
  /** Whether the server had this check-in before he wrote this. */
  isEdit: z.boolean(),
  /** The fields that are sent. The others stay as the server has them. */
  changed: z.array(contentSchema.keyof()),
  /** The notes and photos (by `photoName`) that he has seen, which this write may replace. Null allows any. */
  seen: z.object({ notes: z.array(z.string()), photos: z.array(z.string()) }).nullable(),
  /** The server acknowledged it once, and has since been restored from a backup. */
  resent: z.boolean().optional(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type QueuedCheckIn = z.infer<typeof queuedCheckInSchema>;

export const checkInRecord = ({ groupId, date }: { groupId: string; date: Day }): string => `${groupId}/${date}`;

export const photoName = (photo: CheckInPhoto): string => (photo.kind === 'kept' ? photo.name : photo.photoKey);

export function postedPhoto({ photoKey, photo }: Pick<CheckIn, 'photoKey' | 'photo'>): CheckInPhoto | null {
  return photoKey && photo ? { kind: 'posted', photoKey, ...photo } : null;
}

export function contentOf(checkIn: CheckIn): CheckInContent {
  return { ...pickContent(checkIn), photo: postedPhoto(checkIn) };
}

export function changesOf(queued: QueuedCheckIn): Partial<CheckInContent> {
  return Object.fromEntries(queued.changed.map((field) => [field, queued[field]]));
}

export const UNAPPLIED: Record<Unapplied, string> = {
  outdated: 'You checked in from another phone after you wrote this.',
  unseen: 'You checked in from another phone too, and this would replace its note or photo.',
  deleted: 'You deleted that day’s check-in on another phone.',
  removed: 'An admin or the editor removed this check-in, so it stays deleted.',
};

/** Whether the server left this write unapplied because of a conflict, which he must now resolve. */
export const isUnapplied = ({ code = '' }: WaitingWrite<QueuedCheckIn>): boolean => code in UNAPPLIED;

/** What a check-in will hold once his waiting write has arrived. */
export function contentAfter(write: WaitingWrite<QueuedCheckIn>, stored: CheckIn | null): CheckInContent {
  if (!stored) return pickContent(write.payload);
  return { ...contentOf(stored), ...(!isUnapplied(write) && changesOf(write.payload)) };
}
