import type { Day } from '@mens-social/core/days';
import type { VerseRead } from '@mens-social/core/reading/schemas';
import type { Read } from '@mens-social/core/records/read';
import type { UnbrokenDays } from '@mens-social/core/reading/streak';
import { toInstant } from '@mens-social/core/wire';
import type { Db } from '../db/database';
import type { VerseTables } from '../db/tables/verses';

export const presentRead = ({ id, reference, readAt }: Read): VerseRead => ({
  date: id,
  reference,
  readAt: toInstant(readAt),
});

export const editorsVerses = (db: Db, { from, to }: { from: Day; to: Day }): Promise<VerseTables['dailyVerses'][]> =>
  db.selectFrom('dailyVerses').selectAll().where('date', '>=', from).where('date', '<=', to).orderBy('date').execute();

export const publishedVerse = (
  db: Db,
  { date, reference }: { date: Day; reference: string },
): Promise<VerseTables['publishedVerses'][]> =>
  db.selectFrom('publishedVerses').selectAll().where('date', '=', date).where('reference', '=', reference).execute();

const streakRow = (db: Db, { userId }: { userId: string }) =>
  db.selectFrom('readingStreaks').select('runs').where('userId', '=', userId).execute();

export async function loadRuns(db: Db, userId: string): Promise<UnbrokenDays[]> {
  const [row] = await streakRow(db, { userId });
  return row ? (JSON.parse(row.runs) as UnbrokenDays[]) : [];
}

export const saveRuns = (db: Db, userId: string, runs: UnbrokenDays[]): Promise<unknown> =>
  db
    .insertInto('readingStreaks')
    .values({ userId, runs: JSON.stringify(runs) })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ runs: JSON.stringify(runs) }))
    .execute();
