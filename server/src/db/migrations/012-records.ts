import { sql, type Kysely } from 'kysely';
import { key, owner, required } from './columns';

const ROWS_AT_ONCE = 1000;

type OldRow = Record<string, string | number | null>;
type Moved = { record: { id: unknown; [field: string]: unknown }; createdAt?: OldRow[string] };

function note(row: OldRow): Moved {
  const verse = row.verseDate === null ? null : { date: row.verseDate, reference: row.verseReference };
  const record = {
    id: row.id,
    createdAt: row.createdAt,
    text: { value: row.text, at: row.textAt },
    tag: { value: row.tag, at: row.tagAt },
    pinned: { value: row.pinned === 1, at: row.pinnedAt },
    verse: { value: verse, at: row.verseAt },
    answer: { value: null, at: 0 },
    resurface: { value: true, at: 0 },
  };
  return { record, createdAt: row.text === null ? null : row.createdAt };
}

function habit(row: OldRow): Moved {
  if (row.record === null) return { record: { id: row.id, deletedAt: new Date().toISOString() } };
  const record = JSON.parse(String(row.record)) as { id: string; createdAt: string };
  return { record, createdAt: Date.parse(record.createdAt) };
}

const tick = (row: OldRow): Moved => ({
  record: { value: row.done === 1, at: row.editedAt, id: `${row.habitId}/${row.date}` },
});
const read = (row: OldRow): Moved => ({ record: { id: row.date, reference: row.reference, readAt: row.readAt } });
const setting = (row: OldRow): Moved => ({
  record: { value: JSON.parse(String(row.json)), at: Math.max(0, Number(row.editedAt)), id: row.name },
});

async function move(
  db: Kysely<Record<string, OldRow>>,
  table: string,
  order: string[],
  kind: string,
  convert: (row: OldRow) => Moved,
): Promise<void> {
  const columns = sql.join(order.map((column) => sql.ref(column)));
  const first = db.selectFrom(table).selectAll().orderBy(columns).limit(ROWS_AT_ONCE);
  for (let rows = await first.execute(); rows.length > 0;) {
    const moved = rows.map((row) => {
      const { record, createdAt = null } = convert(row);
      return {
        userId: row.userId,
        kind,
        id: String(record.id),
        json: JSON.stringify(record),
        createdAt,
        revision: row.revision ?? 1,
      };
    });
    await db.insertInto('records').values(moved).execute();
    const position = sql.join(order.map((column) => rows.at(-1)?.[column]));
    rows = await first.where(sql<boolean>`(${columns}) > (${position})`).execute();
  }
  await db.schema.dropTable(table).execute();
}

export async function up(database: Kysely<unknown>): Promise<void> {
  const db = database as Kysely<Record<string, OldRow>>;
  const { schema } = db;
  const steps = [
    schema
      .createTable('records')
      .addColumn('userId', 'text', owner)
      .addColumn('kind', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('json', 'text', required)
      .addColumn('cappedTimes', 'text')
      .addColumn('createdAt', 'bigint')
      .addColumn('revision', 'bigint', required)
      .addPrimaryKeyConstraint('recordsKey', ['userId', 'kind', 'id']),
    schema.createIndex('recordsByRevision').on('records').columns(['userId', 'revision']),
    schema
      .createIndex('recordsByAge')
      .on('records')
      .columns(['userId', 'kind', 'createdAt', 'id'])
      .where('createdAt', 'is not', null),
    schema
      .createTable('recordCounts')
      .addColumn('userId', 'text', owner)
      .addColumn('kind', 'text', required)
      .addColumn('live', 'integer', required)
      .addColumn('deleted', 'integer', required)
      .addPrimaryKeyConstraint('recordCountsKey', ['userId', 'kind']),
    schema
      .createTable('habitDays')
      .addColumn('userId', 'text', owner)
      .addColumn('habitId', 'text', required)
      .addColumn('doneDays', 'text', required)
      .addPrimaryKeyConstraint('habitDaysKey', ['userId', 'habitId']),
    schema
      .createTable('epoch')
      .addColumn('only', 'integer', key)
      .addColumn('name', 'text', required)
      .addColumn('lostFrom', 'bigint')
      .addColumn('lostUntil', 'bigint'),
    schema.alterTable('readingStreaks').dropColumn('revision'),
  ];
  for (const step of steps) await step.execute();

  await sql`insert into "recordCounts" select "userId", 'notes', "noteCount", "deletedCount" from notebooks`.execute(
    db,
  );
  await sql`insert into "recordCounts"
    select "userId", 'habits', count(record), count(*) - count(record) from habits group by "userId"`.execute(db);
  await sql`insert into "habitDays" select "userId", id, "doneDays" from habits where "doneDays" is not null`.execute(
    db,
  );
  // Settings had no revision, and take the first.
  await sql`update users set revision = 1 where revision = 0`.execute(db);
  await schema.dropTable('notebooks').execute();
  await move(db, 'notes', ['userId', 'id'], 'notes', note);
  await move(db, 'habitLogs', ['userId', 'habitId', 'date'], 'ticks', tick);
  await move(db, 'habits', ['userId', 'id'], 'habits', habit);
  await move(db, 'verseReads', ['userId', 'date'], 'reads', read);
  await move(db, 'userSettings', ['userId', 'name'], 'settings', setting);
}
