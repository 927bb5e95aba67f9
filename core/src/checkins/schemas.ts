import { z } from 'zod';
import { LIMITS } from '../limits';
import { photoKeySchema } from '../media';
import { daySchema, idSchema, instantSchema, pageSchema, textSchema } from '../wire';
import { contentSchema, type doneHabitSchema, WRITING_INPUT_FIELDS, writingInputSchema } from './content';
import { prayerSchema } from './prayer';

export const FEED_PAGE_SIZE = 20;
export const COMMENT_PAGE_SIZE = 100;
export const DELETED_USER = 'Deleted user';

/** A member as others see him. `photoKey` is his avatar. */
export const personSchema = z.object({ id: z.string(), displayName: z.string(), photoKey: z.string().nullable() });
export type Person = z.infer<typeof personSchema>;

const commenterSchema = personSchema.extend({ id: z.string().nullable() });

export type DoneHabit = z.infer<typeof doneHabitSchema>;

export const checkInSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  userId: z.string(),
  author: personSchema,
  date: z.string(),
  habitIds: z.array(z.string()),
  points: z.int(),
  photoKey: z.string().nullable(),
  ...contentSchema.shape,
  /** Null unless he asks for prayer. */
  prayer: prayerSchema.nullable(),
  /** Both count only what the reader can see. */
  sharpenCount: z.int(),
  commentCount: z.int(),
  latestComment: z.object({ id: z.string(), author: commenterSchema, text: z.string() }).nullable(),
  /** Whether the reader has sharpened it. */
  sharpened: z.boolean(),
  /** It reached the server after its day: "sent late". */
  late: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** Answer of `GET /groups/:id/checkins?cursor=`: by date, then by time, newest first. */
export const feedPageSchema = pageSchema(checkInSchema);

export const NOTHING_TO_POST = 'Choose at least one habit. On a hard day, a note alone will do.';
/** How many earlier notes, and photos, a write can name as seen. */
export const SEEN_VERSIONS = 20;

const seenSchema = z.object({
  notes: z.array(z.string().max(2 * LIMITS.checkInNote)).max(SEEN_VERSIONS),
  photoKeys: z.array(photoKeySchema).max(SEEN_VERSIONS),
});

/**
 * Body of `POST /groups/:id/checkins`. A second one for that date edits the first, which keeps its own id and every
 * field that is left out.
 */
export const checkInInputSchema = z
  .object({
    id: idSchema.optional(),
    date: daySchema.optional(),
    habitIds: z
      .array(idSchema, NOTHING_TO_POST)
      .max(2 * LIMITS.habitsPerGroup, 'That is too many habits.')
      .optional(),
    ...writingInputSchema.shape,
    updatedAt: instantSchema.optional(),
    /** The notes and photos that he has seen on it. The write erases no other; without this, the last write wins. */
    seen: seenSchema.optional(),
  })
  .refine(
    (input) =>
      input.habitIds
        ? input.habitIds.length > 0 || !!input.note
        : WRITING_INPUT_FIELDS.some((field) => input[field] !== undefined),
    { path: ['habitIds'], error: NOTHING_TO_POST },
  );
export type CheckInInput = z.infer<typeof checkInInputSchema>;

/**
 * Why a write changed nothing: a later edit `outdated` it; he `deleted` the check-in later; an admin or the editor
 * `removed` it; or it would erase a note or photo that he has not seen (`unseen`).
 */
const unappliedSchema = z.enum(['outdated', 'deleted', 'removed', 'unseen']);
export type Unapplied = z.infer<typeof unappliedSchema>;

/** Answer of `POST /groups/:id/checkins`: what is stored now. With `deleted`, nothing is. */
export const savedCheckInSchema = checkInSchema.extend({ deleted: z.boolean(), unapplied: unappliedSchema.nullable() });
export type SavedCheckIn = z.infer<typeof savedCheckInSchema>;

/**
 * Body of `POST /groups/:id/checkins/withdraw`: a deletion that can be queued. It takes back that check-in as it was
 * at `updatedAt`, whether or not it has arrived, and leaves one edited since or holding what he has not `seen`.
 */
export const withdrawalSchema = z.object({
  id: idSchema,
  date: daySchema,
  updatedAt: instantSchema,
  seen: seenSchema.optional(),
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

/** Body of `PATCH /checkins/:id`: the author takes back his photo or note, on any day. Answers the check-in. */
export const checkInRetractionSchema = z.object({ photoKey: z.null().optional(), note: z.null().optional() });
export type CheckInRetraction = z.infer<typeof checkInRetractionSchema>;

/** Answer of `GET /checkins/:id`, enough to open a thread from a notification. `DELETE` removes the check-in. */
export const checkInDetailSchema = checkInSchema.extend({
  revision: z.int(),
  sharpeners: z.array(personSchema),
  group: z.object({
    id: z.string(),
    name: z.string(),
    status: z.enum(['active', 'finished']),
    /** The reader's role. */
    role: z.enum(['admin', 'member']),
  }),
});
export type CheckInDetail = z.infer<typeof checkInDetailSchema>;

/** Body of `PUT /checkins/:id/sharpen`: the wanted state. */
export const sharpenInputSchema = z.object({ sharpened: z.boolean('Say whether it is sharpened: true or false.') });

/** Answer of `PUT /checkins/:id/sharpen`. */
export const sharpenResultSchema = z.object({ sharpenCount: z.int(), sharpened: z.boolean() });
export type SharpenResult = z.infer<typeof sharpenResultSchema>;

/** Body of `POST /checkins/:id/comments`. */
export const commentInputSchema = z.object({
  id: idSchema.optional(),
  text: textSchema('The comment', LIMITS.comment),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

/** Answer of `POST /checkins/:id/comments`. Once its author's account is gone, his ids are null. */
export const commentSchema = z.object({
  id: z.string(),
  checkInId: z.string(),
  userId: z.string().nullable(),
  author: commenterSchema,
  text: z.string(),
  createdAt: z.string(),
  /** Only ever true in the answer to a replay of a comment that has since been deleted. */
  deleted: z.boolean(),
});
export type Comment = z.infer<typeof commentSchema>;

/** Answer of `GET /checkins/:id/comments?cursor=`: oldest first. `DELETE /comments/:id` removes one. */
export const commentPageSchema = pageSchema(commentSchema);

export function totalPoints(habits: readonly { points: number }[]): number {
  return habits.reduce((sum, habit) => sum + habit.points, 0);
}

/** The habits that a check-in will carry: those already on it keep their recorded name and points. */
export function doneHabits(
  habitIds: readonly string[],
  groupHabits: readonly DoneHabit[],
  recorded: readonly DoneHabit[] = [],
): DoneHabit[] {
  return groupHabits
    .filter((habit) => habitIds.includes(habit.id))
    .map(({ id, name, points }) => recorded.find((kept) => kept.id === id) ?? { id, name, points });
}
