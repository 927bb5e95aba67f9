import { randomBytes } from 'node:crypto';
import { HOUR_MS } from '@mens-social/core/days';
import type { UploadedPhoto } from '@mens-social/core/media';
import { createQueue } from '@mens-social/core/queue';
import type { Context } from '../context';
import { RefusalError, signedOut } from '../errors';
import { lockUser } from '../users/revision';
import { fileName, PHOTO_SIZES, photoStore, removeFiles } from './store';

/** With the hourly sweep, an upload that nothing uses is gone well within a day. */
const UNUSED_LIFE_MS = 12 * HOUR_MS;
const MAX_UNUSED_PER_USER = 200;

/** One photo is decoded at a time, which bounds memory and leaves the other cores and pool threads to everyone else. */
const inTurn = createQueue();

export function storeUnavailable(ctx: Context, err: unknown): never {
  ctx.log.error({ err }, 'The photo store failed');
  throw new RefusalError(503, 'photos_unavailable', 'Photos cannot be stored or fetched right now. Try again shortly.');
}

async function refuseHoarding(ctx: Context, userId: string): Promise<void> {
  const { unused } = await ctx.db
    .selectFrom('photos')
    .select((eb) => eb.fn.countAll<number>().as('unused'))
    .where('userId', '=', userId)
    .where('fresh', '=', 1)
    .executeTakeFirstOrThrow();
  if (unused >= MAX_UNUSED_PER_USER)
    throw new RefusalError(429, 'too_many_photos', 'You have sent too many photos without posting them. Try tomorrow.');
}

/** The key is told only once both files are durable, so nothing can point at a photo that is not there. */
export async function uploadPhoto(ctx: Context, userId: string, bytes: Buffer): Promise<UploadedPhoto> {
  await refuseHoarding(ctx, userId);
  // Loaded at the first upload, so that the editor's commands start without the image library.
  const { preparePhoto } = await import('./image');
  const prepared = await inTurn(() => preparePhoto(bytes));
  if (!prepared)
    throw new RefusalError(415, 'not_a_photo', 'That file is not a whole JPEG, PNG or WebP photo of a usual size.');

  const { width, height, placeholder } = prepared;
  const key = randomBytes(16).toString('hex');
  const createdAt = ctx.now();
  const row = { key, userId, width, height, placeholder, fresh: 1, sweepAt: createdAt + UNUSED_LIFE_MS, createdAt };
  await ctx.write(async (trx) => {
    await lockUser(trx, userId);
    await trx.insertInto('photos').values(row).execute();
  });

  const store = photoStore(ctx.settings);
  try {
    for (const size of PHOTO_SIZES) await store.put(fileName(key, size), prepared[size]);
  } catch (error) {
    // Condemned at once, so that retries during an outage do not count against him.
    await ctx.write((trx) => trx.updateTable('photos').set({ userId: null }).where('key', '=', key).execute());
    storeUnavailable(ctx, error);
  }
  // His account may have been deleted meanwhile, and swept before these files were there.
  if (
    !(await ctx.db
      .selectFrom('photos')
      .select('key')
      .where('key', '=', key)
      .where('userId', '=', userId)
      .executeTakeFirst())
  ) {
    await removeFiles(store, key);
    throw signedOut();
  }
  return { photoKey: key, width, height, placeholder };
}
