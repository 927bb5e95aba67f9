import { z } from 'zod';
import { isWithinChallenge, type Challenge } from './challenge';
import { addDays, daysBetween, type Day } from '../days';
import { uploadedPhotoSchema } from '../media';
import { rankMembers, type Standing } from './ranking';
import { daySchema, idSchema, pageSchema } from '../wire';

const BOARD_DAYS = 7;
const MOST_DAYS_ASKED = 92;
const QUIET_AFTER_DAYS = 3;

/** Query of `GET /groups/:id/days`. Both dates are inclusive. */
export const daysQuerySchema = z
  .object({ from: daySchema, to: daySchema, userId: idSchema.optional() })
  .refine(({ from, to }) => from <= to, 'The first day cannot be after the last.')
  .refine(({ from, to }) => daysBetween(from, to) < MOST_DAYS_ASKED, `Ask for ${MOST_DAYS_ASKED} days at most.`);
export type DaysQuery = z.infer<typeof daysQuerySchema>;

const checkInDaySchema = z.object({
  userId: z.string(),
  date: z.string(),
  points: z.int(),
  /** Null where a block hides the post. The day still shows, since a block changes no ranking. */
  checkInId: z.string().nullable(),
  /** Only where the days of one man were asked for. */
  photo: uploadedPhotoSchema.optional(),
});
export type CheckInDay = z.infer<typeof checkInDaySchema>;

/** Answer of `GET /groups/:id/days`: one item per check-in, oldest day first, in one page. */
export const checkInDaysSchema = pageSchema(checkInDaySchema);

/** The days that the board shows: the last seven, or those with which the challenge ended. */
export function boardDays({ endDate }: Challenge, today: Day): { from: Day; to: Day; dates: Day[] } {
  const to = endDate !== null && endDate < today ? endDate : today;
  const from = addDays(to, 1 - BOARD_DAYS);
  return { from, to, dates: Array.from({ length: BOARD_DAYS }, (_, at) => addDays(from, at)) };
}

export interface BoardRow extends Standing {
  /** The points of each day on which he checked in. */
  pointsOn: ReadonlyMap<Day, number>;
}

/** The ranking as these days alone give it. */
export function boardOf(challenge: Challenge, standings: readonly Standing[], days: readonly CheckInDay[]): BoardRow[] {
  const byMan = new Map<string, Map<Day, number>>();
  const daysOf = (userId: string): Map<Day, number> => byMan.get(userId) ?? new Map();
  for (const { userId, date, points } of days)
    if (isWithinChallenge(challenge, date)) byMan.set(userId, daysOf(userId).set(date, points));

  const recounted = standings.map((standing) => {
    const scores = [...daysOf(standing.userId).values()];
    return { ...standing, days: scores.length, points: scores.reduce((sum, points) => sum + points, 0) };
  });
  return rankMembers(recounted).map((standing) => ({ ...standing, pointsOn: daysOf(standing.userId) }));
}

/** Three whole days of a running challenge have passed with no check-in. Today and the day he joined are not whole. */
export function hasGoneQuiet(
  challenge: Challenge,
  { lastCheckInDate, joinedOn }: { lastCheckInDate: Day | null; joinedOn: Day },
  today: Day,
): boolean {
  const heardFrom = [addDays(challenge.startDate, -1), joinedOn, lastCheckInDate ?? joinedOn];
  return isWithinChallenge(challenge, today) && heardFrom.every((day) => daysBetween(day, today) > QUIET_AFTER_DAYS);
}
