import { DAY_MS } from '@mens-social/core/days';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { photoStore, removeFiles } from './store';

const BATCH = 200;

/** No photo waits as long as a day, so a later time was set by a clock that ran ahead. */
const isDue = (now: number): Expression<SqlBool> => sql`("sweepAt" <= ${now} or "sweepAt" > ${now + DAY_MS})`;

/** An open report holds a photo while its owner and its group are there. It stays due, and goes when the hold ends. */
const isNotHeld = sql<boolean>`("photos"."userId" is null or not exists (
  select 1 from "reports" left join "groups" on "groups"."id" = "reports"."groupId" and "groups"."deletedAt" is null
  where "reports"."photoKey" = "photos"."key" and ("reports"."groupId" is null or "groups"."id" is not null)))`;

/** Of the photos that are due, spares those in use and returns the rest, which nothing can claim from here on. */
async function condemnUnused(trx: Trx, due: string[], now: number): Promise<string[]> {
  const stillDue = trx.updateTable('photos').where('key', 'in', due).where(isDue(now)).where(isNotHeld);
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
    const due = await ctx.db
      .selectFrom('photos')
      .select('key')
      .where(isDue(now))
      .where(isNotHeld)
      .limit(BATCH)
      .execute();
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
