import type { Kysely } from 'kysely';
import { childOf, key, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('bibles')
      .addColumn('id', 'text', key)
      .addColumn('code', 'text', (column) => required(column).unique())
      .addColumn('name', 'text', required)
      .addColumn('notice', 'text', required),
    schema
      .createTable('bibleBooks')
      .addColumn('bibleId', 'text', childOf('bibles'))
      .addColumn('book', 'text', required)
      .addColumn('chapters', 'text', required)
      .addPrimaryKeyConstraint('bibleBooksKey', ['bibleId', 'book']),
    schema.createTable('defaultBible').addColumn('code', 'text', key),
    schema.createTable('verseMonths').addColumn('month', 'text', key).addColumn('edition', 'text', required),
  ];
  for (const step of steps) await step.execute();
}
