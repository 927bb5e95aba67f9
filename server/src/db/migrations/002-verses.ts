import type { Kysely } from 'kysely';
import { owner, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('dailyVerses')
      .addColumn('date', 'text', (column) => column.primaryKey().notNull())
      .addColumn('reference', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('reflection', 'text', required)
      .addColumn('translation', 'text', required),
    schema
      .createTable('publishedVerses')
      .addColumn('date', 'text', required)
      .addColumn('reference', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('reflection', 'text', required)
      .addColumn('translation', 'text', required)
      .addPrimaryKeyConstraint('publishedVersesKey', ['date', 'reference']),
    schema
      .createTable('verseReads')
      .addColumn('userId', 'text', owner)
      .addColumn('date', 'text', required)
      .addColumn('reference', 'text', required)
      .addColumn('readAt', 'bigint', required)
      .addColumn('revision', 'bigint', required)
      .addPrimaryKeyConstraint('verseReadsKey', ['userId', 'date']),
    schema.createIndex('verseReadsByRevision').on('verseReads').columns(['userId', 'revision']),
    schema
      .createTable('readingStreaks')
      .addColumn('userId', 'text', (column) => owner(column).primaryKey())
      .addColumn('runs', 'text', required)
      .addColumn('revision', 'bigint', required),
  ];
  for (const step of steps) await step.execute();
}
