import { prayerInputSchema } from '@mens-social/core/checkins/prayer';
import {
  checkInDetailSchema,
  checkInInputSchema,
  checkInRetractionSchema,
  checkInSchema,
  commentInputSchema,
  commentPageSchema,
  commentSchema,
  feedPageSchema,
  savedCheckInSchema,
  sharpenInputSchema,
  sharpenResultSchema,
  withdrawalSchema,
} from '@mens-social/core/checkins/schemas';
import { DAY_MS } from '@mens-social/core/days';
import { idSchema, pageQuerySchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import { feedJson } from '../feed/pages';
import { requireReader } from '../feed/reader';
import type { App } from '../http/app-type';
import { sendJson } from '../http/json';
import { addComment, deleteComment, listComments } from './comments';
import { setPrayer } from './prayers';
import { deleteCheckIn, forgetOldDeletions, retract, withdrawCheckIn } from './removal';
import { saveCheckIn } from './save';
import { readCheckIn, setSharpened } from './sharpens';

const params = z.object({ id: idSchema });
const paged = { params, querystring: pageQuerySchema };

export function checkInRoutes(app: App, ctx: Context): void {
  ctx.jobs.every('deleted check-ins', DAY_MS, () => forgetOldDeletions(ctx));

  app.get(
    '/groups/:id/checkins',
    { schema: { summary: 'A page of the feed', ...paged, response: { 200: feedPageSchema } } },
    async ({ user, params: { id }, query }, reply) => {
      const group = await requireReader(ctx.db, { groupId: id, userId: user.id });
      return sendJson(reply, await feedJson(ctx, group, query.cursor));
    },
  );

  app.post(
    '/groups/:id/checkins',
    {
      schema: {
        summary: "Check in, or edit that day's check-in",
        params,
        body: checkInInputSchema,
        response: { 200: savedCheckInSchema },
      },
    },
    ({ user, params: { id }, body }) => saveCheckIn(ctx, user, id, body),
  );

  app.post(
    '/groups/:id/checkins/withdraw',
    { schema: { summary: 'Take back a check-in that may not have arrived', params, body: withdrawalSchema } },
    async ({ user, params: { id }, body }, reply) => {
      await withdrawCheckIn(ctx, user, id, body);
      return reply.status(204).send();
    },
  );

  app.get(
    '/checkins/:id',
    { schema: { summary: 'A check-in with its sharpeners', params, response: { 200: checkInDetailSchema } } },
    ({ user, params: { id } }) => readCheckIn(ctx, user, id),
  );

  app.patch(
    '/checkins/:id',
    {
      schema: {
        summary: 'Take back his photo or note',
        params,
        body: checkInRetractionSchema,
        response: { 200: checkInSchema },
      },
    },
    ({ user, params: { id }, body }) => retract(ctx, user, id, body),
  );

  app.delete(
    '/checkins/:id',
    { schema: { summary: 'Delete a check-in (author or admin)', params } },
    async ({ user, params: { id } }, reply) => {
      await deleteCheckIn(ctx, user, id);
      return reply.status(204).send();
    },
  );

  app.put(
    '/checkins/:id/sharpen',
    {
      schema: {
        summary: 'Sharpen, or take it back',
        params,
        body: sharpenInputSchema,
        response: { 200: sharpenResultSchema },
      },
    },
    ({ user, params: { id }, body }) => setSharpened(ctx, user, id, body.sharpened),
  );

  app.put(
    '/checkins/:id/prayer',
    {
      schema: {
        summary: 'Answer, close or reopen his request for prayer, in every group that he sent it to',
        params,
        body: prayerInputSchema,
        response: { 200: checkInSchema },
      },
    },
    ({ user, params: { id }, body }) => setPrayer(ctx, user, id, body),
  );

  app.get(
    '/checkins/:id/comments',
    { schema: { summary: 'Comments, oldest first', ...paged, response: { 200: commentPageSchema } } },
    ({ user, params: { id }, query }) => listComments(ctx.db, user.id, id, query.cursor),
  );

  app.post(
    '/checkins/:id/comments',
    { schema: { summary: 'Comment', params, body: commentInputSchema, response: { 200: commentSchema } } },
    ({ user, params: { id }, body }) => addComment(ctx, user, id, body),
  );

  app.delete(
    '/comments/:id',
    { schema: { summary: 'Delete a comment (author or admin)', params } },
    async ({ user, params: { id } }, reply) => {
      await deleteComment(ctx, user, id);
      return reply.status(204).send();
    },
  );
}
