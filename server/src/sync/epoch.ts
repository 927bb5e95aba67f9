import { randomBytes } from 'node:crypto';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

type Lost = Pick<Tables['epoch'], 'lostFrom' | 'lostUntil'>;

const newEpoch = (lost: Lost): Tables['epoch'] => ({ only: 1, name: randomBytes(8).toString('hex'), ...lost });

export const readEpoch = (db: Db): Promise<Tables['epoch']> =>
  db.selectFrom('epoch').selectAll().executeTakeFirstOrThrow();

export async function ensureEpoch(db: Db): Promise<void> {
  const first = newEpoch({ lostFrom: null, lostUntil: null });
  await db
    .insertInto('epoch')
    .values(first)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** No cursor from before this is accepted, so every phone sends what it holds again. */
export async function replaceEpoch(db: Db, lost: Lost): Promise<void> {
  await db.deleteFrom('epoch').execute();
  await db.insertInto('epoch').values(newEpoch(lost)).execute();
}
