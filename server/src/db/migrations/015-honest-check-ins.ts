import type { Kysely } from 'kysely';
import { childOf, key, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema.alterTable('checkIns').addColumn('askPrayer', 'integer', (column) => column.notNull().defaultTo(0)),
    schema
      .createTable('removedCheckIns')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', childOf('users'))
      .addColumn('groupId', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('photoKey', 'text'),
    schema.createIndex('removedCheckInsByMember').on('removedCheckIns').columns(['userId', 'groupId']),
  ];
  for (const step of steps) await step.execute();
}
