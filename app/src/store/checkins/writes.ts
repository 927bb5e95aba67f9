import { CONTENT_FIELDS } from '@mens-social/core/checkins/content';
import {
  SEEN_VERSIONS,
  withdrawalSchema,
  type CheckInInput,
  type SavedCheckIn,
} from '@mens-social/core/checkins/schemas';
import type { Day } from '@mens-social/core/days';
import type { TickedDay } from '@mens-social/core/groups/scoring';
import { UNKNOWN_PHOTO } from '@mens-social/core/media';
import { z } from 'zod';
import { postCheckIn, withdrawCheckIn } from '@/api/checkins';
import { ApiError, ExplainedError, tolerate } from '@/api/errors';
import { createAccountStore } from '@/sync/account-store';
import { createWrites, type WaitingWrites } from '@/sync/outbox';
import { syncNow, useConnection } from '@/sync/pull';
import { joinParts } from '@/sync/account-parts';
import { createSignal } from '@/utils/signal';
import { keepCopy, sentCopies } from './copies';
import { changesOf, checkInRecord, contentOf, queuedCheckInSchema, UNAPPLIED, type QueuedCheckIn } from './shapes';
import { fileWithKey, keysOfFile, photoUploads, uploadKeptPhoto } from './photo-uploads';

export { checkInRecord, postedPhoto, type CheckInPhoto, type QueuedCheckIn } from './shapes';
export { useUploadProgress } from './photo-uploads';

/** The server answered a queued check-in with what it now stores. */
export const checkInStored = createSignal<[SavedCheckIn]>();

/** Check-ins that were posted without their photo because its file had gone, until he has read that. */
export const useLostPhotos = createAccountStore('lost-photos', z.object({ records: z.array(z.string()) }), {
  records: [],
});

export async function markPhotoLost(record: string, lost: boolean): Promise<void> {
  const others = useLostPhotos.getState().records.filter((other) => other !== record);
  await tolerate('noting a lost photo', useLostPhotos.save({ records: lost ? [...others, record] : others }));
}

/** Check-ins that he took back while they may, or may not, have been on the server. */
export const withdrawals = createWrites({
  kind: 'withdrawal',
  schema: withdrawalSchema.extend({ groupId: z.string() }),
  record: ({ id }) => id,
  async send(payloads) {
    for (const withdrawal of payloads) await withdrawCheckIn(withdrawal);
  },
});

/** What he has seen on a check-in, as the server knows it. */
export function seenBy({ seen }: Pick<QueuedCheckIn, 'seen'>): CheckInInput['seen'] {
  // A file's name has a dot, and a key never does.
  const keysOf = (name: string): string[] => (name.includes('.') ? keysOfFile(name) : [name]);
  return seen ? { notes: seen.notes, photoKeys: seen.photos.flatMap(keysOf).slice(-SEEN_VERSIONS) } : undefined;
}

function toInput(queued: QueuedCheckIn, photoKey: string | null | undefined): CheckInInput {
  const { id, date, updatedAt } = queued;
  const { habits, note, photo: _sentByKey, ...others } = changesOf(queued);
  return {
    ...others,
    id,
    date,
    updatedAt,
    habitIds: habits?.map((habit) => habit.id),
    // The server takes an empty list of habits only beside a note.
    note: habits?.length === 0 ? queued.note : note,
    photoKey,
    seen: seenBy(queued),
  };
}

/** The server forgets a photo that nothing claimed, and a restore loses others, so the file may go up again. */
async function postWithPhoto(queued: QueuedCheckIn, unwanted: AbortSignal): Promise<SavedCheckIn> {
  const post = (photoKey?: string | null): Promise<SavedCheckIn> =>
    postCheckIn(queued.groupId, toInput(queued, photoKey), unwanted);
  const { photo } = changesOf(queued);
  if (!photo) return post(photo);

  const name = photo.kind === 'kept' ? photo.name : fileWithKey(photo.photoKey);
  const unknown: string[] = [];
  const untriedKey = (): string | undefined =>
    [photo.kind === 'posted' ? photo.photoKey : undefined, name && keysOfFile(name).at(-1)].find(
      (photoKey) => photoKey && !unknown.includes(photoKey),
    );
  for (let photoKey = untriedKey(); photoKey; photoKey = untriedKey()) {
    try {
      return await post(photoKey);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== UNKNOWN_PHOTO) throw error;
      unknown.push(photoKey);
    }
  }

  const record = checkInRecord(queued);
  const photoKey = name && (await uploadKeptPhoto({ userId: queued.userId, name, record }, unwanted));
  const saved = await post(photoKey);
  if (!photoKey && !saved.unapplied) await markPhotoLost(record, true);
  return saved;
}

/** Pulls before a partial edit is sent. If the server was restored, the pull replaces the edit with a whole write. */
async function learnOfRestore(): Promise<void> {
  await syncNow();
  const { online, trouble } = useConnection.getState();
  if (!online) throw new ExplainedError(trouble);
}

async function send(queued: QueuedCheckIn, unwanted: AbortSignal): Promise<void> {
  if (queued.isEdit && queued.changed.length < CONTENT_FIELDS.length) await learnOfRestore();
  // Send that day's waiting withdrawal first, or the server would treat this write as an edit of the withdrawn one.
  for (const { payload } of withdrawals.waiting().values())
    if (checkInRecord(payload) === checkInRecord(queued)) await withdrawCheckIn(payload);

  const saved = await postWithPhoto(queued, unwanted);
  const { id, groupId, date, updatedAt, unapplied } = saved;
  if (unwanted.aborted) return;
  if (!unapplied)
    await keepCopy({ id, groupId, groupName: queued.groupName, date, updatedAt, content: contentOf(saved) });
  checkInStored.emit(saved);
  // A conflict on a write resent after a restore is reported only if his photo would be lost by it.
  const matters = !queued.resent || (unapplied === 'outdated' && queued.photo && !saved.photo);
  if (unapplied && matters) throw new ApiError(unapplied, UNAPPLIED[unapplied], 409);
}

export const checkInWrites = createWrites<QueuedCheckIn>({
  kind: 'checkin',
  schema: queuedCheckInSchema,
  record: checkInRecord,
  async send(payloads, unwanted) {
    for (const queued of payloads) await send(queued, unwanted);
  },
});

/** Whether a check-in for that group and day is on its way. One that the server refused is not. */
export function hasQueuedCheckIn(waiting: WaitingWrites<QueuedCheckIn>, groupId: string, date: Day): boolean {
  const write = waiting.get(checkInRecord({ groupId, date }));
  return write !== undefined && write.state !== 'refused';
}

/** The habits on his check-ins that are on their way to a group. One that he is taking back has none. */
export function waitingDays(groupId: string): TickedDay[] {
  const withdrawn = [...withdrawals.waiting().values()].map(({ payload }) => ({ ...payload, habits: [] }));
  const queued = [...checkInWrites.waiting().values()].flatMap(({ state, payload }) =>
    state === 'refused' ? [] : payload,
  );
  return [...withdrawn, ...queued].filter((day) => day.groupId === groupId);
}

export const checkInsPart = joinParts(checkInWrites, withdrawals, useLostPhotos, photoUploads, sentCopies);
