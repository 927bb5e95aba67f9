import { pullQuerySchema, pullSchema, type Pull } from '@mens-social/core/sync';
import { pullAccount } from '../accounts/pull';
import type { Context } from '../context';
import { pullHabits } from '../habits/pull';
import type { App } from '../http/app-type';
import { pullNotes } from '../notes/pull';
import { pullReading } from '../verses/pull';
import { dayIn } from '../zones';

export function syncRoutes(app: App, ctx: Context): void {
  app.get(
    '/sync',
    {
      schema: {
        summary: 'What changed in his own data since each cursor',
        querystring: pullQuerySchema,
        response: { 200: pullSchema },
      },
    },
    async ({ user, query }): Promise<Pull> => {
      const today = query.today ?? dayIn(user.timezone, ctx.now());
      const [account, reading, notes, habits] = await Promise.all([
        pullAccount(ctx, user),
        pullReading(ctx, user, { cursor: query.reading, today }),
        pullNotes(ctx, user, { cursor: query.notes }),
        pullHabits(ctx, user, { cursor: query.habits }),
      ]);
      return { account, reading, notes, habits };
    },
  );
}
