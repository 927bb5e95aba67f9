import { z } from 'zod';
import { accountPullSchema } from './accounts';
import { habitsPullSchema } from './habits';
import { notesPullSchema } from './notes';
import { readingPullSchema } from './reading';
import { cursorSchema, daySchema } from './wire';

/** `GET /sync`: the phone's day, and where each section's last page ended. With no cursor a section starts over. */
export const pullQuerySchema = z.object({
  today: daySchema.optional(),
  account: cursorSchema.optional(),
  reading: cursorSchema.optional(),
  notes: cursorSchema.optional(),
  habits: cursorSchema.optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

/** Everything of his own that changed, in one answer. Ask again while any section has `more`. */
export const pullSchema = z.object({
  account: accountPullSchema,
  reading: readingPullSchema,
  notes: notesPullSchema,
  habits: habitsPullSchema,
});
export type Pull = z.infer<typeof pullSchema>;
export type SectionName = keyof Pull;
