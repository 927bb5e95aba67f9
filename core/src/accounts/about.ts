import { z } from 'zod';

/** `GET /about`: what the operator has set that the app shows. */
export const aboutSchema = z.object({
  contact: z.string().nullable(),
  minimumAge: z.int(),
  /** Null on a server that promises no answer to reports. */
  reportResponseHours: z.int().nullable(),
  /** Whether a man can have his reminders and Activity by email. */
  offersEmail: z.boolean(),
});
export type About = z.infer<typeof aboutSchema>;
