import type { Kysely } from 'kysely';
import { childOf, key, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('groups')
      .addColumn('id', 'text', key)
      .addColumn('name', 'text', required)
      .addColumn('description', 'text', required)
      .addColumn('creatorId', 'text', (column) => column.references('users.id').onDelete('set null'))
      .addColumn('startDate', 'text', required)
      .addColumn('endDate', 'text')
      .addColumn('policy', 'text', required)
      .addColumn('inviteCode', 'text')
      .addColumn('habits', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('deletedAt', 'bigint'),
    // Partial, so that PostgreSQL does not treat a new code as a change of key and hold up check-ins for it.
    schema.createIndex('groupsByCode').on('groups').column('inviteCode').unique().where('inviteCode', 'is not', null),
    schema.createIndex('groupsByCreator').on('groups').column('creatorId'),
    schema.createIndex('groupsDeleted').on('groups').column('deletedAt').where('deletedAt', 'is not', null),
    schema
      .createTable('memberships')
      .addColumn('groupId', 'text', childOf('groups'))
      .addColumn('userId', 'text', childOf('users'))
      .addColumn('role', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('barred', 'integer', required)
      .addColumn('ranked', 'integer', required)
      .addColumn('points', 'integer', required)
      .addColumn('days', 'integer', required)
      .addColumn('lastCheckInDate', 'text')
      .addColumn('joinedAt', 'bigint', required)
      .addPrimaryKeyConstraint('membershipsKey', ['groupId', 'userId']),
    schema.createIndex('membershipsByUser').on('memberships').column('userId'),
    schema
      .createTable('suggestions')
      .addColumn('id', 'text', key)
      .addColumn('groupId', 'text', childOf('groups'))
      .addColumn('userId', 'text', childOf('users'))
      .addColumn('name', 'text', required)
      .addColumn('points', 'integer', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    schema.createIndex('suggestionsByGroup').on('suggestions').columns(['groupId', 'state']),
    schema.createIndex('suggestionsByUser').on('suggestions').column('userId'),
  ];
  for (const step of steps) await step.execute();
}
