import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { childOf, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const steps = [
    schema
      .createTable('readings')
      .addColumn('groupId', 'text', childOf('groups'))
      .addColumn('date', 'text', required)
      .addColumn('passages', 'text', required)
      .addColumn('readingId', 'text', required)
      .addColumn('reached', 'integer', required)
      .addPrimaryKeyConstraint('readingsKey', ['groupId', 'date']),
    schema
      .createTable('keptDays')
      .addColumn('groupId', 'text', childOf('groups'))
      .addColumn('date', 'text', required)
      .addColumn('userId', 'text', required)
      .addColumn('habits', 'text', required)
      .addColumn('points', 'integer', required)
      .addPrimaryKeyConstraint('keptDaysKey', ['groupId', 'date', 'userId']),
    schema.createIndex('keptDaysByUser').on('keptDays').column('userId'),
    schema.alterTable('suggestions').addColumn('details', 'text', (column) => column.notNull().defaultTo('{}')),
    schema.alterTable('recapFigures').addColumn('timesKept', 'integer', (column) => column.notNull().defaultTo(0)),
  ];
  for (const step of steps) await step.execute();

  // Every day of an existing group is due.
  await sql`update "recapFigures" set "timesKept" = coalesce((select m."days" from "memberships" m
    where m."groupId" = "recapFigures"."groupId" and m."userId" = "recapFigures"."userId"), 0)`.execute(db);
  // An invitation to go again now points at the new group, and ends with it.
  await sql`update "activity" set "groupId" = (select g."rematchId" from "groups" g where g."id" = "activity"."groupId")
    where "kind" = 'rematch' and "groupId" in (select "id" from "groups" where "rematchId" is not null)`.execute(db);
  await sql`delete from "invitations"
    where "groupId" in (select "id" from "groups" where "deletedAt" is not null or "closedAt" is not null)`.execute(db);
}
