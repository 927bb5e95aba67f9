import { groupStatus } from '@mens-social/core/groups/challenge';
import { addDays } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import { presenceOn } from '@mens-social/core/groups/presence';
import { toInstant } from '@mens-social/core/wire';
import { todayOf } from '../access/membership';
import type { Context } from '../context';
import { notFound } from '../errors';
import { presentCheckIn } from '../feed/cards';
import { rosterOf } from '../feed/roster';
import { rankingState } from '../feed/standings';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';
import { presentHabit, storedHabits } from './habits';
import { ALL_GROUPS, groupsOf, ownCheckIns, prayerRequests } from './overview-queries';

/** A request for groups. `site` is the address that invite links begin with. */
export interface Viewer {
  user: SignedInUser;
  site: string;
}

const REREADS = 2;
/** No event follows this revision, so a phone that holds it will ask again. */
const UNCERTAIN = 0;

type Rows<Query extends (...values: never[]) => unknown> = Awaited<ReturnType<Query>>;

/** What was read for all of his groups at once. */
interface Morning {
  today: string;
  yesterday: string;
  checkIns: Rows<typeof ownCheckIns>;
  prayers: Rows<typeof prayerRequests>;
}

async function presentGroup(
  ctx: Context,
  viewer: Viewer,
  row: Rows<typeof groupsOf>[number],
  day: Morning,
): Promise<Group> {
  const { user, site } = viewer;
  const { id, name, description, creatorId, startDate, endDate, policy, role, revision } = row;
  const { standings, memberCount, requestCount, suggestionCount, exact } = await rosterOf(ctx, row);
  const status = groupStatus(row, day.today);
  const fromOutside: Group = {
    id,
    name,
    description,
    creatorId,
    startDate,
    endDate,
    policy,
    status,
    role,
    memberCount,
    revision,
    createdAt: toInstant(row.createdAt),
    joinedOn: dayIn(user.timezone, row.joinedAt),
    state: 'pending',
    inviteCode: null,
    inviteUrl: null,
    habits: [],
    rank: null,
    points: 0,
    lastCheckInDate: null,
    standing: null,
    today: presenceOn(day.today, [], []),
    todayCheckIn: null,
    yesterdayCheckIn: null,
    rankingState: 'live',
    leader: null,
    winner: null,
    requestCount: 0,
    suggestionCount: 0,
  };
  if (row.state !== 'active') return fromOutside;

  const standing = standings.find(({ userId }) => userId === user.id) ?? null;
  const leader = standings[0]?.points ? standings[0] : null;
  const own = day.checkIns.filter(({ groupId }) => groupId === id).map(presentCheckIn);
  const prayers = day.prayers
    .filter(({ groupId }) => groupId === id)
    .map(({ checkInId, userId, displayName, photoKey }) => ({
      checkInId,
      author: { id: userId, displayName, photoKey },
    }));
  const fromInside: Partial<Group> = {
    // The phone counts on from his rank and the number who are in, so they must be those of this very revision.
    revision: exact ? revision : UNCERTAIN,
    state: 'active',
    inviteCode: row.inviteCode,
    inviteUrl: `${site}/join/${row.inviteCode}`,
    habits: storedHabits(row).map((habit) => presentHabit(id, habit)),
    rank: standing?.rank ?? null,
    points: row.points,
    lastCheckInDate: row.lastCheckInDate,
    standing,
    today: presenceOn(day.today, standings, prayers),
    todayCheckIn: own.find(({ date }) => date === day.today) ?? null,
    yesterdayCheckIn: own.find(({ date }) => date === day.yesterday) ?? null,
    rankingState: await rankingState(ctx, day.today, row),
    leader,
    winner: status === 'finished' ? leader : null,
    ...(role === 'admin' && status === 'active' && { requestCount, suggestionCount }),
  };
  return Object.assign(fromOutside, fromInside);
}

export async function listGroups(ctx: Context, viewer: Viewer, only = ALL_GROUPS, rereads = REREADS): Promise<Group[]> {
  const today = todayOf(ctx, viewer.user);
  const scope = { userId: viewer.user.id, only, today, yesterday: addDays(today, -1) };
  // The revisions are read first, so that nothing is older than they are.
  const rows = await groupsOf(ctx.db, scope);
  const [checkIns, prayers] = await Promise.all([ownCheckIns(ctx.db, scope), prayerRequests(ctx.db, scope)]);
  const day = { ...scope, checkIns, prayers };
  const groups = rows.map(async (row) => {
    const group = await presentGroup(ctx, viewer, row, day);
    return group.revision === UNCERTAIN && rereads > 0 ? listGroups(ctx, viewer, row.id, rereads - 1) : group;
  });
  return (await Promise.all(groups)).flat();
}

export async function readGroup(ctx: Context, viewer: Viewer, groupId: string): Promise<Group> {
  const [group] = await listGroups(ctx, viewer, groupId);
  if (group?.state !== 'active') throw notFound('That group');
  return group;
}
