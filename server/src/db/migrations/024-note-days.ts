import { sql, type Kysely } from 'kysely';
import { dayIn } from '../../zones';

const ROWS_AT_ONCE = 1000;

interface Tables {
  records: { userId: string; kind: string; id: string; json: string; revision: number };
  users: { id: string; timezone: string };
}

/** Gives every note its day of writing, by its owner's zone. An updated app pulls all records again, so no revision rises. */
export async function up(database: Kysely<unknown>): Promise<void> {
  const db = database as Kysely<Tables>;
  const first = db
    .selectFrom('records')
    .innerJoin('users', 'users.id', 'records.userId')
    .select(['userId', 'kind', 'records.id', 'json', 'records.revision', 'timezone'])
    .where('kind', '=', 'notes')
    .orderBy('userId')
    .orderBy('kind')
    .orderBy('records.id')
    .limit(ROWS_AT_ONCE);
  for (let rows = await first.execute(); rows.length > 0;) {
    const dated = rows.map(({ timezone, ...row }) => {
      const { id, createdAt, ...fields } = JSON.parse(row.json) as { id: string; createdAt: number };
      return { ...row, json: JSON.stringify({ id, createdAt, day: dayIn(timezone, createdAt), ...fields }) };
    });
    await db
      .insertInto('records')
      .values(dated)
      .onConflict((conflict) =>
        conflict.columns(['userId', 'kind', 'id']).doUpdateSet(({ ref }) => ({ json: ref('excluded.json') })),
      )
      .execute();
    const last = rows.at(-1);
    rows = await first
      .where(sql<boolean>`("userId", kind, records.id) > (${last?.userId}, 'notes', ${last?.id})`)
      .execute();
  }
}
