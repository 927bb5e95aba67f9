import { z } from 'zod';
import { personSchema } from '../checkins/schemas';
import { idSchema, pageSchema, pullPositionSchema, textSchema } from '../wire';

export const REPORT_REASON_LENGTH = 500;

export const reportTargetSchema = z.enum(
  ['checkin', 'comment', 'notice', 'member'],
  'Report a checkin, a comment, a notice or a member.',
);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** Body of `POST /reports`. `targetId` is the id of the check-in, comment or notice, or the member's user id. */
export const reportInputSchema = z.object({
  id: idSchema.optional(),
  targetType: reportTargetSchema,
  targetId: idSchema,
  reason: textSchema('The reason', REPORT_REASON_LENGTH, 0).nullish(),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

/** Answer of `POST /reports`. A repeat that adds nothing answers the report that is still open. */
export const reportReceiptSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  answerWithinHours: z.int().nullable(),
});
export type ReportReceipt = z.infer<typeof reportReceiptSchema>;

/** Answer of `GET /blocks`: everyone he has blocked, in one page. `PUT` and `DELETE /blocks/:userId` change it. */
export const blockListSchema = pageSchema(personSchema);

/** The pull's section. It always comes whole. */
export const blockedPullSchema = pullPositionSchema.extend({ people: z.array(personSchema) });
export type BlockedPull = z.infer<typeof blockedPullSchema>;
