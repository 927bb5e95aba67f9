import { doneHabitSchema } from '@mens-social/core/checkins/content';
import { addDays, localDay, type Day } from '@mens-social/core/days';
import { scheduledHabitSchema } from '@mens-social/core/groups/schedule';
import { tickedDaySchema } from '@mens-social/core/groups/scoring';
import { planReminders, remindersOn, type ReminderFacts, type ReminderGroup } from '@mens-social/core/reminders/plan';
import { z } from 'zod';
import { tolerate } from '@/api/errors';
import { deviceNow } from '@/platform/device';
import { push } from '@/platform/push';
import type { LocalNotification } from '@/platform/push-channel';
import { checkInWrites } from '@/store/checkins/writes';
import { groupsQuery } from '@/queries/groups';
import { createAccountStore } from '@/sync/account-store';
import { queryClient } from '@/queries/client';
import { plannedVerse } from '@/store/reading/plan';
import { isDayRead } from '@/store/reading/reads';
import { useSettings } from '@/store/settings';

/** Stands for the habits of a group that was logged before habits had schedules. */
const DAILY_HABIT = { id: '', name: '', points: 1, active: true };

const reminderLogSchema = z.object({
  /** When each pending reminder is due, by id. The system does not say what went off while the app was closed. */
  scheduled: z.record(z.string(), z.number()),
  fired: z.array(z.string()),
  /** His groups as last seen, since the query cache may drop them. */
  groups: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      startDate: z.string(),
      endDate: z.string().nullable(),
      checkedInOn: z.array(z.string()),
      habits: z.array(scheduledHabitSchema.extend(doneHabitSchema.shape)).default([DAILY_HABIT]),
      recentCheckIns: z.array(tickedDaySchema).optional(),
    }),
  ),
});
type ReminderLog = z.infer<typeof reminderLogSchema>;

export const useReminderLog = createAccountStore('reminder-log', reminderLogSchema, {
  scheduled: {},
  fired: [],
  groups: [],
});

function knownGroups(): ReminderLog['groups'] {
  const listed = queryClient.getQueryData(groupsQuery.queryKey)?.filter(({ state }) => state === 'active');
  if (!listed) return useReminderLog.getState().groups;
  return listed.map(({ id, name, startDate, endDate, habits, recentCheckIns, lastCheckInDate }) => ({
    ...{ id, name, startDate, endDate, habits, recentCheckIns },
    checkedInOn: lastCheckInDate ? [lastCheckInDate] : [],
  }));
}

function withQueuedCheckIns(group: ReminderGroup): ReminderGroup {
  const queued = [...checkInWrites.waiting().values()].filter(
    ({ payload, state }) => payload.groupId === group.id && state !== 'refused',
  );
  const days = queued.map(({ payload }) => payload);
  return {
    ...group,
    checkedInOn: [...group.checkedInOn, ...days.map(({ date }) => date)],
    recentCheckIns: [...(group.recentCheckIns ?? []), ...days],
  };
}

/** A day either side of today is remembered, because travel can bring a date round again. */
function firedAround(today: Day, now: number): string[] {
  const { scheduled, fired } = useReminderLog.getState();
  const days = [addDays(today, -1), today, addDays(today, 1)];
  const due = Object.entries(scheduled).flatMap(([id, at]) => (at <= now ? [id] : []));
  return [...new Set([...fired, ...due])].filter((id) => days.some((day) => id.endsWith(day)));
}

const isSame = (a: LocalNotification, b: LocalNotification): boolean =>
  a.id === b.id && a.at === b.at && a.title === b.title && a.body === b.body && a.groupId === b.groupId;

/** Makes the system's pending notifications match the plan, touching only those that differ. */
export async function reconcileReminders(allowed: boolean): Promise<void> {
  const pending = await push.pending();
  const now = deviceNow();
  const today = localDay(now);
  const groups = knownGroups();
  const facts: ReminderFacts = {
    settings: useSettings.getState(),
    hasRead: isDayRead,
    hasVerse: (day) => plannedVerse(day) !== null,
    groups: groups.map(withQueuedCheckIns),
  };
  const fired = firedAround(today, now);
  const plan = allowed ? planReminders(facts, now, fired) : [];
  // Android may hold an alarm well past its time. One that is still called for is left to arrive.
  const late = allowed ? remindersOn(facts, today).filter(({ id }) => fired.includes(id)) : [];
  const wanted = new Set([...plan, ...late].map(({ id }) => id));

  await Promise.all(pending.filter(({ id }) => !wanted.has(id)).map(({ id }) => push.cancel(id)));
  const changed = plan.filter((reminder) => !pending.some((scheduled) => isSame(scheduled, reminder)));
  // iOS refuses a time that slipped into the past meanwhile, which must not cost the others theirs.
  await Promise.all(
    changed.map(({ kind, at, ...message }) =>
      tolerate('setting a reminder', push.schedule(kind, new Date(at), message)),
    ),
  );

  const log: ReminderLog = { scheduled: Object.fromEntries(plan.map(({ id, at }) => [id, at])), fired, groups };
  if (JSON.stringify(log) !== JSON.stringify(useReminderLog.getState())) await useReminderLog.save(log);
}
