import { groupStatus } from '@mens-social/core/challenge';
import type { Group } from '@mens-social/core/groups';
import { hasCheckedIn } from '@mens-social/core/ranking';
import { toInstant } from '@mens-social/core/wire';
import { sql } from 'kysely';
import { todayOf } from '../access/membership';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import { notFound } from '../errors';
import { findOwnCheckIn } from '../feed/cards';
import { loadRanking } from '../feed/standings';
import type { SignedInUser } from '../signed-in-user';
import { presentHabit, storedHabits } from './habits';

/** A request for groups. `site` is the address that invite links begin with. */
export interface Viewer {
  user: SignedInUser;
  site: string;
}

const countIn = (table: 'memberships' | 'suggestions', state: 'active' | 'pending' | 'open') =>
  sql<number>`(select count(*) from ${sql.table(table)} where "groupId" = "groups"."id" and "state" = ${state})`;

/** All of his groups, or with `only` that one. */
const groupsOf = compileOnce((db, { userId, only }: { userId: string; only: string }) =>
  db
    .selectFrom('memberships as own')
    .innerJoin('groups', 'groups.id', 'own.groupId')
    .selectAll('groups')
    .select(['own.role', 'own.state', 'own.points', 'own.lastCheckInDate'])
    .select([
      countIn('memberships', 'active').as('memberCount'),
      countIn('memberships', 'pending').as('requestCount'),
      countIn('suggestions', 'open').as('suggestionCount'),
    ])
    .where('own.userId', '=', userId)
    .where('own.state', 'in', ['active', 'pending'])
    .where((eb) => eb('own.groupId', '=', only).or(eb.val(only), '=', ''))
    .orderBy('own.joinedAt', 'desc'),
);

type Row = Awaited<ReturnType<typeof groupsOf>>[number];

async function presentGroup(ctx: Context, { user, site }: Viewer, row: Row): Promise<Group> {
  const { id, name, description, creatorId, startDate, endDate, policy, role, memberCount } = row;
  const today = todayOf(ctx, user);
  const status = groupStatus(row, today);
  const fromOutside: Group = {
    ...{ id, name, description, creatorId, startDate, endDate, policy, status, role, memberCount },
    createdAt: toInstant(row.createdAt),
    state: 'pending',
    inviteCode: null,
    inviteUrl: null,
    habits: [],
    rank: null,
    points: 0,
    lastCheckInDate: null,
    todayCheckIn: null,
    rankingState: 'live',
    winner: null,
    requestCount: 0,
    suggestionCount: 0,
  };
  if (row.state !== 'active') return fromOutside;

  const { inviteCode, points, lastCheckInDate, requestCount, suggestionCount } = row;
  const ranking = await loadRanking(ctx, user, row);
  const [leader] = ranking.items;
  return {
    ...fromOutside,
    ...{ state: 'active', inviteCode, points, lastCheckInDate },
    ...(role === 'admin' && status === 'active' && { requestCount, suggestionCount }),
    inviteUrl: `${site}/join/${inviteCode}`,
    habits: storedHabits(row).map((habit) => presentHabit(id, habit)),
    rank: ranking.items.find(({ userId }) => userId === user.id)?.rank ?? null,
    todayCheckIn: hasCheckedIn(row, today)
      ? await findOwnCheckIn(ctx.db, { groupId: id, userId: user.id, date: today })
      : null,
    rankingState: ranking.state,
    winner: status === 'finished' && leader?.points ? leader : null,
  };
}

export async function listGroups(ctx: Context, viewer: Viewer): Promise<Group[]> {
  const groups = [];
  for (const row of await groupsOf(ctx.db, { userId: viewer.user.id, only: '' }))
    groups.push(await presentGroup(ctx, viewer, row));
  return groups;
}

export async function readGroup(ctx: Context, viewer: Viewer, groupId: string): Promise<Group> {
  const [row] = await groupsOf(ctx.db, { userId: viewer.user.id, only: groupId });
  if (row?.state !== 'active') throw notFound('That group');
  return presentGroup(ctx, viewer, row);
}
