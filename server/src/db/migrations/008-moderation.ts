import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

const key: Column = (column) => column.primaryKey().notNull();
const required: Column = (column) => column.notNull();
const user: Column = (column) => column.notNull().references('users.id').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('blocks')
      .addColumn('userId', 'text', user)
      .addColumn('blockedId', 'text', user)
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('blocksKey', ['userId', 'blockedId']),
    schema.createIndex('blocksByBlocked').on('blocks').columns(['blockedId', 'userId']),
    schema
      .createTable('reports')
      .addColumn('id', 'text', key)
      .addColumn('reporterId', 'text', user)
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
