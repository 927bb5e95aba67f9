import { challengeDay, challengePhase, type Challenge } from '@mens-social/core/challenge';
import { localMoment, type Day } from '@mens-social/core/days';
import type { Group, Policy } from '@mens-social/core/groups';
import { countOf } from '@mens-social/core/text';
import { format } from 'date-fns/format';

export const POLICY_NAMES: Record<Policy, string> = { open: 'Open by code', approval: 'Approval required' };

export const longDate = (day: Day): string => format(localMoment(day), 'EEE d MMM yyyy');

const shortDate = (day: Day, today: Day): string =>
  format(localMoment(day), day.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');

export function ordinal(rank: number): string {
  const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
  return `${rank}${(isTeen ? undefined : ['th', 'st', 'nd', 'rd'][rank % 10]) ?? 'th'}`;
}

/** "Starts on 9 Jan", "Day 6 of 30", "Day 6" or "Ended 5 Jan". */
export function progressOf(challenge: Challenge, today: Day): string {
  const running = challengeDay(challenge, today);
  if (running) return running.length ? `Day ${running.day} of ${running.length}` : `Day ${running.day}`;
  return challenge.endDate && challengePhase(challenge, today) === 'finished'
    ? `Ended ${shortDate(challenge.endDate, today)}`
    : `Starts on ${shortDate(challenge.startDate, today)}`;
}

/** How a finished challenge came out, in a line. */
export function outcomeOf({ winner, rankingState }: Group, myId: string): string {
  if (!winner) return 'No winner';
  const isMe = winner.userId === myId;
  if (rankingState === 'final') return `${isMe ? 'You' : winner.displayName} won`;
  return `${isMe ? 'You lead' : `${winner.displayName} leads`} (provisional)`;
}

/** What awaits an admin's answer; empty when nothing does. */
export function awaitedOf({ requestCount, suggestionCount }: Group): string {
  const requests = requestCount > 0 && countOf(requestCount, 'request');
  const suggestions = suggestionCount > 0 && countOf(suggestionCount, 'suggestion');
  return [requests, suggestions].filter(Boolean).join(', ');
}

export const invitationTo = ({ name, inviteCode, inviteUrl }: Group): string =>
  `Join my group “${name}” on Christian Men’s Social. The invite code is ${inviteCode}.\n${inviteUrl}`;
