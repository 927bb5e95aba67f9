import type { UserSettings } from '@mens-social/core/accounts/schemas';
import type { Day } from '@mens-social/core/days';
import { weekStart } from '@mens-social/core/groups/schedule';
import { hasPerWeekHabit, type TickedDay } from '@mens-social/core/groups/scoring';
import type { ReminderFacts, ReminderGroup } from '@mens-social/core/reminders/plan';
import { membershipsOf } from '../access/membership';
import type { Db } from '../db/database';
import { scheduled, storedHabits } from '../groups/stored-habits';
import { loadRuns } from '../reading/queries';

async function ticksSince(db: Db, groupId: string, userId: string, since: Day): Promise<TickedDay[]> {
  const rows = await db
    .selectFrom('checkIns')
    .select(['date', 'habits'])
    .where((eb) => eb.and({ groupId, userId }))
    .where('date', '>=', since)
    .execute();
  return rows.map(({ date, habits }) => ({ date, habits: JSON.parse(habits) }));
}

async function groupsFrom(db: Db, userId: string, from: Day): Promise<ReminderGroup[]> {
  const rows = await membershipsOf(db, userId)
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .select(['groups.id', 'name', 'startDate', 'endDate', 'habits', 'lastCheckInDate'])
    .where((eb) => eb('endDate', 'is', null).or('endDate', '>=', from))
    .execute();
  return Promise.all(
    rows.map(async ({ lastCheckInDate, ...group }) => {
      const habits = storedHabits(group).map(scheduled);
      const recentCheckIns = hasPerWeekHabit(habits) ? await ticksSince(db, group.id, userId, weekStart(from)) : [];
      return { ...group, habits, recentCheckIns, checkedInOn: lastCheckInDate ? [lastCheckInDate] : [] };
    }),
  );
}

/** What his phone would give the planner, for the days that begin with `from`. */
export async function loadReminderFacts(
  db: Db,
  userId: string,
  from: Day,
  known: { settings: UserSettings; hasVerse(day: Day): boolean },
): Promise<ReminderFacts> {
  const runs = await loadRuns(db, userId);
  return {
    ...known,
    hasRead: (day) => runs.some(({ first, last }) => first <= day && day <= last),
    groups: known.settings.groupReminderOn ? await groupsFrom(db, userId, from) : [],
  };
}
