import type { Kysely } from 'kysely';
import { key, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema.alterTable('groups').addColumn('revision', 'bigint', (column) => column.notNull().defaultTo(1)),
    schema.alterTable('groups').addColumn('previousRevision', 'bigint', (column) => column.notNull().defaultTo(1)),
    schema
      .createIndex('checkInsAskingPrayer')
      .on('checkIns')
      .columns(['groupId', 'askPrayer', 'date'])
      .where('askPrayer', '=', 1),
    schema.createTable('relayedEvents').addColumn('id', 'text', key).addColumn('orders', 'text', required),
  ];
  for (const step of steps) await step.execute();
}
