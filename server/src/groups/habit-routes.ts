import {
  groupHabitEditSchema,
  groupHabitInputSchema,
  groupHabitSchema,
  suggestionAnswerSchema,
  suggestionListSchema,
  suggestionSchema,
} from '@mens-social/core/groups/schemas';
import { idSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { addHabit, editHabit } from './habits';
import { answerSuggestion, listSuggestions, suggestHabit } from './suggestions';

const params = z.object({ id: idSchema });

export function groupHabitRoutes(app: App, ctx: Context): void {
  app.post(
    '/groups/:id/habits',
    {
      schema: {
        summary: 'Add a habit (admin)',
        params,
        body: groupHabitInputSchema,
        response: { 200: groupHabitSchema },
      },
    },
    ({ user, params: { id }, body }) => addHabit(ctx, user, id, body),
  );

  app.patch(
    '/groups/:id/habits/:habitId',
    {
      schema: {
        summary: 'Edit, retire or restore a habit (admin)',
        params: params.extend({ habitId: idSchema }),
        body: groupHabitEditSchema,
        response: { 200: groupHabitSchema },
      },
    },
    (request) => editHabit(ctx, request.user, request.params, request.body),
  );

  app.get(
    '/groups/:id/suggestions',
    {
      schema: {
        summary: 'Open suggestions, and his own answered ones',
        params,
        response: { 200: suggestionListSchema },
      },
    },
    async ({ user, params: { id } }) => ({ items: await listSuggestions(ctx, user, id), nextCursor: null }),
  );

  app.post(
    '/groups/:id/suggestions',
    {
      schema: { summary: 'Suggest a habit', params, body: groupHabitInputSchema, response: { 200: suggestionSchema } },
    },
    ({ user, params: { id }, body }) => suggestHabit(ctx, user, id, body),
  );

  app.patch(
    '/groups/:id/suggestions/:suggestionId',
    {
      schema: {
        summary: 'Accept or decline a suggestion (admin)',
        params: params.extend({ suggestionId: idSchema }),
        body: suggestionAnswerSchema,
        response: { 200: suggestionSchema },
      },
    },
    (request) => answerSuggestion(ctx, request.user, request.params, request.body),
  );
}
