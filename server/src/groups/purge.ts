import type { Context } from '../context';
import type { Trx } from '../db/database';
import { sweepPhotos } from '../media/sweep';
import { releasePhotos } from '../media/usage';

/** Small enough that other writes never wait long. */
const BATCH = 200;

/** True while there is more to purge. */
async function purgeBatch(ctx: Context, trx: Trx, groupId: string): Promise<boolean> {
  const purged = await trx
    .deleteFrom('checkIns')
    .where('id', 'in', trx.selectFrom('checkIns').select('id').where('groupId', '=', groupId).limit(BATCH))
    .returning('photoKey')
    .execute();
  await releasePhotos(
    ctx,
    trx,
    purged.map(({ photoKey }) => photoKey),
  );
  if (purged.length === 0) await trx.deleteFrom('groups').where('id', '=', groupId).execute();
  return purged.length > 0;
}

/** Erases what deleted groups still hold, their photos included. */
export async function purgeDeletedGroups(ctx: Context): Promise<void> {
  const groups = await ctx.db.selectFrom('groups').select('id').where('deletedAt', 'is not', null).execute();
  for (const { id } of groups) while (await ctx.write((trx) => purgeBatch(ctx, trx, id)));
  if (groups.length > 0) await sweepPhotos(ctx);
}
