import { MINUTE_MS } from '@mens-social/core/days';
import { challengeDatesSchema, joinResultSchema, uncountedSchema } from '@mens-social/core/groups/schemas';
import { checkInDaysSchema, daysQuerySchema, habitCountsSchema } from '@mens-social/core/groups/board';
import { recapSchema } from '@mens-social/core/groups/recap';
import { idSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import { requireReader } from '../feed/reader';
import type { App } from '../http/app-type';
import { sendJson } from '../http/json';
import { closeChallenges } from './closing';
import { countLeftOut } from './dates';
import { countHabits, daysJson } from './days';
import { encourage } from './encouragement';
import { readRecap } from './recap';
import { joinRematch } from './rematch';

const params = z.object({ id: idSchema });

/** How a challenge is going, and how it ends. */
export function challengeRoutes(app: App, ctx: Context): void {
  ctx.jobs.every('finished challenges', MINUTE_MS, () => closeChallenges(ctx));

  app.get(
    '/groups/:id/days',
    {
      schema: {
        summary: 'Who checked in on which days',
        params,
        querystring: daysQuerySchema,
        response: { 200: checkInDaysSchema },
      },
    },
    async ({ user, params: { id }, query }, reply) => {
      const group = await requireReader(ctx.db, { groupId: id, userId: user.id });
      return sendJson(reply, [await daysJson(ctx, group, query)]);
    },
  );

  app.get(
    '/groups/:id/members/:userId/habits',
    {
      schema: {
        summary: 'How often one man has done each habit',
        params: params.extend({ userId: idSchema }),
        response: { 200: habitCountsSchema },
      },
    },
    async ({ user, params: { id, userId } }) => ({
      items: await countHabits(ctx, user, { groupId: id, userId }),
      nextCursor: null,
    }),
  );

  app.post(
    '/groups/:id/members/:userId/encouragement',
    {
      schema: {
        summary: 'Send "Thinking of you" to a man who has gone quiet',
        params: params.extend({ userId: idSchema }),
      },
    },
    async ({ user, params: { id, userId } }, reply) => {
      await encourage(ctx, user, { groupId: id, userId });
      return reply.status(204).send();
    },
  );

  app.get(
    '/groups/:id/uncounted',
    {
      schema: {
        summary: 'How many check-ins other dates would leave out (admin)',
        params,
        querystring: challengeDatesSchema,
        response: { 200: uncountedSchema },
      },
    },
    ({ user, params: { id }, query }) => countLeftOut(ctx.db, { groupId: id, userId: user.id }, query),
  );

  app.get(
    '/groups/:id/recap',
    { schema: { summary: 'The totals of a challenge, and his own', params, response: { 200: recapSchema } } },
    ({ user, params: { id } }) => readRecap(ctx, user, id),
  );

  app.post(
    '/groups/:id/rematch/join',
    { schema: { summary: 'Accept the invitation to go again', params, response: { 200: joinResultSchema } } },
    ({ user, params: { id } }) => joinRematch(ctx, user, id),
  );
}
