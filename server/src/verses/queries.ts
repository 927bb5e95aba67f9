import type { Day } from '@mens-social/core/days';
import type { VerseRead } from '@mens-social/core/reading';
import type { Run } from '@mens-social/core/streak';
import { toInstant } from '@mens-social/core/wire';
import type { Db } from '../db/database';
import type { VerseTables } from '../db/tables/verses';

export type ReadRow = Pick<VerseTables['verseReads'], 'date' | 'reference' | 'readAt'>;

export const presentRead = ({ date, reference, readAt }: ReadRow): VerseRead => ({
  date,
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

export const readOn = (db: Db, { userId, date }: { userId: string; date: Day }): Promise<ReadRow[]> =>
  db
    .selectFrom('verseReads')
    .select(['date', 'reference', 'readAt'])
    .where('userId', '=', userId)
    .where('date', '=', date)
    .execute();

const streakRow = (db: Db, { userId }: { userId: string }) =>
  db.selectFrom('readingStreaks').select('runs').where('userId', '=', userId).execute();

export async function loadRuns(db: Db, userId: string): Promise<Run[]> {
  const [row] = await streakRow(db, { userId });
  return row ? (JSON.parse(row.runs) as Run[]) : [];
}

export const insertRead = (
  db: Db,
  { userId, date, reference, readAt, revision }: VerseTables['verseReads'],
): Promise<unknown> => db.insertInto('verseReads').values({ userId, date, reference, readAt, revision }).execute();

export const saveRuns = (db: Db, { userId, runs, revision }: VerseTables['readingStreaks']): Promise<unknown> =>
  db
    .insertInto('readingStreaks')
    .values({ userId, runs, revision })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ runs, revision }))
    .execute();
