import { z } from 'zod';
import type { Day } from '../days';

export const standingSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  photoKey: z.string().nullable(),
  rank: z.int(),
  points: z.int(),
  /** Days with a check-in. */
  days: z.int(),
  joinedAt: z.string(),
  lastCheckInDate: z.string().nullable(),
  /** He has gone from the group, but so late that he keeps his place. */
  left: z.literal(true).optional(),
});
export type Standing = z.infer<typeof standingSchema>;

/** `provisional` from the challenge's end until no member can still send a queued check-in; then `final`. */
export const rankingStateSchema = z.enum(['live', 'provisional', 'final']);

/** Answer of `GET /groups/:id/ranking`: every member, in one page. */
export const rankingSchema = z.object({
  items: z.array(standingSchema),
  nextCursor: z.null(),
  state: rankingStateSchema,
});
export type Ranking = z.infer<typeof rankingSchema>;

type Unranked = Omit<Standing, 'rank'>;

/** Most points first, then most days, then whoever joined first. No two members share a rank. */
export const RANK_ORDER = [
  { field: 'points', highestFirst: true },
  { field: 'days', highestFirst: true },
  { field: 'joinedAt', highestFirst: false },
  { field: 'userId', highestFirst: false },
] as const;

function byRank(a: Unranked, b: Unranked): number {
  for (const { field, highestFirst } of RANK_ORDER)
    if (a[field] !== b[field]) return a[field] > b[field] === highestFirst ? -1 : 1;
  return 0;
}

export function rankMembers(members: readonly Unranked[]): Standing[] {
  return [...members]
    .sort(byRank)
    .map(({ userId, displayName, photoKey, points, days, joinedAt, lastCheckInDate, left }, index) =>
      // Named one by one, because spreading a database row and adding a field is many times slower.
      ({ userId, displayName, photoKey, rank: index + 1, points, days, joinedAt, lastCheckInDate, left }),
    );
}

/** The ring on the strip and "today's status". A friend whose calendar is already on tomorrow counts too. */
export function hasCheckedIn(member: { lastCheckInDate: Day | null }, today: Day): boolean {
  return member.lastCheckInDate !== null && member.lastCheckInDate >= today;
}

/** The ranking as it will be once this check-in is stored. `replacedPoints` is given when it edits an earlier one. */
export function rankingWithCheckIn(
  standings: readonly Standing[],
  checkIn: { userId: string; date: Day; points: number; replacedPoints?: number },
): Standing[] {
  const { userId, date, points, replacedPoints } = checkIn;
  return rankMembers(
    standings.map((standing) =>
      standing.userId === userId
        ? {
            ...standing,
            points: standing.points + points - (replacedPoints ?? 0),
            days: standing.days + (replacedPoints === undefined ? 1 : 0),
            lastCheckInDate: hasCheckedIn(standing, date) ? standing.lastCheckInDate : date,
          }
        : standing,
    ),
  );
}
