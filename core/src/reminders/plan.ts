import { inline } from '../text';
import type { UserSettings } from '../accounts/schemas';
import { isWithinChallenge } from '../groups/challenge';
import { asksForCheckIn, type OwnWeek } from '../groups/scoring';
import { addDays, localDay, localMoment, type Day } from '../days';

/** Four kinds for this many days stay within the 64 pending notifications that iOS keeps. */
export const REMINDER_DAYS = 14;

export type ReminderKind = 'verse' | 'noon_nudge' | 'evening_nudge' | 'check_in';

export interface Reminder {
  /** Fixed for a kind and a day, so that scheduling it again replaces it. */
  id: string;
  kind: ReminderKind;
  at: number;
  title: string;
  body: string;
  /** The group to open, when only one awaits his check-in. */
  groupId?: string;
}

/** Its `recentCheckIns` end with those that are still queued. */
export interface ReminderGroup extends OwnWeek {
  id: string;
  name: string;
  /** The days of his latest check-in and of those still queued. */
  checkedInOn: Day[];
}

export interface ReminderFacts {
  settings: Pick<UserSettings, 'verseReminderTime' | 'verseReminderOn' | 'nudgesOn' | 'groupReminderOn'>;
  hasRead(day: Day): boolean;
  /** False only for a day that is known to have none. */
  hasVerse(day: Day): boolean;
  groups: ReminderGroup[];
}

export type DailyReminder = Omit<Reminder, 'id' | 'at'> & { time: string };

const CHECK_IN = { kind: 'check_in', time: '19:00', title: 'Time to check in' } as const;
const VERSE_WAITING = { title: 'The pot is on', body: 'Today’s verse is ready for you.' };
const VERSE_READ = { title: 'What did God tell you today?', body: 'Put a sentence in your notebook.' };
const NUDGES: DailyReminder[] = [
  { kind: 'noon_nudge', time: '12:00', title: 'Your coffee is still warm', body: 'Take a minute for today’s verse.' },
  {
    kind: 'evening_nudge',
    time: '21:00',
    title: 'Before the day ends',
    body: 'There is still time for today’s verse.',
  },
];

export const isNudge = (kind: ReminderKind): boolean => NUDGES.some((nudge) => nudge.kind === kind);

function verseReminders({ settings, hasRead, hasVerse }: ReminderFacts, day: Day): DailyReminder[] {
  const time = settings.verseReminderTime;
  const read = hasRead(day);
  if (!read && !hasVerse(day)) return [];
  const reminder: DailyReminder = { kind: 'verse', time, ...(read ? VERSE_READ : VERSE_WAITING) };
  const nudges = settings.nudgesOn && !read ? NUDGES : [];
  return settings.verseReminderOn ? [reminder, ...nudges.filter((nudge) => nudge.time > time)] : nudges;
}

const waitsForHim = (group: ReminderGroup, day: Day): boolean =>
  isWithinChallenge(group, day) && !group.checkedInOn.includes(day) && asksForCheckIn(group, day);

function checkInReminders({ settings, groups }: ReminderFacts, day: Day): DailyReminder[] {
  const waiting = groups.filter((group) => waitsForHim(group, day));
  const [first] = waiting;
  if (!settings.groupReminderOn || !first) return [];
  const about =
    waiting.length === 1
      ? { body: `Tell ${inline(first.name)} what you did today.`, groupId: first.id }
      : { body: `${waiting.length} groups are waiting for your check-in.` };
  return [{ ...CHECK_IN, ...about }];
}

/** For a calendar, which repeats them daily and cannot know whether he has read, or whether there is a verse. */
export function standingReminders(settings: ReminderFacts['settings'], inGroup: boolean): DailyReminder[] {
  const time = settings.verseReminderTime;
  const verse: DailyReminder = { ...VERSE_WAITING, kind: 'verse', time, body: 'Take a minute in the Word.' };
  const checkIn: DailyReminder = { ...CHECK_IN, body: 'Tell your brothers what you did today.' };
  return [...(settings.verseReminderOn ? [verse] : []), ...(settings.groupReminderOn && inGroup ? [checkIn] : [])];
}

/** Every time of day at which these settings could bring a reminder. */
export const reminderTimes = (settings: ReminderFacts['settings']): string[] =>
  [...standingReminders(settings, true), ...(settings.nudgesOn ? NUDGES : [])].map(({ time }) => time);

/** Every reminder that `day` calls for, whether or not its time has passed. The clock is this device's by default. */
export function remindersOn(
  facts: ReminderFacts,
  day: Day,
  momentOf = (time: string): number => localMoment(day, time).getTime(),
): Reminder[] {
  return [...verseReminders(facts, day), ...checkInReminders(facts, day)].map(({ time, ...reminder }) => ({
    ...reminder,
    id: `${reminder.kind}:${day}`,
    at: momentOf(time),
  }));
}

/** What should be pending at `now`, soonest first. `fired` holds the ids that have gone off already. */
export function planReminders(facts: ReminderFacts, now: number, fired: string[]): Reminder[] {
  return Array.from({ length: REMINDER_DAYS }, (_, ahead) => remindersOn(facts, addDays(localDay(now), ahead)))
    .flat()
    .filter((reminder) => reminder.at > now && !fired.includes(reminder.id))
    .sort((a, b) => a.at - b.at);
}
