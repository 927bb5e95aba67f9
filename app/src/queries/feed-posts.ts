import { totalPoints, type CheckIn, type Person } from '@mens-social/core/checkins/schemas';
import { addDays } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import { hasCheckedIn, rankingWithCheckIn, type Standing } from '@mens-social/core/groups/ranking';
import { contentAfter, postedPhoto, type CheckInPhoto, type QueuedCheckIn } from '@/store/checkins/shapes';
import type { WaitingWrite, WaitingWrites } from '@/sync/outbox';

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
  const { id, groupId, userId, date, createdAt, updatedAt } = write.payload;
  const content = contentAfter(write, stored);
  const unseen = {
    id,
    createdAt,
    sharpenCount: 0,
    commentCount: 0,
    latestComment: null,
    prayer: null,
    sharpened: false,
    late: false,
  };
  const written = { groupId, userId, author, date, updatedAt, ...content, points: totalPoints(content.habits) };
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

/**
 * The standings once his check-in is stored. `group` tells what it replaces, so an edit counts only the difference, and
 * one whose answer was lost never counts twice.
 */
export function standingsWith(
  standings: Standing[],
  { userId, date, habits }: Pick<CheckIn, 'userId' | 'date' | 'habits'>,
  group: Group | undefined,
): Standing[] {
  const checkIn = { userId, date, points: totalPoints(habits) };
  const own = standings.find((standing) => standing.userId === userId);
  if (own && !hasCheckedIn(own, date)) return rankingWithCheckIn(standings, checkIn);
  if (!group || date > group.today.date || date < addDays(group.today.date, -1)) return standings;
  const replaced = date === group.today.date ? group.todayCheckIn : group.yesterdayCheckIn;
  return rankingWithCheckIn(standings, { ...checkIn, replacedPoints: replaced?.points });
}

export function standingsWithQueued(standings: Standing[], writes: readonly QueuedWrite[], group?: Group): Standing[] {
  return writes.reduce(
    (sum, { state, payload }) =>
      state === 'refused' || !payload.changed.includes('habits') ? sum : standingsWith(sum, payload, group),
    standings,
  );
}
