import { z } from 'zod';
import { personSchema, type CheckIn, type Person } from '../checkins/schemas';
import type { Day } from '../days';
import { hasCheckedIn, rankMembers, type Standing } from './ranking';

export const FACES = 4;

/** Who is in on `date`, the reader's day when it was fetched. */
export const presenceSchema = z.object({
  date: z.string(),
  count: z.int(),
  /** Up to four of them. */
  people: z.array(personSchema),
  /** That day's requests for prayer, newest first. The group's `prayers` has the whole list. */
  prayers: z.array(z.object({ checkInId: z.string(), author: personSchema })),
});
export type Presence = z.infer<typeof presenceSchema>;

export type Score = Omit<Standing, 'rank'>;

/** What one check-in did to its author's score. No block hides it, for none changes a ranking. */
export interface ScoreMove {
  before: Score;
  after: Score;
  date: Day;
  /** That day's points now; null once the check-in is deleted. */
  points: number | null;
}

const personOf = ({ userId, displayName, photoKey }: Score): Person => ({ id: userId, displayName, photoKey });

/** The requests on a prayer list that were made on `date` or later. */
export const askedOn = (date: Day, prayers: readonly CheckIn[]): Presence['prayers'] =>
  prayers.flatMap((request) => (request.date < date ? [] : { checkInId: request.id, author: request.author }));

export function presenceOn(date: Day, scores: readonly Score[], prayers: readonly CheckIn[]): Presence {
  const present = scores.filter((score) => hasCheckedIn(score, date));
  return {
    date,
    count: present.length,
    people: present.slice(0, FACES).map(personOf),
    prayers: askedOn(date, prayers),
  };
}

/** Counts the move, so it must be applied exactly once. */
export function presenceAfter(presence: Presence, { before, after }: ScoreMove): Presence {
  const arrivals = Number(hasCheckedIn(after, presence.date)) - Number(hasCheckedIn(before, presence.date));
  if (arrivals === 0) return presence;
  const others = presence.people.filter(({ id }) => id !== after.userId);
  const people = arrivals > 0 ? [...others, personOf(after)].slice(0, FACES) : others;
  return { ...presence, count: presence.count + arrivals, people };
}

/** His rank once another man has moved. It too must be applied exactly once. */
export function rankAfter(own: Standing, { before, after }: ScoreMove): number {
  const isAhead = (other: Score): boolean => rankMembers([own, other])[0]?.userId === other.userId;
  return own.rank + Number(isAhead(after)) - Number(isAhead(before));
}

export function rankingWithScore(standings: readonly Standing[], score: Score): Standing[] {
  return rankMembers(standings.map((standing) => (standing.userId === score.userId ? score : standing)));
}
