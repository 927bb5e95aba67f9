import { checkInSchema } from '@mens-social/core/checkins/schemas';
import { HOUR_MS } from '@mens-social/core/days';
import { snapshotQuerySchema, snapshotSchema } from '@mens-social/core/groups/events';
import {
  groupEditSchema,
  groupInputSchema,
  groupListSchema,
  groupSchema,
  rematchInputSchema,
} from '@mens-social/core/groups/schemas';
import { noticeInputSchema } from '@mens-social/core/groups/notice';
import { rankingSchema } from '@mens-social/core/groups/ranking';
import { idSchema, pageSchema } from '@mens-social/core/wire';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { requireReader } from '../feed/reader';
import { serveGroupRooms } from '../feed/rooms';
import { rankingJson } from '../feed/ranking';
import type { App } from '../http/app-type';
import { sendJson } from '../http/json';
import { challengeRoutes } from './challenge-routes';
import { groupHabitRoutes } from './habit-routes';
import { memberRoutes } from './member-routes';
import { setNotice } from './notice';
import { listGroups, listPrayers, readGroup } from './overview';
import type { Viewer } from './overview';
import { purgeDeletedGroups } from './purge';
import { groupReadingRoutes } from './reading-routes';
import { startRematch } from './rematch';
import { createGroup, deleteGroup, editGroup, renewCode } from './service';
import { snapshotJson } from './snapshot';

const params = z.object({ id: idSchema });
const response = { 200: groupSchema };

export function groupRoutes(app: App, ctx: Context): void {
  memberRoutes(app, ctx);
  groupHabitRoutes(app, ctx);
  groupReadingRoutes(app, ctx);
  challengeRoutes(app, ctx);
  serveGroupRooms(app, ctx);
  ctx.jobs.every('deleted groups', HOUR_MS, () => purgeDeletedGroups(ctx));

  const viewer = ({ user, protocol, host }: FastifyRequest): Viewer => ({
    user,
    site: ctx.settings.publicUrl ?? `${protocol}://${host}`,
  });

  app.get(
    '/groups',
    { schema: { summary: 'His groups, and those he has asked to join', response: { 200: groupListSchema } } },
    async (request) => ({ items: await listGroups(ctx, viewer(request)), nextCursor: null }),
  );

  app.post('/groups', { schema: { summary: 'Create a group', body: groupInputSchema, response } }, async (request) =>
    readGroup(ctx, viewer(request), await createGroup(ctx, request.user, request.body)),
  );

  app.get('/groups/:id', { schema: { summary: 'A group that he is in', params, response } }, (request) =>
    readGroup(ctx, viewer(request), request.params.id),
  );

  app.patch(
    '/groups/:id',
    { schema: { summary: 'Edit a group (admin)', params, body: groupEditSchema, response } },
    async (request) => {
      await editGroup(ctx, request.user, request.params.id, request.body);
      return readGroup(ctx, viewer(request), request.params.id);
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
    async (request) => {
      await renewCode(ctx, request.user, request.params.id);
      return readGroup(ctx, viewer(request), request.params.id);
    },
  );

  app.post(
    '/groups/:id/rematch',
    {
      schema: {
        summary: 'Go again: a new group for the members of a finished one (admin)',
        params,
        body: rematchInputSchema,
        response,
      },
    },
    async (request) =>
      readGroup(ctx, viewer(request), await startRematch(ctx, request.user, request.params.id, request.body)),
  );

  app.put(
    '/groups/:id/notice',
    { schema: { summary: 'Pin a notice, or take it down (admin)', params, body: noticeInputSchema, response } },
    async (request) => {
      await setNotice(ctx, request.user, request.params.id, request.body.text);
      return readGroup(ctx, viewer(request), request.params.id);
    },
  );

  app.get(
    '/groups/:id/prayers',
    {
      schema: {
        summary: 'The prayer list: open requests, then answered ones',
        params,
        response: { 200: pageSchema(checkInSchema) },
      },
    },
    async ({ user, params: { id } }) => ({ items: await listPrayers(ctx, user, id), nextCursor: null }),
  );

  app.get(
    '/groups/:id/ranking',
    { schema: { summary: 'The ranking of a group', params, response: { 200: rankingSchema } } },
    async ({ user, params: { id } }, reply) => {
      const group = await requireReader(ctx.db, { groupId: id, userId: user.id });
      return sendJson(reply, await rankingJson(ctx, user, group));
    },
  );

  app.get(
    '/groups/:id/snapshot',
    {
      schema: {
        summary: 'A group with the first page of its feed and its ranking, unless they are unchanged',
        params,
        querystring: snapshotQuerySchema,
        response: { 200: snapshotSchema },
      },
    },
    async (request, reply) =>
      sendJson(reply, await snapshotJson(ctx, viewer(request), request.params.id, request.query.revision)),
  );
}
