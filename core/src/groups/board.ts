import { z } from 'zod';
import { isWithinChallenge, type Challenge } from './challenge';
import { addDays, daysBetween, type Day } from '../days';
import { uploadedPhotoSchema } from '../media';
import { rankMembers, type Standing } from './ranking';
import { countDueDays, type ScheduledChallenge } from './schedule';
import { daySchema, idSchema, pageSchema } from '../wire';

const BOARD_DAYS = 7;
const MOST_DAYS_ASKED = 92;
const QUIET_AFTER = { dueDays: 3, days: 7 };

/** Query of `GET /groups/:id/readings`. Both dates are inclusive. */
export const dayRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, 'The first day cannot be after the last.')
  .refine(({ from, to }) => daysBetween(from, to) < MOST_DAYS_ASKED, `Ask for ${MOST_DAYS_ASKED} days at most.`);

/** Query of `GET /groups/:id/days`. */
export const daysQuerySchema = dayRangeSchema.safeExtend({ userId: idSchema.optional() });
export type DaysQuery = z.infer<typeof daysQuerySchema>;

const checkInDaySchema = z.object({
  userId: z.string(),
  date: z.string(),
  points: z.int(),
  /** Null where a block hides the post, or it was deleted after the end. Neither changes a ranking, so the day shows. */
  checkInId: z.string().nullable(),
  /** Empty where a block hides the post. */
  habitIds: z.array(z.string()),
  /** Only where the days of one man were asked for. */
  photo: uploadedPhotoSchema.optional(),
});
export type CheckInDay = z.infer<typeof checkInDaySchema>;

/** Answer of `GET /groups/:id/days`: one item per check-in, oldest day first, in one page. */
export const checkInDaysSchema = pageSchema(checkInDaySchema);

const habitCountSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** His ticks that earned points, out of those that the habit has asked for so far. */
  count: z.int(),
  asked: z.int(),
});
export type HabitCount = z.infer<typeof habitCountSchema>;

/** Answer of `GET /groups/:id/members/:userId/habits`, in one page. */
export const habitCountsSchema = pageSchema(habitCountSchema);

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

/** Three whole due days, or seven whole days, have passed with no check-in. Today and the day he joined are not whole. */
export function hasGoneQuiet(
  group: ScheduledChallenge,
  { lastCheckInDate, joinedOn, left }: Pick<Standing, 'lastCheckInDate' | 'left'> & { joinedOn: Day },
  today: Day,
): boolean {
  if (left || !isWithinChallenge(group, today)) return false;
  const heardFrom = [addDays(group.startDate, -1), joinedOn, lastCheckInDate ?? joinedOn];
  const lastHeard = heardFrom.reduce((latest, day) => (day > latest ? day : latest));
  return (
    daysBetween(lastHeard, today) > QUIET_AFTER.days ||
    countDueDays(group, addDays(lastHeard, 1), addDays(today, -1)) >= QUIET_AFTER.dueDays
  );
}
