import { HOUR_MS } from '@mens-social/core/days';
import { groupEditSchema, groupInputSchema, groupListSchema, groupSchema } from '@mens-social/core/groups';
import { rankingSchema } from '@mens-social/core/ranking';
import { idSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { groupHabitRoutes } from './habit-routes';
import { memberRoutes } from './member-routes';
import { listGroups, readGroup } from './overview';
import { purgeDeletedGroups } from './purge';
import { serveGroupRooms } from './rooms';
import { createGroup, deleteGroup, editGroup, renewCode } from './service';
import { readRanking } from './standings';

const params = z.object({ id: idSchema });
const response = { 200: groupSchema };

export function groupRoutes(app: App, ctx: Context): void {
  memberRoutes(app, ctx);
  groupHabitRoutes(app, ctx);
  serveGroupRooms(app, ctx);
  ctx.jobs.every('deleted groups', HOUR_MS, () => purgeDeletedGroups(ctx));

  app.get(
    '/groups',
    { schema: { summary: 'His groups, and those he has asked to join', response: { 200: groupListSchema } } },
    async ({ user }) => ({ items: await listGroups(ctx, user), nextCursor: null }),
  );

  app.post(
    '/groups',
    { schema: { summary: 'Create a group', body: groupInputSchema, response } },
    async ({ user, body }) => readGroup(ctx, user, await createGroup(ctx, user, body)),
  );

  app.get(
    '/groups/:id',
    { schema: { summary: 'A group that he is in', params, response } },
    ({ user, params: { id } }) => readGroup(ctx, user, id),
  );

  app.patch(
    '/groups/:id',
    { schema: { summary: 'Edit a group (admin)', params, body: groupEditSchema, response } },
    async ({ user, params: { id }, body }) => {
      await editGroup(ctx, user, id, body);
      return readGroup(ctx, user, id);
    },
  );

  app.delete(
    '/groups/:id',
    { schema: { summary: 'Delete a group (admin)', params } },
    async ({ user, params: { id } }, reply) => {
      await deleteGroup(ctx, user, id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/groups/:id/code',
    { schema: { summary: 'Replace the invite code (admin)', params, response } },
    async ({ user, params: { id } }) => {
      await renewCode(ctx, user, id);
      return readGroup(ctx, user, id);
    },
  );

  app.get(
    '/groups/:id/ranking',
    { schema: { summary: 'The ranking of a group', params, response: { 200: rankingSchema } } },
    ({ user, params: { id } }) => readRanking(ctx, user, id),
  );
}
