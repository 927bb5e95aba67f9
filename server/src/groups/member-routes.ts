import {
  invitationListSchema,
  invitePreviewSchema,
  joinInputSchema,
  joinResultSchema,
  memberEditSchema,
  memberListSchema,
  memberRemovalSchema,
  memberSchema,
} from '@mens-social/core/groups/schemas';
import { idSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { networkOf } from '../http/network';
import { acceptInvitation, endInvitations, listInvitations } from './invitations';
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
    '/invitations',
    { schema: { summary: 'His invitations to go again', response: { 200: invitationListSchema } } },
    async ({ user }) => ({ items: await listInvitations(ctx, user), nextCursor: null }),
  );

  app.post(
    '/invitations/:id/accept',
    {
      schema: {
        summary: 'Accept the invitation to this group',
        params: groupParams,
        response: { 200: joinResultSchema },
      },
    },
    ({ user, params: { id } }) => acceptInvitation(ctx, user, id),
  );

  app.delete(
    '/invitations/:id',
    { schema: { summary: 'Decline the invitation to this group', params: groupParams } },
    async ({ user, params: { id } }, reply) => {
      await ctx.write((trx) => endInvitations(trx, { groupId: id, userId: user.id }));
      return reply.status(204).send();
    },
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
    {
      schema: {
        summary: 'Leave or cancel a request; as an admin, reject or remove',
        params,
        querystring: memberRemovalSchema,
      },
    },
    async ({ user, params: { id, userId }, query }, reply) => {
      await (userId === user.id ? leaveGroup(ctx, user, id) : removeMember(ctx, user, { groupId: id, userId }, query));
      return reply.status(204).send();
    },
  );
}
