import { activityPageSchema, activityReadSchema, unreadCountSchema } from '@mens-social/core/activity/schemas';
import { HOUR_MS } from '@mens-social/core/days';
import { acknowledgementSchema, notificationSchema } from '@mens-social/core/activity/notifications';
import { pageQuerySchema, pageSchema } from '@mens-social/core/wire';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { acknowledge, listNotifications } from './notifications';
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
        summary: "Mark as read the items with these ids, a check-in's items, or all",
        body: activityReadSchema,
        response: { 200: unreadCountSchema },
      },
    },
    async ({ user, body }) => ({ unread: await markRead(ctx, user.id, body) }),
  );

  app.get(
    '/notifications',
    {
      schema: {
        summary: 'Notifications that no phone has acknowledged, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(notificationSchema) },
      },
    },
    ({ user, query }) => listNotifications(ctx, user.id, query.cursor),
  );

  app.post(
    '/notifications/ack',
    {
      schema: {
        summary: 'Acknowledge notifications; answers with those that were still waiting',
        body: acknowledgementSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    async ({ user, body }) => ({ ids: await acknowledge(ctx, user.id, body.ids) }),
  );

  ctx.jobs.every('activity', 6 * HOUR_MS, () => sweepActivity(ctx));
}
