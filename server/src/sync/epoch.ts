import { randomBytes } from 'node:crypto';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import type { Version } from './sections';

type Lost = Pick<Tables['epoch'], 'lostFrom' | 'lostUntil'>;

const newEpoch = (lost: Lost): Tables['epoch'] => ({ only: 1, name: randomBytes(8).toString('hex'), ...lost });

export const readEpoch = (db: Db): Promise<Tables['epoch']> =>
  db.selectFrom('epoch').selectAll().executeTakeFirstOrThrow();

/** The epoch is a random name that a restore replaces. Counters can repeat after a restore, so cursors include it. */
export const epochVersion: Version = (db) => db.selectFrom('epoch').select('name');

export async function ensureEpoch(db: Db): Promise<void> {
  const first = newEpoch({ lostFrom: null, lostUntil: null });
  await db
    .insertInto('epoch')
    .values(first)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Makes every earlier cursor invalid, so that each phone sends its records again. */
export async function replaceEpoch(db: Db, lost: Lost): Promise<void> {
  await db.deleteFrom('epoch').execute();
  await db.insertInto('epoch').values(newEpoch(lost)).execute();
}
