import { z } from 'zod';
import { accountPullSchema } from '../accounts/schemas';
import { activityPullSchema } from '../activity/schemas';
import { blockedPullSchema } from '../moderation/schemas';
import { planPullSchema } from '../reading/schemas';
import { scripturePullSchema } from '../scripture/schemas';
import { cursorSchema, daySchema, pullPositionSchema, refusalSchema } from '../wire';

const recordsPullSchema = pullPositionSchema.extend({
  /** By kind, deleted ones too. Each has the shape that `POST /sync/KIND` takes. */
  changed: z.record(z.string(), z.array(z.unknown())),
  /** The cursor was not this database's, as after a restore, so the phone may hold what the server lacks. */
  startedOver: z.boolean(),
});

/** `GET /sync/changes`: everything of his own that changed. Ask again while any section has `more`. */
export const pullSchema = z.object({
  account: accountPullSchema,
  plan: planPullSchema,
  scripture: scripturePullSchema,
  records: recordsPullSchema,
  activity: activityPullSchema,
  blocked: blockedPullSchema,
});
export type Pull = z.infer<typeof pullSchema>;
export type SectionName = keyof Pull;

/** `today` is the phone's day. Each section's cursor goes under its name; without one it starts from the beginning. */
export type PullQuery = Partial<Record<string, string>>;

export const pullQuerySchema = (sections: string[]): z.ZodType<PullQuery> =>
  z.object({
    today: daySchema.optional(),
    ...Object.fromEntries(sections.map((name) => [name, cursorSchema.optional()])),
  });

/** A records cursor begins with the epoch of the database that issued it. */
export const epochOf = (cursor: string): string => cursor.split('.')[0] ?? '';

/** Answer of `POST /sync/KIND`, beside the accepted `records` as they are now stored. */
export const recordsAnswerSchema = z.object({
  refusals: z.array(refusalSchema.extend({ id: z.string() })),
  /** A phone whose records cursor is `previousCursor` has missed nothing, and can move it on to `cursor`. */
  previousCursor: z.string(),
  cursor: z.string(),
});
export type RecordsAnswer<Item> = z.infer<typeof recordsAnswerSchema> & { records: Item[] };
