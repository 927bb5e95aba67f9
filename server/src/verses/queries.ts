import type { Day } from '@mens-social/core/days';
import type { VerseRead } from '@mens-social/core/reading';
import type { Run } from '@mens-social/core/streak';
import { toInstant } from '@mens-social/core/wire';
import { compileOnce } from '../db/compile-once';
import type { Db } from '../db/database';
import type { VerseTables } from '../db/tables/verses';

export type ReadRow = Pick<VerseTables['verseReads'], 'date' | 'reference' | 'readAt'>;

export const presentRead = ({ date, reference, readAt }: ReadRow): VerseRead => ({
  date,
  reference,
  readAt: toInstant(readAt),
});

export const editorsVerses = compileOnce((db, { from, to }: { from: Day; to: Day }) =>
  db.selectFrom('dailyVerses').selectAll().where('date', '>=', from).where('date', '<=', to).orderBy('date'),
);

export const publishedVerse = compileOnce((db, { date, reference }: { date: Day; reference: string }) =>
  db.selectFrom('publishedVerses').selectAll().where('date', '=', date).where('reference', '=', reference),
);

export const readOn = compileOnce((db, { userId, date }: { userId: string; date: Day }) =>
  db
    .selectFrom('verseReads')
    .select(['date', 'reference', 'readAt'])
    .where('userId', '=', userId)
    .where('date', '=', date),
);

const streakRow = compileOnce((db, { userId }: { userId: string }) =>
  db.selectFrom('readingStreaks').select('runs').where('userId', '=', userId),
);

export async function loadRuns(db: Db, userId: string): Promise<Run[]> {
  const [row] = await streakRow(db, { userId });
  return row ? (JSON.parse(row.runs) as Run[]) : [];
}

export const insertRead = compileOnce((db, { userId, date, reference, readAt, revision }: VerseTables['verseReads']) =>
  db.insertInto('verseReads').values({ userId, date, reference, readAt, revision }),
);

export const saveRuns = compileOnce((db, { userId, runs, revision }: VerseTables['readingStreaks']) =>
  db
    .insertInto('readingStreaks')
    .values({ userId, runs, revision })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ runs, revision })),
);
