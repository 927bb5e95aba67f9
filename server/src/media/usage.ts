import { UNKNOWN_PHOTO } from '@mens-social/core/media';
import type { Photo } from '@mens-social/core/media';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { RefusalError } from '../errors';
import { broadcastMember } from '../feed/rooms';

/** Call before a check-in or profile takes this key. Only the uploader may, and the sweep then leaves it alone. */
export async function claimPhoto(trx: Trx, userId: string, key: string): Promise<Photo> {
  const photo = await trx
    .updateTable('photos')
    .set({ fresh: 0, sweepAt: null })
    .where('key', '=', key)
    .where('userId', '=', userId)
    .returning(['width', 'height', 'placeholder'])
    .executeTakeFirst();
  if (!photo) throw new RefusalError(422, UNKNOWN_PHOTO, 'That photo is not on the server. Send it again.');
  return photo;
}

/** Call when something stops using these keys. The next sweep removes those that nothing else uses. */
export async function releasePhotos(ctx: Context, trx: Trx, keys: (string | null)[]): Promise<void> {
  const released = keys.filter((key) => key !== null);
  if (released.length > 0)
    await trx.updateTable('photos').set({ sweepAt: ctx.now() }).where('key', 'in', released).execute();
}

/** Gives a man one of his uploads as his avatar, or none. */
export async function setAvatar(ctx: Context, trx: Trx, userId: string, photoKey: string | null): Promise<void> {
  const before = await trx
    .updateTable('users')
    .set((eb) => ({ photoKey: eb.ref('photoKey') }))
    .where('id', '=', userId)
    .returning('photoKey')
    .executeTakeFirst();
  if (!before || before.photoKey === photoKey) return;
  await broadcastMember(ctx, trx, userId);
  if (photoKey) await claimPhoto(trx, userId, photoKey);
  await trx.updateTable('users').set({ photoKey }).where('id', '=', userId).execute();
  await releasePhotos(ctx, trx, [before.photoKey]);
}
