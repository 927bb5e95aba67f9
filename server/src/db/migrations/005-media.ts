import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { key, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('photos')
      .addColumn('key', 'text', key)
      .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
      .addColumn('width', 'integer', required)
      .addColumn('height', 'integer', required)
      .addColumn('placeholder', 'text', required)
      .addColumn('fresh', 'integer', required)
      .addColumn('sweepAt', 'bigint')
      .addColumn('createdAt', 'bigint', required),
    schema.createIndex('photosByUser').on('photos').columns(['userId', 'fresh']),
    schema.createIndex('photosToSweep').on('photos').column('sweepAt').where(sql.ref('sweepAt'), 'is not', null),
  ];
  for (const step of steps) await step.execute();
}
