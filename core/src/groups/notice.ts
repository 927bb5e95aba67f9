import { z } from 'zod';
import { personSchema } from '../checkins/schemas';
import { LIMITS } from '../limits';
import { textSchema } from '../wire';

/** The one message that an admin has pinned for a group. Each new text has a new `id`, by which it can be reported. */
export const noticeSchema = z.object({ id: z.string(), text: z.string(), author: personSchema, createdAt: z.string() });
export type Notice = z.infer<typeof noticeSchema>;

/** Body of `PUT /groups/:id/notice` (admin); answers the group. `null` takes the notice down. */
export const noticeInputSchema = z.object({ text: textSchema('The notice', LIMITS.notice).nullable() });
