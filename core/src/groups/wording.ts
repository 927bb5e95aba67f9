// The words of an invitation, which both the app and the server's own page show.
import { format } from 'date-fns/format';
import { localMoment, type Day } from '../days';
import { countOf } from '../text';
import { challengeDay } from './schedule';
import type { InvitePreview, Particulars } from './schemas';

export const INVITATION_WORDS = {
  invited: 'You are invited to',
  finished: 'This challenge has finished',
  closed: 'Nobody can join it now. Ask your friend whether it is going again.',
  privacy: 'The group sees your name, photo and check-ins. Your notebook stays yours.',
  signIn: 'I have an account',
};

export const signUpLabel = (needsApproval: boolean): string =>
  needsApproval ? 'Sign up and ask to join' : 'Sign up and join';

/** "40 days, from 10 February", counted as in "Day 11 of 40". */
export function lengthOf({ startDate, endDate, habits }: Particulars, today: Day): string {
  const start = format(localMoment(startDate), startDate.slice(0, 4) === today.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy');
  const challenge = { startDate, endDate, habits: habits.map((habit) => ({ ...habit, active: true })) };
  const length = challengeDay(challenge, startDate)?.length;
  return length ? `${countOf(length, 'day')}, from ${start}` : `From ${start}`;
}

/** Who is in the group, and how a man gets in. */
export const admissionOf = (group: InvitePreview): string =>
  group.policy === 'open'
    ? `${countOf(group.memberCount, 'man', 'men')} · open to anyone with the code`
    : 'An admin approves each man. You see the rest once you are in.';
