import type { Kysely } from 'kysely';
import { required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('habits')
      .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade').notNull())
      .addColumn('id', 'text', required)
      .addColumn('record', 'text')
      .addColumn('cappedTimes', 'text', required)
      .addColumn('revision', 'bigint', required)
      .addPrimaryKeyConstraint('habitsKey', ['userId', 'id']),
    schema.createIndex('habitsByRevision').on('habits').columns(['userId', 'revision']),
    schema
      .createTable('habitLogs')
      .addColumn('userId', 'text', required)
      .addColumn('habitId', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('done', 'integer', required)
      .addColumn('editedAt', 'bigint', required)
      .addColumn('revision', 'bigint', required)
      .addPrimaryKeyConstraint('habitLogsKey', ['userId', 'habitId', 'date'])
      .addForeignKeyConstraint('habitLogsHabit', ['userId', 'habitId'], 'habits', ['userId', 'id'], (key) =>
        key.onDelete('cascade'),
      ),
    schema.createIndex('habitLogsByRevision').on('habitLogs').columns(['userId', 'revision']),
  ];
  for (const step of steps) await step.execute();
}
