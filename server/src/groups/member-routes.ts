import {
  invitePreviewSchema,
  joinInputSchema,
  joinResultSchema,
  memberEditSchema,
  memberListSchema,
  memberSchema,
} from '@mens-social/core/groups/schemas';
import { idSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { networkOf } from '../http/network';
import { joinByCode } from './joining';
import { leaveGroup, removeMember } from './leaving';
import { editMember, listMembers } from './members';
import { previewInvitation } from './preview';

const groupParams = z.object({ id: idSchema });
const params = groupParams.extend({ userId: idSchema });

export function memberRoutes(app: App, ctx: Context): void {
  app.get(
    '/invites/:code',
    {
      schema: {
        summary: 'The group behind an invite code',
        params: joinInputSchema,
        response: { 200: invitePreviewSchema },
      },
    },
    ({ params: { code }, ip }, reply) => {
      reply.header('cache-control', 'no-store');
      return previewInvitation(ctx, code, networkOf(ip));
    },
  );

  app.post(
    '/groups/join',
    {
      schema: {
        summary: 'Join a group, or ask to, by its code',
        body: joinInputSchema,
        response: { 200: joinResultSchema },
      },
    },
    ({ user, body }) => joinByCode(ctx, user, body.code),
  );

  app.get(
    '/groups/:id/members',
    {
      schema: {
        summary: 'Members, and for an admin the requests',
        params: groupParams,
        response: { 200: memberListSchema },
      },
    },
    async ({ user, params: { id } }) => ({ items: await listMembers(ctx, user, id), nextCursor: null }),
  );

  app.patch(
    '/groups/:id/members/:userId',
    {
      schema: {
        summary: 'Approve or promote (admin)',
        params,
        body: memberEditSchema,
        response: { 200: memberSchema },
      },
    },
    ({ user, params: { id, userId }, body }) => editMember(ctx, user, { groupId: id, userId }, body),
  );

  app.delete(
    '/groups/:id/members/:userId',
    { schema: { summary: 'Leave or cancel a request; as an admin, reject or remove', params } },
    async ({ user, params: { id, userId } }, reply) => {
      await (userId === user.id ? leaveGroup(ctx, user, id) : removeMember(ctx, user, { groupId: id, userId }));
      return reply.status(204).send();
    },
  );
}
