import { activityPageSchema, activityReadSchema, unreadCountSchema } from '@mens-social/core/activity';
import { HOUR_MS } from '@mens-social/core/days';
import { pageQuerySchema } from '@mens-social/core/wire';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { listActivity, markRead } from './list';
import { sweepActivity } from './sweep';

export function activityRoutes(app: App, ctx: Context): void {
  app.get(
    '/activity',
    {
      schema: {
        summary: 'What happened to him in the last 90 days, newest first',
        querystring: pageQuerySchema,
        response: { 200: activityPageSchema },
      },
    },
    ({ user, query }) => listActivity(ctx, user.id, query.cursor),
  );

  app.post(
    '/activity/read',
    {
      schema: {
        summary: 'Mark items as read; all of them without ids',
        body: activityReadSchema,
        response: { 200: unreadCountSchema },
      },
    },
    async ({ user, body }) => ({ unread: await markRead(ctx, user.id, body.ids) }),
  );

  ctx.jobs.every('activity', 6 * HOUR_MS, () => sweepActivity(ctx));
}
