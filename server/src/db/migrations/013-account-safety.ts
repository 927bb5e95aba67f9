import type { Kysely } from 'kysely';
import { key, owner, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('erasures')
      .addColumn('userId', 'text', (column) => owner(column).primaryKey())
      .addColumn('eraseComments', 'integer', required),
    schema.createTable('endedSessions').addColumn('tokenHash', 'text', key).addColumn('reason', 'text', required),
    // The export reads these in order, a slice at a time.
    ...['comments', 'sharpens', 'suggestions'].flatMap((table) => [
      schema.dropIndex(`${table}ByUser`),
      schema.createIndex(`${table}ByUser`).on(table).columns(['userId', 'createdAt']),
    ]),
    schema.createIndex('photosByAge').on('photos').columns(['userId', 'createdAt']),
  ];
  for (const step of steps) await step.execute();
}
