import { z } from 'zod';

/** `GET /about`: what the operator has set that the app shows. */
export const aboutSchema = z.object({
  contact: z.string().nullable(),
  minimumAge: z.int(),
  reportResponseHours: z.int(),
});
export type About = z.infer<typeof aboutSchema>;
