import type { Context } from '../context';
import type { Trx } from '../db/database';
import { photoStore, removeFiles } from './store';

const BATCH = 200;

/** Of the photos that are due, spares those in use and returns the rest, which nothing can claim from here on. */
async function condemnUnused(trx: Trx, due: string[], now: number): Promise<string[]> {
  const stillDue = trx.updateTable('photos').where('key', 'in', due).where('sweepAt', '<=', now);
  // Locked first, so that a check-in taking or dropping one of them is either seen or made to wait.
  await stillDue.set({ fresh: 0 }).execute();
  await stillDue
    .set({ sweepAt: null })
    .where(({ or, exists, selectFrom }) =>
      or([
        exists(selectFrom('checkIns').select('id').whereRef('checkIns.photoKey', '=', 'photos.key')),
        exists(selectFrom('users').select('id').whereRef('users.photoKey', '=', 'photos.key')),
      ]),
    )
    .execute();
  const condemned = await stillDue.set({ userId: null, placeholder: '' }).returning('key').execute();
  return condemned.map(({ key }) => key);
}

/** Removes every photo that nothing uses. All of its state is in the database, so any later sweep finishes its work. */
export async function sweepPhotos(ctx: Context): Promise<void> {
  const store = photoStore(ctx.settings);
  for (;;) {
    const now = ctx.now();
    const due = await ctx.db.selectFrom('photos').select('key').where('sweepAt', '<=', now).limit(BATCH).execute();
    if (due.length === 0) return;
    const keys = await ctx.write((trx) =>
      condemnUnused(
        trx,
        due.map(({ key }) => key),
        now,
      ),
    );
    for (const key of keys) await removeFiles(store, key);
    if (keys.length > 0) await ctx.write((trx) => trx.deleteFrom('photos').where('key', 'in', keys).execute());
  }
}
