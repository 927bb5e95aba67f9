import { challengePhase } from '@mens-social/core/groups/challenge';
import { addDays, localMoment, type Day } from '@mens-social/core/days';
import type { Group, GroupHabit, Policy, Suggestion } from '@mens-social/core/groups/schemas';
import type { Standing } from '@mens-social/core/groups/ranking';
import { challengeDay, type ScheduledChallenge } from '@mens-social/core/groups/schedule';
import { describeSchedule, readingSuffix } from '@mens-social/core/groups/schedule-words';
import { countOf, inline } from '@mens-social/core/text';
import { format } from 'date-fns/format';

export const POLICY_NAMES: Record<Policy, string> = { open: 'Open by code', approval: 'Approval required' };

export const longDate = (day: Day): string => format(localMoment(day), 'EEE d MMM yyyy');

export const shortDate = (day: Day, today: Day): string =>
  format(localMoment(day), day.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');

export function ordinal(rank: number): string {
  const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
  return `${rank}${(isTeen ? undefined : ['th', 'st', 'nd', 'rd'][rank % 10]) ?? 'th'}`;
}

/** "Starts on 9 Jan", "Day 6 of 30", "Day 6" or "Ended 5 Jan". */
export function progressOf(challenge: ScheduledChallenge, today: Day): string {
  const running = challengeDay(challenge, today);
  if (running) return running.length ? `Day ${running.day} of ${running.length}` : `Day ${running.day}`;
  return challenge.endDate && challengePhase(challenge, today) === 'finished'
    ? `Ended ${shortDate(challenge.endDate, today)}`
    : `Starts on ${shortDate(challenge.startDate, today)}`;
}

/** "Mon to Sat · Reading Mark". A new schedule that has yet to apply says when it will. */
export function describeHabit(
  habit: Pick<GroupHabit, 'weekdays' | 'perWeek' | 'reading' | 'earlier'>,
  today: Day,
): string {
  const before = habit.earlier?.at(-1);
  const starts = before?.active && before.until >= today ? ` from ${shortDate(addDays(before.until, 1), today)}` : '';
  return describeSchedule(habit) + starts + readingSuffix(habit.reading);
}

/** "Saturdays", and beneath it "20 points · Sam Carter". */
export const describeSuggestion = (suggestion: Suggestion, today: Day): string =>
  `${describeHabit(suggestion, today)}\n${countOf(suggestion.points, 'point')} · ${inline(suggestion.author.displayName)}`;

/** "You’re 2nd of 6"; empty when he is alone. */
export function placeAmong(standings: readonly Standing[] = [], myId: string): string {
  const mine = standings.find(({ userId }) => userId === myId);
  return mine && standings.length > 1 ? `You’re ${ordinal(mine.rank)} of ${standings.length}` : '';
}

/** How a finished challenge came out, in a line. What was cached while it ran gives the provisional result. */
export function outcomeOf({ leader, rankingState }: Pick<Group, 'leader' | 'rankingState'>, myId: string): string {
  if (!leader) return 'No winner';
  const [name, leads] = leader.userId === myId ? ['You', 'lead'] : [inline(leader.displayName), 'leads'];
  return rankingState === 'final' ? `${name} won` : `${name} ${leads} (provisional)`;
}

/** What awaits an admin's answer; empty when nothing does. */
export function awaitedOf({ requestCount, suggestionCount }: Group): string {
  const requests = requestCount > 0 && countOf(requestCount, 'request');
  const suggestions = suggestionCount > 0 && countOf(suggestionCount, 'suggestion');
  return [requests, suggestions].filter(Boolean).join(', ');
}

export const invitationTo = ({ name, inviteCode, inviteUrl }: Group): string =>
  `Join my group “${inline(name)}” on Christian Men’s Social. The invite code is ${inviteCode}.\n${inviteUrl}`;
