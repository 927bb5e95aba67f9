// The words of an invitation, which both the app and the server's own page show.
import { format } from 'date-fns/format';
import { daysBetween, localMoment, type Day } from '../days';
import { countOf } from '../text';
import { countDueDays, isDueMostDays, type Schedule } from './schedule';
import type { InvitePreview, Particulars } from './schemas';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const INVITATION_WORDS = {
  invited: 'You are invited to',
  notFound: 'Code not found. It may have been renewed, so ask your friend for a new link.',
  finished: 'This challenge has finished. Ask your friend whether it is going again.',
  privacy: 'The group sees your name, photo and check-ins. Your notebook stays yours.',
  signIn: 'I have an account',
};

export const signUpLabel = (needsApproval: boolean): string =>
  needsApproval ? 'Sign up and ask to join' : 'Sign up and join';

/** "Every day", "Mon, Wed, Fri" or "3 times a week". */
export function scheduleOf({ weekdays, perWeek }: Omit<Schedule, 'active'>): string {
  if (perWeek) return perWeek === 1 ? 'Once a week' : `${perWeek} times a week`;
  if (!weekdays || weekdays.length === WEEKDAYS.length) return 'Every day';
  return weekdays.map((weekday) => WEEKDAYS[weekday]).join(', ');
}

/** "40 days, from 10 February". It counts the days as "Day 11 of 40" does. */
export function lengthOf(group: Pick<Particulars, 'startDate' | 'endDate' | 'habits'>, today: Day): string {
  const { startDate, endDate } = group;
  const start = format(localMoment(startDate), startDate.slice(0, 4) === today.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy');
  if (!endDate) return `From ${start}`;
  const challenge = { startDate, endDate, habits: group.habits.map((habit) => ({ active: true, ...habit })) };
  const days = isDueMostDays(challenge, startDate)
    ? countDueDays(challenge, startDate, endDate)
    : daysBetween(startDate, endDate) + 1;
  return `${countOf(days, 'day')}, from ${start}`;
}

/** Who is in the group, and how a man gets in. */
export const admissionOf = (group: InvitePreview): string =>
  group.policy === 'open'
    ? `${countOf(group.memberCount, 'man', 'men')} · open to anyone with the code`
    : 'An admin approves each man. You see the rest once you are in.';
