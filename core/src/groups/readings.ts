import { z } from 'zod';
import { addDays, type Day } from '../days';
import { pageSchema } from '../wire';

/** The limits of a group's reading. `days` are calendar days, from its first portion to its last. */
export const READING_LIMITS = { chaptersPerDay: 10, days: 1100, lineLength: 200, textLength: 50_000 } as const;

/** One day's portion. Each passage is a reference within one chapter: "Mark 4:35-41", "Mark 5". */
export const dayReadingSchema = z.object({ date: z.string(), passages: z.array(z.string()) });
export type DayReading = z.infer<typeof dayReadingSchema>;

/** The days whose portions come with the group, so that the phone has them offline. */
export const heldReadingDays = (today: Day): { from: Day; to: Day } => ({
  from: addDays(today, -7),
  to: addDays(today, 14),
});

/** Answer of `GET /groups/:id/readings?from=&to=`: oldest first, in one page, with the ends of the whole plan. */
export const readingListSchema = pageSchema(dayReadingSchema).extend({
  firstDate: z.string().nullable(),
  lastDate: z.string().nullable(),
});
export type ReadingList = z.infer<typeof readingListSchema>;

/** Answer of both preview calls. */
export const readingPreviewSchema = z.object({
  /** The days that saving would plan. */
  items: z.array(dayReadingSchema),
  /** How many days of this reading have begun, and so keep their passages. */
  keptDays: z.int(),
  minutesPerDay: z.int(),
});
export type ReadingPreview = z.infer<typeof readingPreviewSchema>;

/** The one habit in use that carries the group's reading, if any does. */
export const readingHabit = <Habit extends { active: boolean; reading?: string | null }>(group: {
  habits: Habit[];
}): Habit | undefined => group.habits.find(({ active, reading }) => active && reading);
