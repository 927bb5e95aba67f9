import type { Day } from '@mens-social/core/days';
import { pullQuerySchema, pullSchema, type Pull } from '@mens-social/core/sync';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';

export type PullSections = {
  [Name in keyof Pull]: (
    ctx: Context,
    user: SignedInUser,
    from: { cursor?: string; today: Day },
  ) => Promise<Pull[Name]>;
};

export function syncRoutes(app: App, ctx: Context, sections: PullSections): void {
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
        sections.account(ctx, user, { today }),
        sections.reading(ctx, user, { cursor: query.reading, today }),
        sections.notes(ctx, user, { cursor: query.notes, today }),
        sections.habits(ctx, user, { cursor: query.habits, today }),
      ]);
      return { account, reading, notes, habits };
    },
  );
}
