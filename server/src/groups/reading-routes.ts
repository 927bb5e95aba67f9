import { dayRangeSchema } from '@mens-social/core/groups/board';
import { readingListSchema, readingPreviewSchema } from '@mens-social/core/groups/readings';
import { newReadingSchema, readingChangeSchema } from '@mens-social/core/groups/schemas';
import { idSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { previewChangedPlan, previewNewPlan } from './plan';
import { listReadings } from './readings';

const params = z.object({ id: idSchema });

export function groupReadingRoutes(app: App, ctx: Context): void {
  app.get(
    '/groups/:id/readings',
    {
      schema: {
        summary: 'The passages that a group reads on some days',
        params,
        querystring: dayRangeSchema,
        response: { 200: readingListSchema },
      },
    },
    ({ user, params: { id }, query }) => listReadings(ctx.db, { groupId: id, userId: user.id }, query),
  );

  app.post(
    '/readings/preview',
    {
      schema: {
        summary: 'The days that a reading would have in a new group',
        body: newReadingSchema,
        response: { 200: readingPreviewSchema },
      },
    },
    ({ body }) => previewNewPlan(ctx.db, body),
  );

  app.post(
    '/groups/:id/readings/preview',
    {
      schema: {
        summary: 'The days that the reading would have after a change of dates or of a habit (admin)',
        params,
        body: readingChangeSchema,
        response: { 200: readingPreviewSchema },
      },
    },
    ({ user, params: { id }, body }) => previewChangedPlan(ctx, { groupId: id, userId: user.id }, body),
  );
}
