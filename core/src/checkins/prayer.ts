import { z } from 'zod';
import { addDays, type Day } from '../days';
import { LIMITS } from '../limits';
import { textSchema } from '../wire';

/** How long a request stays on its group's list, and how long an answer does. */
const LISTED_DAYS = 30;

const prayerStateSchema = z.enum(['open', 'answered', 'closed'], 'The state is open, answered or closed.');
export type PrayerState = z.infer<typeof prayerStateSchema>;

/** What has become of a check-in's request for prayer. */
export const prayerSchema = z.object({
  state: prayerStateSchema,
  answer: z.string().nullable(),
  /** The day on which it was answered. In any other state, the check-in's day. */
  date: z.string(),
});
export type Prayer = z.infer<typeof prayerSchema>;

export const prayerAnswerSchema = textSchema('The answer', LIMITS.prayerAnswer, 0);

/** Body of `PUT /checkins/:id/prayer` (its author); answers the check-in. Only an answered request keeps an `answer`. */
export const prayerInputSchema = z.object({ state: prayerStateSchema, answer: prayerAnswerSchema.nullish() });
export type PrayerInput = z.infer<typeof prayerInputSchema>;

/** The earliest `date` that a prayer on today's list can have. */
export const oldestListedDay = (today: Day): Day => addDays(today, -LISTED_DAYS);

interface Request {
  id: string;
  prayer: Prayer | null;
  createdAt: string;
}

export const isListed = ({ prayer }: Pick<Request, 'prayer'>, today: Day): boolean =>
  prayer !== null && prayer.state !== 'closed' && prayer.date >= oldestListedDay(today);

/** Of these check-ins, those on today's prayer list: the open ones and then the answered ones, each newest first. */
export function prayerList<Card extends Request>(checkIns: readonly Card[], today: Day): Card[] {
  const order = ({ id, prayer, createdAt }: Card): string =>
    `${Number(prayer?.state === 'open')}${prayer?.date}${createdAt}${id}`;
  return checkIns.filter((checkIn) => isListed(checkIn, today)).sort((a, b) => (order(a) < order(b) ? 1 : -1));
}

interface Asking {
  userId: string;
  date: Day;
  note: string | null;
}

/** One sheet posts a request to each group as its own check-in, with the same day and words. They are answered together. */
export const isSameRequest = (a: Asking, b: Asking): boolean =>
  a.userId === b.userId && a.date === b.date && a.note === b.note;
