import { MINUTE_MS } from '@mens-social/core/days';
import { blockListSchema, reportInputSchema, reportReceiptSchema } from '@mens-social/core/moderation/schemas';
import { idSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { block, listBlocked, unblock } from './blocks';
import { mailNewReports } from './report-mail';
import { fileReport } from './reports';

const params = z.object({ userId: idSchema });

export function moderationRoutes(app: App, ctx: Context): void {
  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report a check-in, comment or member',
        body: reportInputSchema,
        response: { 200: reportReceiptSchema },
      },
    },
    ({ user, body }) => fileReport(ctx, user.id, body),
  );

  app.get(
    '/blocks',
    { schema: { summary: 'Those whom he has blocked', response: { 200: blockListSchema } } },
    async ({ user }) => ({ items: await listBlocked(ctx.db, user.id), nextCursor: null }),
  );

  app.put(
    '/blocks/:userId',
    { schema: { summary: 'Block a member', params } },
    async ({ user, params: { userId } }, reply) => {
      await block(ctx, user.id, userId);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { summary: 'Unblock a member', params } },
    async ({ user, params: { userId } }, reply) => {
      await unblock(ctx, user.id, userId);
      return reply.status(204).send();
    },
  );

  ctx.jobs.every('report mail', MINUTE_MS, () => mailNewReports(ctx), { anyDate: true });
}
