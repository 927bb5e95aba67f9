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

/** The phone's day, and by each section's name where its last page ended. With no cursor a section starts over. */
export type PullQuery = Partial<Record<string, string>>;

export const pullQuerySchema = (sections: string[]): z.ZodType<PullQuery> =>
  z.object({
    today: daySchema.optional(),
    ...Object.fromEntries(sections.map((name) => [name, cursorSchema.optional()])),
  });

/** A records cursor begins with the epoch of the database that issued it. */
export const epochOf = (cursor: string): string => cursor.split('.')[0] ?? '';

export const recordRefusalsSchema = z.array(refusalSchema.extend({ id: z.string() }));

/** `POST /sync/KIND`: each record comes back as it is now stored, or is refused on its own. */
export interface RecordsAnswer<Item> {
  records: Item[];
  refusals: z.infer<typeof recordRefusalsSchema>;
}
