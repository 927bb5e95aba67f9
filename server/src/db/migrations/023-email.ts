import type { Kysely } from 'kysely';
import { owner, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('mailboxes')
      .addColumn('userId', 'text', (column) => owner(column).primaryKey())
      .addColumn('email', 'text', required)
      .addColumn('unsubscribeKey', 'text', (column) => column.notNull().unique())
      .addColumn('remindersDueAt', 'bigint')
      .addColumn('activityDueAt', 'bigint', required)
      .addColumn('activityMailedUpTo', 'bigint', required)
      .addColumn('retryAt', 'bigint', required)
      .addColumn('lastSeenAt', 'bigint', required),
    schema.createIndex('mailboxesDue').on('mailboxes').columns(['remindersDueAt', 'userId']),
    schema.alterTable('activity').addColumn('silent', 'integer', (column) => column.notNull().defaultTo(0)),
  ];
  for (const step of steps) await step.execute();
}
