import { type Kysely, sql } from 'kysely';
import { owner, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('notes')
      .addColumn('userId', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('text', 'text')
      .addColumn('textAt', 'bigint', required)
      .addColumn('tag', 'text')
      .addColumn('tagAt', 'bigint', required)
      .addColumn('pinned', 'integer', required)
      .addColumn('pinnedAt', 'bigint', required)
      .addColumn('verseDate', 'text')
      .addColumn('verseReference', 'text')
      .addColumn('verseAt', 'bigint', required)
      .addColumn('cappedEdits', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('revision', 'bigint', required)
      .addPrimaryKeyConstraint('notesKey', ['userId', 'id']),
    schema.createIndex('notesByRevision').on('notes').columns(['userId', 'revision']),
    schema
      .createIndex('liveNotesByAge')
      .on('notes')
      .columns(['userId', 'createdAt', 'id'])
      .where(sql.ref('text'), 'is not', null),
    schema
      .createTable('notebooks')
      .addColumn('userId', 'text', (column) => owner(column).primaryKey())
      .addColumn('noteCount', 'integer', required),
  ];
  for (const step of steps) await step.execute();
}
