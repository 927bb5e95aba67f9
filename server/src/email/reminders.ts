// A mailbox's `remindersDueAt` is the next moment at which a reminder could fall. Nobody is looked at before his.
import { setImmediate } from 'node:timers/promises';
import type { UserSettings } from '@mens-social/core/accounts/schemas';
import { pathToOpen } from '@mens-social/core/activity/paths';
import { addDays, DAY_MS, HOUR_MS, type Day } from '@mens-social/core/days';
import { isNudge, REMINDER_DAYS, remindersOn, reminderTimes } from '@mens-social/core/reminders/plan';
import type { Reminder, ReminderFacts } from '@mens-social/core/reminders/plan';
import { sql } from 'kysely';
import { plannedDays } from '../reading/plan';
import { loadUserSettings } from '../user-settings/service';
import { dayIn, momentIn } from '../zones';
import { MEN_PER_BATCH, recipients, type Recipient } from './recipients';
import { loadReminderFacts } from './reminder-facts';
import type { Letter, Round, Share } from './round';

const TOO_LATE_MS = HOUR_MS;
/** Like a phone's own, his reminders last this long after he last used the app. */
const LASTS_MS = REMINDER_DAYS * DAY_MS;
/** Reminders come at least weekly, so until he has been away this long, a gap in them is not their end. */
const LONG_AWAY_MS = LASTS_MS - 7 * DAY_MS;
const LAST_WORDS = `This is the last reminder until you open the app again. They stop after ${REMINDER_DAYS} days away.`;

/** For a row of `mailboxes`. The stored time stands in for sessions that he has signed out of. */
const lastSeen = sql<number>`coalesce((select max("sessions"."lastSeenAt") from "sessions"
  where "sessions"."userId" = "mailboxes"."userId" and "sessions"."lastSeenAt" > "mailboxes"."lastSeenAt"),
  "mailboxes"."lastSeenAt")`;

/** What a round reads once for all its men. */
interface Shared {
  hasVerse(day: Day): boolean;
  reminders: Share;
  nudges: Share;
}

async function loadShared({ ctx, now }: Round): Promise<Shared> {
  const today = dayIn('UTC', now);
  const days = await plannedDays(ctx, ctx.db, addDays(today, -1), addDays(today, REMINDER_DAYS));
  const withVerse = new Set(days.filter(({ verse }) => verse).map(({ date }) => date));
  const { men } = await ctx.db
    .selectFrom('mailboxes')
    .select(({ fn }) => fn.countAll<number>().as('men'))
    .where('remindersDueAt', 'is not', null)
    .where('lastSeenAt', '>', now - LASTS_MS)
    .executeTakeFirstOrThrow();
  const half = Math.floor(ctx.settings.mailPerDay / 2);
  return {
    hasVerse: (day) => withVerse.has(day),
    reminders: { of: 'reminders', limit: half },
    // Nudges get only what is left once every man's verse and check-in reminders are allowed for.
    nudges: { of: 'nudges', limit: Math.max(0, half - 2 * men) },
  };
}

/** The planner's reminders, up to when his stop. None about the verse is mailed once he has read. */
function mailedOn(man: Recipient, facts: ReminderFacts, day: Day): Reminder[] {
  return remindersOn(facts, day, (time) => momentIn(man.timezone, day, time)).filter(
    ({ kind, at }) => at <= man.lastSeenAt + LASTS_MS && (kind === 'check_in' || !facts.hasRead(day)),
  );
}

function isLastDay(man: Recipient, facts: ReminderFacts, day: Day, now: number): boolean {
  if (now - man.lastSeenAt < LONG_AWAY_MS) return false;
  const finalDay = dayIn(man.timezone, man.lastSeenAt + LASTS_MS);
  for (let later = addDays(day, 1); later <= finalDay; later = addDays(later, 1))
    if (mailedOn(man, facts, later).length > 0) return false;
  return true;
}

async function lettersDue({ ctx, now }: Round, shared: Shared, man: Recipient): Promise<Letter[]> {
  const from = Math.max(man.remindersDueAt ?? now, now - TOO_LATE_MS);
  if (from > man.lastSeenAt + LASTS_MS) return [];
  const [firstDay, today] = [dayIn(man.timezone, from), dayIn(man.timezone, now)];
  const settings = await loadUserSettings(ctx.db, man.userId);
  const facts = await loadReminderFacts(ctx.db, man.userId, firstDay, { settings, hasVerse: shared.hasVerse });

  return [...new Set([firstDay, today])].flatMap((day) =>
    mailedOn(man, facts, day)
      .filter(({ at }) => from <= at && at <= now)
      .map((reminder): Letter => {
        const { kind, title, body } = reminder;
        const letter: Letter = {
          subject: title,
          text: `${body}\n${ctx.settings.publicUrl}${pathToOpen(reminder)}`,
          entries: [{ kind: `email:${kind}`, key: day }],
          shares: isNudge(kind) ? [shared.nudges, shared.reminders] : [shared.reminders],
        };
        if (!isLastDay(man, facts, day, now)) return letter;
        // The last day's reminders share an entry in the log, so only the first of them is sent.
        const entries: Letter['entries'] = [...letter.entries, { kind: 'email:last_reminder', key: day }];
        return { ...letter, text: `${letter.text}\n\n${LAST_WORDS}`, entries };
      }),
  );
}

/** The first of his reminder times after `now`, whatever he does meanwhile. With none he is looked at daily. */
function nextTime(timezone: string, settings: UserSettings, now: number): number {
  const today = dayIn(timezone, now);
  const moments = [today, addDays(today, 1)].flatMap((day) =>
    reminderTimes(settings).map((time) => momentIn(timezone, day, time)),
  );
  return Math.min(now + DAY_MS, ...moments.filter((moment) => moment > now));
}

/** Locks each mailbox before reading his settings, so that a change made meanwhile is never overwritten. */
function moveOn({ ctx, now }: Round, userIds: string[]): Promise<void> {
  return ctx.write(async (trx) => {
    const men = await trx
      .updateTable('mailboxes')
      .set({ lastSeenAt: lastSeen })
      .where('userId', 'in', userIds)
      .where('remindersDueAt', '<=', now)
      .returning('userId')
      .execute();
    for (const { userId } of men) {
      const { timezone } = await trx
        .selectFrom('users')
        .select('timezone')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      const remindersDueAt = nextTime(timezone, await loadUserSettings(trx, userId), now);
      await trx.updateTable('mailboxes').set({ remindersDueAt }).where('userId', '=', userId).execute();
    }
  });
}

/** Sends the reminders that have fallen due. One that is over the day's cap is dropped. */
export async function mailReminders(round: Round): Promise<void> {
  const { ctx, now } = round;
  let shared: Shared | undefined;
  while (!round.ended) {
    const men = await recipients(ctx.db, now)
      .select(lastSeen.as('seenAt'))
      .where('remindersDueAt', '<=', now)
      .orderBy('remindersDueAt')
      .limit(MEN_PER_BATCH)
      .execute();
    if (men.length === 0) return;
    shared ??= await loadShared(round);
    const finished: string[] = [];
    for (const { seenAt, ...mailbox } of men) {
      const man = { ...mailbox, lastSeenAt: seenAt };
      let owed = false;
      for (const letter of await lettersDue(round, shared, man)) owed ||= (await round.send(man, letter)) === 'later';
      if (!owed) finished.push(man.userId);
      // SQLite answers without yielding, so requests get their turn here.
      await setImmediate();
    }
    if (finished.length > 0) await moveOn(round, finished);
  }
}
