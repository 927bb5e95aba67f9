import { CONTENT_FIELDS, NO_CONTENT, pickContent } from '@mens-social/core/checkins/content';
import { SEEN_VERSIONS, type CheckIn } from '@mens-social/core/checkins/schemas';
import { toInstant } from '@mens-social/core/wire';
import { newId } from '@/platform/ids';
import { editTime } from '@/sync/clock';
import type { WaitingWrite } from '@/sync/outbox';
import { keepCopy } from './copies';
import {
  changesOf,
  checkInRecord,
  contentAfter,
  contentOf,
  isUnapplied,
  photoName,
  postedPhoto,
  type CheckInContent,
  type KeptPhoto,
  type QueuedCheckIn,
} from './shapes';
import { checkInWrites, seenBy, withdrawals } from './writes';

/** One man's day in one group, with what this phone knows of it. */
export interface CheckInSlot extends Pick<QueuedCheckIn, 'userId' | 'groupId' | 'groupName' | 'date'> {
  stored: CheckIn | null;
  write?: WaitingWrite<QueuedCheckIn>;
}

/** His check-in as he sees it. */
export type OwnCheckIn = CheckInContent & { id: string };

export function ownCheckIn({ stored, write }: Pick<CheckInSlot, 'stored' | 'write'>): OwnCheckIn | undefined {
  if (write && !isUnapplied(write)) return { id: write.payload.id, ...contentAfter(write, stored) };
  return stored ? { id: stored.id, ...contentOf(stored) } : undefined;
}

const including = (list: string[] = [], item: string | null): string[] =>
  (item && !list.includes(item) ? [...list, item] : list).slice(-SEEN_VERSIONS);

const alsoSeen = (seen: QueuedCheckIn['seen'] | undefined, { note, photo }: CheckInContent): QueuedCheckIn['seen'] => ({
  notes: including(seen?.notes, note),
  photos: including(seen?.photos, photo && photoName(photo)),
});

/** The write that turns what he sees into `content`. It also carries the changes of the waiting one that it replaces. */
export function writeFor({ stored, write, ...day }: CheckInSlot, content: CheckInContent): QueuedCheckIn {
  const shown = ownCheckIn({ stored, write });
  const before = shown ?? NO_CONTENT;
  const replaced = write && !isUnapplied(write) ? write.payload : undefined;
  const updatedAt = toInstant(
    editTime(Math.max(...[stored, replaced].map((it) => (it ? Date.parse(it.updatedAt) : 0)))),
  );
  const differs = (field: keyof CheckInContent): boolean =>
    JSON.stringify(content[field]) !== JSON.stringify(before[field]);
  return {
    ...content,
    ...day,
    id: shown?.id ?? newId(),
    isEdit: replaced?.isEdit ?? stored !== null,
    changed: CONTENT_FIELDS.filter((field) => replaced?.changed.includes(field) || differs(field)),
    seen: alsoSeen(replaced?.seen, before),
    createdAt: (stored ?? replaced)?.createdAt ?? updatedAt,
    updatedAt,
  };
}

/**
 * Replaces this photo in every waiting check-in. With no replacement, an edit of `stored` goes back to the photo that
 * is posted there, and any other has none. Edit times move by only 1 ms, to keep their order.
 */
export function replaceWaitingPhoto(
  { name }: KeptPhoto,
  photo: KeptPhoto | null,
  stored?: CheckIn | null,
): Promise<void> {
  const held = [...checkInWrites.waiting().values()].filter(
    (write) => !isUnapplied(write) && write.payload.photo && photoName(write.payload.photo) === name,
  );
  return checkInWrites.add(
    held.map(({ payload }) => ({
      ...payload,
      photo: photo ?? (payload.isEdit && payload.id === stored?.id ? postedPhoto(stored) : null),
      seen: payload.seen && alsoSeen(payload.seen, payload),
      updatedAt: toInstant(Date.parse(payload.updatedAt) + 1),
    })),
  );
}

/** The content other than habits that a write fills in. Undefined unless it has a note or a photo. */
export function writingOf(queued: QueuedCheckIn): Partial<CheckInContent> | undefined {
  const { habits: _habits, ...writing } = changesOf(queued);
  if (!writing.note && !writing.photo) return undefined;
  return Object.fromEntries(Object.entries(writing).filter(([, value]) => value));
}

/** Resolves a conflict in favour of this write: sends its note and photo, or with neither, all its changes. */
export function insistOn(queued: QueuedCheckIn, stored: CheckIn | null): Promise<void> {
  const { userId, groupId, groupName, date } = queued;
  const content = stored ? { ...contentOf(stored), ...(writingOf(queued) ?? changesOf(queued)) } : pickContent(queued);
  return checkInWrites.add([writeFor({ userId, groupId, groupName, date, stored }, content)]);
}

/** Discards a waiting write. A new check-in may have reached the server, so it is withdrawn too: then answers true. */
export async function discardCheckIn(write: WaitingWrite<QueuedCheckIn>): Promise<boolean> {
  const { id, groupId, groupName, date, updatedAt, isEdit } = write.payload;
  const mayBePosted = !isEdit && !isUnapplied(write);
  const seen = seenBy({ seen: alsoSeen(write.payload.seen, write.payload) });
  if (mayBePosted) await withdrawals.add([{ id, groupId, date, updatedAt, seen }]);
  await checkInWrites.discard([checkInRecord(write.payload)]);
  if (mayBePosted) await keepCopy({ id, groupId, groupName, date, updatedAt, content: null });
  return mayBePosted;
}
