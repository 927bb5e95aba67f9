import { acknowledgementSchema, notificationSchema } from '@mens-social/core/notifications';
import { pageQuerySchema, pageSchema } from '@mens-social/core/wire';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { acknowledge, listInbox } from './inbox';

export function notificationRoutes(app: App, ctx: Context): void {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'The waiting inbox, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(notificationSchema) },
      },
    },
    ({ user, query }) => listInbox(ctx, user.id, query.cursor),
  );

  app.post(
    '/notifications/ack',
    {
      schema: {
        summary: 'Take items out of the inbox; answers with those that were still there',
        body: acknowledgementSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    async ({ user, body }) => ({ ids: await acknowledge(ctx, user.id, body.ids) }),
  );
}
