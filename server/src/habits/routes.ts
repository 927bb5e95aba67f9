import { createHabitSchema, editHabitSchema, habitSchema, putTickSchema } from '@mens-social/core/habits/schemas';
import { dayTickSchema } from '@mens-social/core/records/tick';
import { daySchema, idSchema, pageSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { createHabit, deleteHabit, editHabit, listHabits, putLog } from './service';

const params = z.object({ id: idSchema });

export function habitRoutes(app: App, ctx: Context): void {
  app.get(
    '/habits',
    {
      schema: {
        summary: 'His personal habits, archived ones too, in one page',
        response: { 200: pageSchema(habitSchema) },
      },
    },
    async ({ user }) => ({ items: await listHabits(ctx, user), nextCursor: null }),
  );

  app.post(
    '/habits',
    { schema: { summary: 'Add a personal habit', body: createHabitSchema, response: { 201: habitSchema } } },
    async ({ user, body }, reply) => reply.code(201).send(await createHabit(ctx, user, body)),
  );

  app.patch(
    '/habits/:id',
    {
      schema: {
        summary: 'Rename, archive or restore a habit, or change its weekdays from that day on',
        params,
        body: editHabitSchema,
        response: { 200: habitSchema },
      },
    },
    ({ user, params: { id }, body }) => editHabit(ctx, user, id, body),
  );

  app.delete('/habits/:id', { schema: { summary: 'Erase a habit and its logs', params } }, async (request, reply) => {
    await deleteHabit(ctx, request.user, request.params.id);
    return reply.code(204).send();
  });

  app.put(
    '/habits/:id/logs/:date',
    {
      schema: {
        summary: 'Mark a day done or not done; the latest edit wins',
        params: params.extend({ date: daySchema }),
        body: putTickSchema,
        response: { 200: dayTickSchema },
      },
    },
    (request) => putLog(ctx, request.user, request.params, request.body),
  );
}
