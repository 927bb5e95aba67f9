import {
  dailyVerseSchema,
  readInputSchema,
  referenceSchema,
  streakSchema,
  verseTodaySchema,
} from '@mens-social/core/reading/schemas';
import { parallelVerseSchema } from '@mens-social/core/scripture/schemas';
import { daySchema, pageSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { recordRead } from './reads';
import { askedTranslation, scriptureRoutes } from './scripture-routes';
import { verseOfDay, versesOfMonth, verseToday } from './service';
import { bibleChoiceOf } from './translate';

export function verseRoutes(app: App, ctx: Context): void {
  app.get(
    '/verse/today',
    { schema: { summary: 'The verse of his day, and his streak', response: { 200: verseTodaySchema } } },
    ({ user }) => verseToday(ctx, user),
  );

  app.post(
    '/verse/read',
    {
      schema: {
        summary: 'Record a day as read',
        body: readInputSchema,
        response: { 200: z.object({ streak: streakSchema }) },
      },
    },
    ({ user, body }) => recordRead(ctx, user, body),
  );

  app.get(
    '/verse/days/:date',
    {
      schema: {
        summary: 'The verse of a day as he was shown it, or as it was given under `reference`',
        params: z.object({ date: daySchema }),
        querystring: z.object({ reference: referenceSchema.optional(), translation: askedTranslation }),
        response: { 200: dailyVerseSchema },
      },
    },
    ({ user, params, query }) => verseOfDay(ctx, user, params.date, query),
  );

  app.get(
    '/verse/months/:month',
    {
      schema: {
        summary: 'The verse planned for each day of a month, in every translation',
        params: z.object({ month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Write the month as YYYY-MM.') }),
        response: { 200: pageSchema(parallelVerseSchema) },
      },
    },
    async ({ user, params }) => ({
      items: await versesOfMonth(ctx, await bibleChoiceOf(ctx.db, user.id), params.month),
      nextCursor: null,
    }),
  );

  scriptureRoutes(app, ctx);
}
