import { totalPoints, type CheckIn, type Person } from '@mens-social/core/checkins';
import { hasCheckedIn, rankingWithCheckIn, type Standing } from '@mens-social/core/ranking';
import { postedPhoto, type CheckInPhoto, type QueuedCheckIn } from '../store/checkins';
import type { WaitingWrite, WaitingWrites } from '../sync/outbox';

type QueuedWrite = WaitingWrite<QueuedCheckIn>;

/** A check-in as a card shows it: what the server stores, with his own waiting write laid over it. */
export interface Post extends Omit<CheckIn, 'photo' | 'photoKey' | 'habitIds'> {
  photo: CheckInPhoto | null;
  /** The server's version, once it has one. */
  stored: CheckIn | null;
  write: QueuedWrite | null;
}

const posts = new WeakMap<CheckIn, Post>();

/** The same check-in always gives the same object, so a card that has not changed is not drawn again. */
export function storedPost(stored: CheckIn): Post {
  const post = posts.get(stored) ?? { ...stored, photo: postedPhoto(stored), stored, write: null };
  posts.set(stored, post);
  return post;
}

export function queuedPost(write: QueuedWrite, author: Person, stored: CheckIn | null): Post {
  const { id, groupId, userId, date, habits, note, photo, createdAt, updatedAt } = write.payload;
  const unseen = {
    id,
    createdAt,
    sharpenCount: 0,
    commentCount: 0,
    latestComment: null,
    sharpened: false,
    askPrayer: false,
    late: false,
  };
  const written = { groupId, userId, author, date, habits, note, photo, updatedAt, points: totalPoints(habits) };
  return { ...(stored ?? unseen), ...written, stored, write };
}

export function writesOf(waiting: WaitingWrites<QueuedCheckIn>, groupId: string): QueuedWrite[] {
  return [...waiting.values()]
    .filter((write) => write.payload.groupId === groupId)
    .sort((a, b) => a.payload.date.localeCompare(b.payload.date));
}

type Placed = Pick<CheckIn, 'date' | 'createdAt'>;

/** The feed's order: by day, then by time, newest first. */
export function newestFirst(a: Placed, b: Placed): number {
  const [first, second] = [a.date + a.createdAt, b.date + b.createdAt];
  return first === second ? 0 : first < second ? 1 : -1;
}

export function feedPosts(stored: readonly CheckIn[], writes: readonly QueuedWrite[], me: Person): Post[] {
  if (writes.length === 0) return stored.map(storedPost);
  const edited = writes.map(({ payload }) => stored.find((it) => it.userId === me.id && it.date === payload.date));
  return [
    ...writes.map((write, index) => queuedPost(write, me, edited[index] ?? null)),
    ...stored.filter((checkIn) => !edited.includes(checkIn)).map(storedPost),
  ].sort(newestFirst);
}

/** Adds a check-in only when the standings cannot hold it yet, so one whose answer was lost never counts twice. */
export function standingsWith(standings: Standing[], checkIn: Pick<CheckIn, 'userId' | 'date' | 'habits'>): Standing[] {
  const { userId, date, habits } = checkIn;
  const behind = standings.some((standing) => standing.userId === userId && !hasCheckedIn(standing, date));
  return behind ? rankingWithCheckIn(standings, { userId, date, points: totalPoints(habits) }) : standings;
}

export function standingsWithQueued(standings: Standing[], writes: readonly QueuedWrite[]): Standing[] {
  return writes.reduce(
    (sum, { state, payload }) => (state === 'refused' ? sum : standingsWith(sum, payload)),
    standings,
  );
}
