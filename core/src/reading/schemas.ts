import { z } from 'zod';
import { daySchema, instantSchema, pullPositionSchema, textSchema } from '../wire';

/** How many days past today the phone holds. */
export const DAYS_AHEAD = 14;
/** How late a read made offline may arrive. */
export const LATE_READ_DAYS = 30;
export const VERSE_LIMITS = { reference: 80, text: 1500, reflection: 1500, translation: 40 } as const;

/** More verses than this could never fit a card. */
export const MOST_QUOTED_VERSES = 50;

export const referenceSchema = textSchema('The reference', VERSE_LIMITS.reference);

export const dailyVerseSchema = z.object({
  date: z.string(),
  reference: z.string(),
  text: z.string(),
  reflection: z.string(),
  translation: z.string(),
});
export type DailyVerse = z.infer<typeof dailyVerseSchema>;

export const streakSchema = z.object({ current: z.int(), best: z.int(), lastReadDate: z.string().nullable() });
export type Streak = z.infer<typeof streakSchema>;

export const verseTodaySchema = z.object({
  verse: dailyVerseSchema.nullable(),
  read: z.boolean(),
  streak: streakSchema,
});
export type VerseToday = z.infer<typeof verseTodaySchema>;

/** `reference` is the passage that he was shown. Left out, the fields mean today, today's verse and now. */
export const readInputSchema = z.object({
  date: daySchema.optional(),
  reference: referenceSchema.optional(),
  readAt: instantSchema.optional(),
});
export type ReadInput = z.infer<typeof readInputSchema>;

/** A read as his export lists it. */
export type VerseRead = Record<'date' | 'reference' | 'readAt', string>;

/** The verses from `from` to `to`. A day between them that has none is known to have none. */
export const readingPlanSchema = z.object({ from: z.string(), to: z.string(), verses: z.array(dailyVerseSchema) });

export const planPullSchema = pullPositionSchema.extend({
  /** Null when the plan is the one that came with the cursor. */
  plan: readingPlanSchema.nullable(),
});
