import { z } from 'zod';
import { activityKindSchema } from './schemas';
import { idSchema } from '../wire';

export const NOTIFICATION_PAGE = 50;

/** A notification tells a man once about an item of Activity. The ids say which screen a tap opens. */
export const notificationSchema = z.object({
  id: z.string(),
  kind: activityKindSchema,
  title: z.string(),
  body: z.string(),
  groupId: z.string().nullable(),
  checkInId: z.string().nullable(),
  createdAt: z.string(),
});
export type NotificationItem = z.infer<typeof notificationSchema>;

/** `POST /notifications/ack` stops notifications from being sent again, and answers with those that were still waiting. */
export const acknowledgementSchema = z.object({
  ids: z.array(idSchema).max(NOTIFICATION_PAGE, `Acknowledge at most ${NOTIFICATION_PAGE} notifications at a time.`),
});
