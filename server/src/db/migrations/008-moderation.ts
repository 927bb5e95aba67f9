import type { Kysely } from 'kysely';
import { key, owner, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('blocks')
      .addColumn('userId', 'text', owner)
      .addColumn('blockedId', 'text', owner)
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('blocksKey', ['userId', 'blockedId']),
    schema.createIndex('blocksByBlocked').on('blocks').columns(['blockedId', 'userId']),
    schema
      .createTable('reports')
      .addColumn('id', 'text', key)
      .addColumn('reporterId', 'text', owner)
      .addColumn('subjectId', 'text', (column) => column.references('users.id').onDelete('cascade'))
      .addColumn('targetType', 'text', required)
      .addColumn('targetId', 'text', required)
      .addColumn('excerpt', 'text', required)
      .addColumn('reason', 'text')
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    schema.createIndex('reportsByReporter').on('reports').column('reporterId'),
    schema.createIndex('reportsBySubject').on('reports').column('subjectId'),
    schema.createIndex('reportsByTarget').on('reports').column('targetId'),
  ];
  for (const step of steps) await step.execute();
}
