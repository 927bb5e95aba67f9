import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { childOf, key, owner, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema.alterTable('groups').addColumn('closedAt', 'bigint'),
    schema.alterTable('groups').addColumn('rematchId', 'text'),
    schema.createIndex('groupsToClose').on('groups').column('endDate').where(sql.ref('closedAt'), 'is', null),
    schema.alterTable('memberships').addColumn('declinedAt', 'bigint'),
    schema.alterTable('memberships').addColumn('toldOfEndAt', 'bigint'),
    schema
      .createTable('invitations')
      .addColumn('groupId', 'text', childOf('groups'))
      .addColumn('userId', 'text', owner)
      .addPrimaryKeyConstraint('invitationsKey', ['groupId', 'userId']),
    schema.createIndex('invitationsByUser').on('invitations').column('userId'),
    schema
      .createTable('formerPlaces')
      .addColumn('id', 'text', key)
      .addColumn('groupId', 'text', childOf('groups'))
      .addColumn('points', 'integer', required)
      .addColumn('days', 'integer', required)
      .addColumn('joinedAt', 'bigint', required),
    schema.createIndex('formerPlacesByGroup').on('formerPlaces').column('groupId'),
    schema
      .createTable('recaps')
      .addColumn('groupId', 'text', (column) => childOf('groups')(column).primaryKey())
      .addColumn('revision', 'bigint')
      .addColumn('totals', 'text', required)
      .addColumn('pictured', 'text', required),
    schema
      .createTable('recapFigures')
      .addColumn('groupId', 'text', childOf('groups'))
      .addColumn('userId', 'text', owner)
      .addColumn('longestRun', 'integer', required)
      .addColumn('sharpensGiven', 'integer', required)
      .addPrimaryKeyConstraint('recapFiguresKey', ['groupId', 'userId']),
    schema.createIndex('recapFiguresByUser').on('recapFigures').column('userId'),
  ];
  for (const step of steps) await step.execute();
}
