import type { Day } from '@mens-social/core/days';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import { isShownTo } from '../access/blocks';
import { asReader } from '../access/membership';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import { cardsOfHisGroups } from '../feed/cards';

export const ALL_GROUPS = '';

type Scope = { userId: string; only: string; today: Day; yesterday: Day };

const isWanted = (param: Param<Scope>, column: string): Expression<SqlBool> =>
  sql`(${sql.ref(column)} = ${param('only')} or ${param('only')} = ${ALL_GROUPS})`;

export const groupsOf = compileOnce((db, param: Param<Scope>) =>
  db
    .selectFrom('memberships as own')
    .innerJoin('groups', 'groups.id', 'own.groupId')
    .selectAll('groups')
    .select(['own.role', 'own.state', 'own.points', 'own.lastCheckInDate', 'own.joinedAt'])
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
    .where('checkIns.groupId', 'in', (eb) =>
      eb
        .selectFrom('memberships')
        .select('groupId')
        .where('memberships.userId', '=', param('userId'))
        .where(isWanted(param, 'memberships.groupId')),
    ),
);

export const prayerRequests = compileOnce((db, param: Param<Scope>) =>
  db
    .selectFrom(asReader(db, param('userId')))
    .innerJoin('checkIns', 'checkIns.groupId', 'reader.groupId')
    .innerJoin('users', 'users.id', 'checkIns.userId')
    .select(['checkIns.groupId', 'checkIns.id as checkInId', 'userId', 'displayName', 'users.photoKey'])
    .where(isWanted(param, 'reader.groupId'))
    .where('askPrayer', '=', sql.lit(1))
    .where('date', '>=', param('today'))
    .where((eb) => isShownTo(param('userId'), eb.ref('reader.role'), 'checkIns.userId'))
    .orderBy('checkIns.createdAt', 'desc'),
);
