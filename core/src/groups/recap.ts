import { z } from 'zod';
import type { Day } from '../days';
import { uploadedPhotoSchema } from '../media';
import { countDueDays, timesAsked, type ScheduledChallenge } from './schedule';

const recapPhotoSchema = z.object({
  checkInId: z.string(),
  displayName: z.string(),
  date: z.string(),
  photo: uploadedPhotoSchema,
});
export type RecapPhoto = z.infer<typeof recapPhotoSchema>;

/** Answer of `GET /groups/:id/recap`. The places are those of the ranking. */
export const recapSchema = z.object({
  /** Of the men in the ranking. */
  totals: z.object({
    checkIns: z.int(),
    points: z.int(),
    /** How often each habit earned points, most often first: all that are in use, and retired ones that were done. */
    habits: z.array(z.object({ id: z.string(), name: z.string(), count: z.int() })),
  }),
  /** So far, where the challenge is still running. */
  dueDays: z.int(),
  /** The ids of the men who kept nine in ten of the due days, in the order of the ranking. */
  honoured: z.array(z.string()),
  /** The most sharpened photos that the reader may see. */
  photos: z.array(recapPhotoSchema),
  own: z.object({ points: z.int(), days: z.int(), longestRun: z.int(), sharpensGiven: z.int() }),
  /** The group that "Go again" started, if the reader is invited to it or in it. */
  rematch: z
    .object({ groupId: z.string(), startDate: z.string(), endDate: z.string().nullable(), joined: z.boolean() })
    .nullable(),
});
export type Recap = z.infer<typeof recapSchema>;

/** How many times a man could have kept the challenge by `today`: its due days, or with none its habits' weekly numbers. */
export function timesToKeep(group: ScheduledChallenge, today: Day): number {
  const dueDays = countDueDays(group, group.startDate, today);
  return dueDays || group.habits.reduce((sum, habit) => sum + timesAsked(group, habit, today), 0);
}

export const isNineInTen = (kept: number, of: number): boolean => of > 0 && 10 * kept >= 9 * of;
