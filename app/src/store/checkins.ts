import type { CheckIn, DoneHabit, SavedCheckIn } from '@mens-social/core/checkins';
import type { Day } from '@mens-social/core/days';
import { UNKNOWN_PHOTO, type Photo } from '@mens-social/core/media';
import { toInstant } from '@mens-social/core/wire';
import { z } from 'zod';
import { create } from 'zustand';
import { postCheckIn } from '../api/checkins';
import { ApiError } from '../api/errors';
import { uploadPhoto } from '../api/media';
import { keptPhotoUri } from '../platform/photo-files';
import { createSignal } from '../utils/signal';
import { editTime } from '../sync/clock';
import { createWrites, type WaitingWrites } from '../sync/outbox';
import { createAccountStore } from '../sync/account-store';
import { joinParts } from '../sync/session';

/** A photo in a file on this phone. */
export interface KeptPhoto {
  kind: 'kept';
  name: string;
  width: number;
  height: number;
}

/** A photo that the server already has. */
export interface PostedPhoto extends Photo {
  kind: 'posted';
  photoKey: string;
}

export type CheckInPhoto = KeptPhoto | PostedPhoto;

export interface QueuedCheckIn {
  id: string;
  userId: string;
  groupId: string;
  groupName: string;
  date: Day;
  habits: DoneHabit[];
  note: string | null;
  photo: CheckInPhoto | null;
  /** Only an edit removes a photo or note, so a phone that has not seen the day's check-in cannot erase them. */
  isEdit: boolean;
  createdAt: string;
  updatedAt: string;
}

export const PHOTO_TOO_LARGE = 'That photo is too large. Choose a smaller one, or post without it.';

export const checkInRecord = ({ groupId, date }: { groupId: string; date: Day }): string => `${groupId}/${date}`;

/** The server acknowledged a queued check-in with what it now stores. */
export const checkInStored = createSignal<[SavedCheckIn]>();

/** How far each upload under way has come, from 0 to 1, by record. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

/** Check-ins that were posted without their photo because its file had gone, until he has read that. */
export const useLostPhotos = createAccountStore('lost-photos', z.object({ records: z.array(z.string()) }), {
  records: [],
});

/** The keys of uploaded photos by file name, so that a retry of the check-in does not send its photo again. */
const uploaded = new Map<string, string>();

/** Undefined when there is no file left to upload. */
async function keyFor(queued: QueuedCheckIn, photo: CheckInPhoto): Promise<string | undefined> {
  const known = photo.kind === 'posted' ? photo.photoKey : uploaded.get(photo.name);
  if (known || photo.kind === 'posted') return known;
  const uri = await keptPhotoUri(queued.userId, photo.name);
  if (!uri) return undefined;
  const report = (share?: number): void => useUploadProgress.setState({ [checkInRecord(queued)]: share });
  try {
    const photoKey = await uploadPhoto(uri, report);
    uploaded.set(photo.name, photoKey);
    return photoKey;
  } catch (error) {
    throw error instanceof ApiError && error.status === 413 ? new ApiError(error.code, PHOTO_TOO_LARGE, 413) : error;
  } finally {
    report(undefined);
  }
}

async function post(queued: QueuedCheckIn, photoKey: string | undefined): Promise<void> {
  const { id, groupId, date, habits, note, photo, isEdit, updatedAt } = queued;
  const absent = isEdit ? null : undefined;
  const saved = await postCheckIn(groupId, {
    id,
    date,
    habitIds: habits.map((habit) => habit.id),
    note: note ?? absent,
    photoKey: photo ? photoKey : absent,
    updatedAt,
  });
  if (photo && !photoKey) await markPhotoLost(checkInRecord(queued), true);
  checkInStored.emit(saved);
}

async function send(queued: QueuedCheckIn): Promise<void> {
  const { photo } = queued;
  if (!photo) return post(queued, undefined);
  try {
    await post(queued, await keyFor(queued, photo));
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== UNKNOWN_PHOTO) throw error;
    if (photo.kind === 'posted') return post(queued, undefined);
    // The server sweeps uploads that nothing has claimed, so after a long wait the file goes up again.
    uploaded.delete(photo.name);
    await post(queued, await keyFor(queued, photo));
  }
}

export const checkInWrites = createWrites<QueuedCheckIn>({
  kind: 'checkin',
  schema: z.custom<QueuedCheckIn>(),
  record: checkInRecord,
  async send(payloads) {
    for (const queued of payloads) await send(queued);
  },
});

export async function markPhotoLost(record: string, lost: boolean): Promise<void> {
  const others = useLostPhotos.getState().records.filter((other) => other !== record);
  await Promise.allSettled([useLostPhotos.save({ records: lost ? [...others, record] : others })]);
}

/** Sends a queued check-in again with another photo, or with none. */
export function requeueWithPhoto(queued: QueuedCheckIn, photo: KeptPhoto | null): Promise<void> {
  const updatedAt = toInstant(editTime(Date.parse(queued.updatedAt)));
  return checkInWrites.add([{ ...queued, photo, isEdit: true, updatedAt }]);
}

/** Whether a check-in for that group and day is on its way. One that the server refused is not. */
export function hasQueuedCheckIn(waiting: WaitingWrites<QueuedCheckIn>, groupId: string, date: Day): boolean {
  const write = waiting.get(checkInRecord({ groupId, date }));
  return write !== undefined && write.state !== 'refused';
}

export function postedPhoto({ photoKey, photo }: Pick<CheckIn, 'photoKey' | 'photo'>): PostedPhoto | null {
  return photoKey && photo ? { kind: 'posted', photoKey, ...photo } : null;
}

export const checkInsPart = joinParts(checkInWrites, useLostPhotos, { close: () => uploaded.clear() });
