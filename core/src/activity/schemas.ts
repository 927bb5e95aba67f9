import { z } from 'zod';
import { ACTIVITY_KINDS } from './kinds';
import { personSchema } from '../checkins/schemas';
import { idSchema, pageSchema, pullPositionSchema } from '../wire';

export const ACTIVITY_DAYS = 90;
export const ACTIVITY_PAGE_SIZE = 20;
/** Unread items are counted up to this, which the app shows as "99+". */
export const MOST_UNREAD = 100;
export const MOST_READ_IDS = 500;

/** Any text, so that a client made from this schema accepts the kinds of later releases. */
export const activityKindSchema = z.string().meta({ examples: Object.keys(ACTIVITY_KINDS) });

const activityItemSchema = z.object({
  id: z.string(),
  kind: activityKindSchema,
  read: z.boolean(),
  createdAt: z.string(),
  title: z.string(),
  /** The title as plain text and names by turns, beginning with plain text. */
  titleParts: z.array(z.string()),
  body: z.string().nullable(),
  actor: personSchema.nullable(),
  /** How many men a `sharpen` gathers; otherwise 1. */
  count: z.int(),
  groupId: z.string().nullable(),
  groupName: z.string().nullable(),
  checkInId: z.string().nullable(),
  /** The comment that a `comment` or `reply` quotes. A thread's replies are one item, which quotes the latest. */
  commentId: z.string().nullable(),
});
export type ActivityItem = z.infer<typeof activityItemSchema>;

/** Answer of `POST /activity/read`. */
export const unreadCountSchema = z.object({ unread: z.int() });

/** Answer of `GET /activity?cursor=`: newest first. */
export const activityPageSchema = pageSchema(activityItemSchema).extend({
  ...unreadCountSchema.shape,
  /** His unread items of the kind `notice`, whichever page they are on. */
  unreadNotices: z.array(z.object({ id: z.string(), groupId: z.string().nullable() })),
});
export type ActivityPage = z.infer<typeof activityPageSchema>;

/** Body of `POST /activity/read`: marks the items that match each field given, and so with none, all. */
export const activityReadSchema = z.object({
  ids: z.array(idSchema).max(MOST_READ_IDS, `Mark at most ${MOST_READ_IDS} items at a time.`).optional(),
  checkInId: idSchema.optional(),
});
export type ActivityRead = z.infer<typeof activityReadSchema>;

/** The pull's section: the first page, or null while it is the one that the cursor names. */
export const activityPullSchema = pullPositionSchema.extend({ page: activityPageSchema.nullable() });
export type ActivityPull = z.infer<typeof activityPullSchema>;
