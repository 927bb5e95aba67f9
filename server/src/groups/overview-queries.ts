import type { Day } from '@mens-social/core/days';
import { sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import { membershipsOf } from '../access/membership';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { cardsOfHisGroups, sharpenedBy } from '../feed/cards';
import { noticesShownTo } from './notice';
import { membersAhead } from './summary';

export const ALL_GROUPS = '';

export type Scope = { userId: string; only: string; today: Day; yesterday: Day; oldestListed: Day };

const isWanted = (param: Param<Scope>, column: string): Expression<SqlBool> =>
  sql`(${sql.ref(column)} = ${param('only')} or ${param('only')} = ${ALL_GROUPS})`;

const wantedGroups = (db: Db, param: Param<Scope>) =>
  membershipsOf(db, param('userId')).select('groupId').where(isWanted(param, 'memberships.groupId'));

const groupHas = (table: keyof Tables, condition = sql`true`): RawBuilder<SqlBool> =>
  sql`exists (select 1 from ${sql.table(table)} where "groupId" = "own"."groupId" and ${condition})`;

export const groupsOf = compileOnce((db, param: Param<Scope>) =>
  db
    .selectFrom('memberships as own')
    .innerJoin('groups', 'groups.id', 'own.groupId')
    .select(['id', 'name', 'description', 'creatorId', 'startDate', 'endDate', 'policy', 'inviteCode', 'habits'])
    .select(['revision', 'createdAt'])
    .select(['own.role', 'own.state', 'own.ranked', 'own.points', 'own.days', 'own.lastCheckInDate', 'own.joinedAt'])
    .select(membersAhead.as('membersAhead'))
    .select([
      groupHas('notices').as('hasNotice'),
      groupHas('readings').as('hasReadings'),
      groupHas('checkIns', sql`"prayerDate" >= ${param('oldestListed')}`).as('hasPrayers'),
    ])
    .where('own.userId', '=', param('userId'))
    .where('own.state', 'in', ['active', 'pending'])
    .where(isWanted(param, 'own.groupId'))
    .orderBy('own.joinedAt', 'desc'),
);

export const ownCheckIns = compileOnce((db, param: Param<Scope>) =>
  cardsOfHisGroups(db, param('userId'))
    .where('checkIns.userId', '=', param('userId'))
    // For a list of the two days, PostgreSQL would read his whole history.
    .where('date', '>=', param('yesterday'))
    .where('checkIns.groupId', 'in', wantedGroups(db, param)),
);

/** Every request that can be on a prayer list of his today. */
export const recentPrayers = compileOnce((db, param: Param<Scope>) =>
  cardsOfHisGroups(db, param('userId'))
    .select(sharpenedBy(param('userId')))
    .where('checkIns.groupId', 'in', wantedGroups(db, param))
    .where('prayerDate', '>=', param('oldestListed'))
    .where('prayerState', '!=', sql.lit('closed' as const)),
);

export const pinnedNotices = compileOnce((db, param: Param<Scope>) =>
  noticesShownTo(db, param('userId')).where(isWanted(param, 'groupId')),
);

export const ownTicks = compileOnce((db, param: Param<Scope & { since: Day }>) =>
  db
    .selectFrom('checkIns')
    .select(['groupId', 'id', 'date', 'habits'])
    .where('userId', '=', param('userId'))
    .where('groupId', 'in', wantedGroups(db, param))
    .where('date', '>=', param('since'))
    .orderBy('date'),
);

export const heldReadings = compileOnce((db, param: Param<Scope & { from: Day; to: Day }>) =>
  db
    .selectFrom('readings')
    .select(['groupId', 'date', 'passages'])
    .where('groupId', 'in', wantedGroups(db, param))
    .where('date', '>=', param('from'))
    .where('date', '<=', param('to'))
    .orderBy('date'),
);
