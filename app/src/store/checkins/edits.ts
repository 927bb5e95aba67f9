import { SEEN_VERSIONS, type CheckIn } from '@mens-social/core/checkins/schemas';
import { toInstant } from '@mens-social/core/wire';
import { newId } from '@/platform/ids';
import { editTime } from '@/sync/clock';
import type { WaitingWrite } from '@/sync/outbox';
import { keepCopy } from './copies';
import {
  changesOf,
  checkInRecord,
  CONTENT_FIELDS,
  contentAfter,
  contentOf,
  isUnapplied,
  photoName,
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

const NOTHING: CheckInContent = { habits: [], note: null, photo: null, askPrayer: false };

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
  const before = shown ?? NOTHING;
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

/** Sends every check-in that waits for this photo with another, or with none. They keep their place among his edits. */
export function replaceWaitingPhoto({ name }: KeptPhoto, photo: KeptPhoto | null): Promise<void> {
  const held = [...checkInWrites.waiting().values()].filter(
    (write) => !isUnapplied(write) && write.payload.photo && photoName(write.payload.photo) === name,
  );
  return checkInWrites.add(
    held.map(({ payload }) => ({
      ...payload,
      photo,
      seen: payload.seen && alsoSeen(payload.seen, payload),
      updatedAt: toInstant(Date.parse(payload.updatedAt) + 1),
    })),
  );
}

/** The note and photo that a write brings. */
export function writingOf(queued: QueuedCheckIn): Partial<CheckInContent> | undefined {
  const { note, photo, askPrayer } = changesOf(queued);
  if (!note && !photo) return undefined;
  return { ...(note && { note }), ...(photo && { photo }), ...(askPrayer && { askPrayer }) };
}

/** He has seen what stood in a write's way, and wants it all the same: its note and photo, or else its changes. */
export function insistOn(queued: QueuedCheckIn, stored: CheckIn | null): Promise<void> {
  const { userId, groupId, groupName, date, habits, note, photo, askPrayer } = queued;
  const content = stored
    ? { ...contentOf(stored), ...(writingOf(queued) ?? changesOf(queued)) }
    : { habits, note, photo, askPrayer };
  return checkInWrites.add([writeFor({ userId, groupId, groupName, date, stored }, content)]);
}

/** A check-in whose answer was lost is on the server, so discarding a new one also takes it back there, and says so. */
export async function discardCheckIn(write: WaitingWrite<QueuedCheckIn>): Promise<boolean> {
  const { id, groupId, groupName, date, updatedAt, isEdit } = write.payload;
  const mayBePosted = !isEdit && !isUnapplied(write);
  const seen = seenBy({ seen: alsoSeen(write.payload.seen, write.payload) });
  if (mayBePosted) await withdrawals.add([{ id, groupId, date, updatedAt, seen }]);
  await checkInWrites.discard([checkInRecord(write.payload)]);
  if (mayBePosted) await keepCopy({ id, groupId, groupName, date, updatedAt, content: null });
  return mayBePosted;
}
