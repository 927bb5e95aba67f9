import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { childOf, key, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const steps = [
    schema
      .createTable('notices')
      .addColumn('id', 'text', key)
      .addColumn('groupId', 'text', (column) => childOf('groups')(column).unique())
      .addColumn('authorId', 'text', childOf('users'))
      .addColumn('text', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    schema.createIndex('noticesByAuthor').on('notices').column('authorId'),
    ...['prayerState', 'prayerAnswer', 'prayerDate'].map((name) =>
      schema.alterTable('checkIns').addColumn(name, 'text'),
    ),
    schema
      .createIndex('checkInsByPrayerDate')
      .on('checkIns')
      .columns(['groupId', 'prayerDate'])
      .where(sql.ref('prayerDate'), 'is not', null),
  ];
  for (const step of steps) await step.execute();
  // Nobody who asked for prayer before there was a list expected his request to stay on one.
  await sql`update "checkIns" set "prayerState" = 'closed', "prayerDate" = "date" where "askPrayer" = 1`.execute(db);
  await schema.dropIndex('checkInsAskingPrayer').execute();
}
