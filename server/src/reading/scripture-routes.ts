import { referenceSchema, VERSE_LIMITS } from '@mens-social/core/reading/schemas';
import {
  catalogueSchema,
  chapterSchema,
  chaptersSchema,
  parallelExcerptSchema,
  PASSAGES_PER_CALL,
} from '@mens-social/core/scripture/schemas';
import { pageSchema, textSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import { loadLibrary } from '../bibles/library';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { catalogueOf, chaptersOf, passagesOf } from './scripture';
import { bibleChoiceOf } from './translate';

export const askedTranslation = textSchema('The translation', VERSE_LIMITS.translation).optional();

const referencesSchema = z.preprocess(
  (asked) => [asked].flat(),
  z.array(referenceSchema).max(PASSAGES_PER_CALL, `Ask for at most ${PASSAGES_PER_CALL} passages at a time.`),
);

export function scriptureRoutes(app: App, ctx: Context): void {
  app.get(
    '/bibles',
    { schema: { summary: 'The translations that he can choose from', response: { 200: catalogueSchema } } },
    async () => catalogueOf(ctx, await loadLibrary(ctx.db)),
  );

  app.get(
    '/verse/chapter',
    {
      schema: {
        summary: 'The whole chapter around a passage, and any that it runs on into',
        querystring: z.object({ reference: referenceSchema, translation: askedTranslation }),
        response: { 200: chaptersSchema },
      },
    },
    async ({ user, query }) => chaptersOf(query.reference, await bibleChoiceOf(ctx.db, user.id, query.translation)),
  );

  app.get(
    '/verse/chapters',
    {
      schema: {
        summary: 'The chapter in which each `reference` begins',
        querystring: z.object({ reference: referencesSchema, translation: askedTranslation }),
        response: { 200: pageSchema(chapterSchema) },
      },
    },
    async ({ user, query }) => {
      const choice = await bibleChoiceOf(ctx.db, user.id, query.translation);
      const items = query.reference.map((reference) => {
        const { title, translation, verses, highlighted } = chaptersOf(reference, choice);
        return { title, translation, verses, highlighted };
      });
      return { items, nextCursor: null };
    },
  );

  app.get(
    '/verse/passages',
    {
      schema: {
        summary: 'The text of each `reference`, in every translation',
        querystring: z.object({ reference: referencesSchema }),
        response: { 200: pageSchema(parallelExcerptSchema) },
      },
    },
    async ({ user, query }) => ({
      items: passagesOf(query.reference, await bibleChoiceOf(ctx.db, user.id)),
      nextCursor: null,
    }),
  );
}
