import { groupStatus } from '@mens-social/core/challenge';
import type { Group } from '@mens-social/core/groups';
import { hasCheckedIn } from '@mens-social/core/ranking';
import { toInstant } from '@mens-social/core/wire';
import type { SignedInUser } from '../accounts/sessions';
import { findOwnCheckIn } from '../checkins/cards';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import { notFound } from '../errors';
import { todayOf } from './access';
import { presentHabit, storedHabits } from './habits';
import { loadRanking } from './standings';

/** All of his groups, or with `only` that one. */
const groupsOf = compileOnce((db, { userId, only }: { userId: string; only: string }) =>
  db
    .selectFrom('memberships as own')
    .innerJoin('groups', 'groups.id', 'own.groupId')
    .selectAll('groups')
    .select(['own.role', 'own.state', 'own.points', 'own.lastCheckInDate'])
    .select((eb) => {
      const count = (table: 'memberships' | 'suggestions', state: 'active' | 'pending' | 'open') =>
        eb
          .selectFrom(`${table} as counted`)
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .whereRef('counted.groupId', '=', 'groups.id')
          .where('counted.state', '=', state)
          .$asScalar();
      return [
        count('memberships', 'active').as('memberCount'),
        count('memberships', 'pending').as('requestCount'),
        count('suggestions', 'open').as('suggestionCount'),
      ];
    })
    .where('own.userId', '=', userId)
    .where('own.state', 'in', ['active', 'pending'])
    .where((eb) => eb('own.groupId', '=', only).or(eb.val(only), '=', ''))
    .orderBy('own.joinedAt', 'desc'),
);

type Row = Awaited<ReturnType<typeof groupsOf>>[number];

async function presentGroup(ctx: Context, user: SignedInUser, row: Row): Promise<Group> {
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
  const { publicUrl } = ctx.settings;
  const ranking = await loadRanking(ctx, user, row);
  const [leader] = ranking.items;
  return {
    ...fromOutside,
    ...{ state: 'active', inviteCode, points, lastCheckInDate },
    ...(role === 'admin' && status === 'active' && { requestCount, suggestionCount }),
    inviteUrl: publicUrl ? `${publicUrl}/join/${inviteCode}` : null,
    habits: storedHabits(row).map((habit) => presentHabit(id, habit)),
    rank: ranking.items.find(({ userId }) => userId === user.id)?.rank ?? null,
    todayCheckIn: hasCheckedIn(row, today)
      ? await findOwnCheckIn(ctx.db, { groupId: id, userId: user.id, date: today })
      : null,
    rankingState: ranking.state,
    winner: status === 'finished' && leader?.points ? leader : null,
  };
}

export async function listGroups(ctx: Context, user: SignedInUser): Promise<Group[]> {
  const groups = [];
  for (const row of await groupsOf(ctx.db, { userId: user.id, only: '' }))
    groups.push(await presentGroup(ctx, user, row));
  return groups;
}

export async function readGroup(ctx: Context, user: SignedInUser, groupId: string): Promise<Group> {
  const [row] = await groupsOf(ctx.db, { userId: user.id, only: groupId });
  if (row?.state !== 'active') throw notFound('That group');
  return presentGroup(ctx, user, row);
}
