import { z } from 'zod';
import { activityKindSchema } from './activity';
import { idSchema } from './wire';

export const INBOX_PAGE = 50;

/** The announcement of an item of Activity, while it waits in a man's inbox. The ids say which screen a tap opens. */
export const notificationSchema = z.object({
  id: z.string(),
  kind: activityKindSchema,
  title: z.string(),
  body: z.string(),
  groupId: z.string().nullable(),
  checkInId: z.string().nullable(),
  createdAt: z.string(),
});
export type InboxItem = z.infer<typeof notificationSchema>;

/** `POST /notifications/ack` takes items out of the inbox, and answers with those that were still there. */
export const acknowledgementSchema = z.object({
  ids: z.array(idSchema).max(INBOX_PAGE, `Acknowledge at most ${INBOX_PAGE} notifications at a time.`),
});
