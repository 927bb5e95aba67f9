import {
  chapterSchema,
  dailyVerseSchema,
  readBatchSchema,
  readInputSchema,
  readOutcomeSchema,
  referenceSchema,
  streakSchema,
  verseTodaySchema,
} from '@mens-social/core/reading';
import { daySchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { recordReads } from './reads';
import { chapterOf, recordRead, verseOfDay, verseToday } from './service';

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

  app.post(
    '/verse/reads',
    {
      schema: {
        summary: 'Record days read offline, each accepted or refused by itself',
        body: readBatchSchema,
        response: { 200: readOutcomeSchema },
      },
    },
    ({ user, body }) => recordReads(ctx, user, body.reads),
  );

  app.get(
    '/verse/days/:date',
    {
      schema: {
        summary: 'The verse of a day as he was shown it, or as it was given under `reference`',
        params: z.object({ date: daySchema }),
        querystring: z.object({ reference: referenceSchema.optional() }),
        response: { 200: dailyVerseSchema },
      },
    },
    ({ user, params, query }) => verseOfDay(ctx, user, params.date, query.reference),
  );

  app.get(
    '/verse/chapter',
    {
      schema: {
        summary: 'The whole chapter around a passage',
        querystring: z.object({ reference: referenceSchema }),
        response: { 200: chapterSchema },
      },
    },
    async ({ query }) => chapterOf(query.reference),
  );
}
