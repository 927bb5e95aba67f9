import { oldestListedDay, prayerList } from '@mens-social/core/checkins/prayer';
import type { CheckIn } from '@mens-social/core/checkins/schemas';
import { groupStatus } from '@mens-social/core/groups/challenge';
import { addDays } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import { presenceOn } from '@mens-social/core/groups/presence';
import { heldReadingDays } from '@mens-social/core/groups/readings';
import { weekStart } from '@mens-social/core/groups/schedule';
import { hasPerWeekHabit } from '@mens-social/core/groups/scoring';
import { toInstant } from '@mens-social/core/wire';
import { requireRole, todayOf } from '../access/membership';
import type { Context } from '../context';
import { notFound } from '../errors';
import { presentCheckIn } from '../feed/cards';
import { presentScore, rankingState } from '../feed/standings';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';
import { presentNotice } from './notice';
import {
  ALL_GROUPS,
  groupsOf,
  heldReadings,
  ownCheckIns,
  ownTicks,
  pinnedNotices,
  recentPrayers,
} from './overview-queries';
import type { Scope } from './overview-queries';
import { presentReading } from './readings';
import { presentHabit, scheduleOf, storedHabits } from './stored-habits';
import { standingOf, summaryOf } from './summary';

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
  prayers: Rows<typeof recentPrayers>;
  notices: Rows<typeof pinnedNotices>;
  ticks: Rows<typeof ownTicks>;
  readings: Rows<typeof heldReadings>;
}

async function presentGroup(
  ctx: Context,
  viewer: Viewer,
  row: Rows<typeof groupsOf>[number],
  day: Morning,
): Promise<Group> {
  const { user, site } = viewer;
  const { id, name, description, creatorId, startDate, endDate, policy, role, revision } = row;
  const summary = await summaryOf(ctx, row, day.today);
  const { memberCount, requestCount, suggestionCount, presentCount, shown } = summary;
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
    notice: null,
    prayers: [],
    todayCheckIn: null,
    yesterdayCheckIn: null,
    rankingState: 'live',
    leader: null,
    winner: null,
    requestCount: 0,
    suggestionCount: 0,
  };
  if (row.state !== 'active') return fromOutside;

  const { displayName, photoKey } = user;
  const { points, days, joinedAt, lastCheckInDate, state } = row;
  const score = presentScore({
    userId: user.id,
    displayName,
    photoKey,
    points,
    days,
    joinedAt,
    lastCheckInDate,
    state,
  });
  const standing = row.ranked ? standingOf(score, row.membersAhead, summary) : null;
  const leader = shown[0]?.points ? shown[0] : null;
  const own = day.checkIns.filter(({ groupId }) => groupId === id).map(presentCheckIn);
  const prayers = prayerList(day.prayers.filter(({ groupId }) => groupId === id).map(presentCheckIn), day.today);
  const notice = day.notices.find(({ groupId }) => groupId === id);
  const habits = storedHabits(row).map((habit) => presentHabit(id, habit));
  const readings = day.readings.filter(({ groupId }) => groupId === id).map(presentReading);
  const ticks = hasPerWeekHabit(habits) ? day.ticks.filter(({ groupId }) => groupId === id) : undefined;
  const fromInside: Partial<Group> = {
    // The phone counts on from his rank and the number who are in, so they must be those of this very revision.
    revision: summary.revision === revision ? revision : UNCERTAIN,
    state: 'active',
    inviteCode: row.inviteCode,
    inviteUrl: `${site}/join/${row.inviteCode}`,
    habits,
    readings: readings.length > 0 ? readings : undefined,
    recentCheckIns: ticks?.map((tick) => ({ id: tick.id, date: tick.date, habits: JSON.parse(tick.habits) })),
    rank: standing?.rank ?? null,
    points,
    lastCheckInDate,
    standing,
    today: { ...presenceOn(day.today, shown, prayers), count: presentCount },
    notice: notice ? presentNotice(notice) : null,
    prayers,
    todayCheckIn: own.find(({ date }) => date === day.today) ?? null,
    yesterdayCheckIn: own.find(({ date }) => date === day.yesterday) ?? null,
    rankingState: await rankingState(ctx, day.today, row),
    leader,
    winner: status === 'finished' ? leader : null,
    ...(role === 'admin' && status === 'active' && { requestCount, suggestionCount }),
  };
  return Object.assign(fromOutside, fromInside);
}

function scopeOf(ctx: Context, user: SignedInUser, only: string): Scope {
  const today = todayOf(ctx, user);
  return { userId: user.id, only, today, yesterday: addDays(today, -1), oldestListed: oldestListedDay(today) };
}

export async function listGroups(ctx: Context, viewer: Viewer, only = ALL_GROUPS, rereads = REREADS): Promise<Group[]> {
  const scope = scopeOf(ctx, viewer.user, only);
  // The revisions are read first, so that nothing is older than they are.
  const rows = await groupsOf(ctx.db, scope);
  const needsTicks = rows.some((row) => hasPerWeekHabit(scheduleOf(row).habits));
  const [checkIns, prayers, notices, readings, ticks] = await Promise.all([
    ownCheckIns(ctx.db, scope),
    rows.some((row) => row.hasPrayers) ? recentPrayers(ctx.db, scope) : [],
    rows.some((row) => row.hasNotice) ? pinnedNotices(ctx.db, scope) : [],
    rows.some((row) => row.hasReadings) ? heldReadings(ctx.db, { ...scope, ...heldReadingDays(scope.today) }) : [],
    needsTicks ? ownTicks(ctx.db, { ...scope, since: addDays(weekStart(scope.today), -7) }) : [],
  ]);
  const day = { today: scope.today, yesterday: scope.yesterday, checkIns, prayers, notices, readings, ticks };
  const groups = rows.map(async (row) => {
    const group = await presentGroup(ctx, viewer, row, day);
    return group.revision === UNCERTAIN && rereads > 0 ? listGroups(ctx, viewer, row.id, rereads - 1) : group;
  });
  return (await Promise.all(groups)).flat();
}

export async function listPrayers(ctx: Context, user: SignedInUser, groupId: string): Promise<CheckIn[]> {
  await requireRole(ctx.db, groupId, user.id);
  const scope = scopeOf(ctx, user, groupId);
  return prayerList((await recentPrayers(ctx.db, scope)).map(presentCheckIn), scope.today);
}

export async function readGroup(ctx: Context, viewer: Viewer, groupId: string): Promise<Group> {
  const [group] = await listGroups(ctx, viewer, groupId);
  if (group?.state !== 'active') throw notFound('That group');
  return group;
}
