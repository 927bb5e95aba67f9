import { z } from 'zod';
import { uploadedPhotoSchema } from '../media';

const recapPhotoSchema = z.object({
  checkInId: z.string(),
  displayName: z.string(),
  date: z.string(),
  photo: uploadedPhotoSchema,
});
export type RecapPhoto = z.infer<typeof recapPhotoSchema>;

/** Answer of `GET /groups/:id/recap`. The places are those of the ranking. */
export const recapSchema = z.object({
  totals: z.object({
    checkIns: z.int(),
    points: z.int(),
    /** How often each habit was done, most often first. */
    habits: z.array(z.object({ id: z.string(), name: z.string(), count: z.int() })),
  }),
  /** The most sharpened photos that the reader may see. */
  photos: z.array(recapPhotoSchema),
  own: z.object({ points: z.int(), days: z.int(), longestRun: z.int(), sharpensGiven: z.int() }),
  /** The group that "Go again" started, if the reader is invited to it or in it. */
  rematch: z
    .object({ groupId: z.string(), startDate: z.string(), endDate: z.string().nullable(), joined: z.boolean() })
    .nullable(),
});
export type Recap = z.infer<typeof recapSchema>;
