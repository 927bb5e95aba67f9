import { randomUUID } from 'node:crypto';
import type { Translation } from '@mens-social/core/scripture/schemas';
import type { Context } from '../context';
import { OperatorError } from '../errors';
import type { Bible, Book } from './bible';
import { findBible, loadLibrary, SHIPPED } from './library';

/** A phone holds the daily verses in every translation, so their number is bounded. */
const MOST_IMPORTED = 10;

/** Stores a whole translation or none of it. It says whether one with the same code was replaced. */
export async function storeBible(ctx: Context, translation: Translation, books: Map<string, Book>): Promise<boolean> {
  const { code } = translation;
  if (findBible(SHIPPED, code)) throw new OperatorError(`The ${code} comes with the server. Choose another code.`);
  const id = randomUUID();
  const rows = [...books].map(([book, chapters]) => ({ bibleId: id, book, chapters: JSON.stringify(chapters) }));
  return ctx.write(async (trx) => {
    const replaced = await trx.deleteFrom('bibles').where('code', '=', code).returning('id').execute();
    if ((await trx.selectFrom('bibles').select('id').execute()).length >= MOST_IMPORTED)
      throw new OperatorError(`At most ${MOST_IMPORTED} Bibles can be imported. Make room with "bibles remove".`);
    await trx
      .insertInto('bibles')
      .values({ id, ...translation })
      .execute();
    await trx.insertInto('bibleBooks').values(rows).execute();
    return replaced.length > 0;
  });
}

async function bibleNamed(ctx: Context, written: string): Promise<Bible> {
  const library = await loadLibrary(ctx.db);
  const bible = findBible(library, written);
  if (bible) return bible;
  throw new OperatorError(`There is no Bible "${written}", only ${library.bibles.map(({ code }) => code).join(', ')}.`);
}

export async function setDefaultBible(ctx: Context, written: string): Promise<Bible> {
  const bible = await bibleNamed(ctx, written);
  await ctx.write(async (trx) => {
    await trx.deleteFrom('defaultBible').execute();
    await trx.insertInto('defaultBible').values({ code: bible.code }).execute();
  });
  return bible;
}

export async function removeBible(ctx: Context, written: string): Promise<Bible> {
  const bible = await bibleNamed(ctx, written);
  if (SHIPPED.bibles.includes(bible)) throw new OperatorError(`The ${bible.code} comes with the server, and stays.`);
  await ctx.write(async (trx) => {
    await trx.deleteFrom('bibles').where('code', '=', bible.code).execute();
    await trx.deleteFrom('defaultBible').where('code', '=', bible.code).execute();
  });
  return bible;
}
