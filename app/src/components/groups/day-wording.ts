import { challengePhase } from '@mens-social/core/groups/challenge';
import { daysBetween, localDay, localMoment, type Day } from '@mens-social/core/days';
import { hasCheckedIn, type Standing } from '@mens-social/core/groups/ranking';
import type { ScheduledChallenge } from '@mens-social/core/groups/schedule';
import { countOf } from '@mens-social/core/text';
import { format } from 'date-fns/format';
import { progressOf, shortDate } from './wording';

export function dateInWords(day: Day, today: Day): string {
  return format(localMoment(day), day.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

export const weekdayInWords = (day: Day): string => format(localMoment(day), 'EEEE');

/** A friend whose calendar is already on tomorrow is in today, as the reader sees it. */
export const feedDay = (day: Day, today: Day): Day => (day > today ? today : day);

export function dayHeading(day: Day, today: Day): string {
  return ['Today', 'Yesterday'][daysBetween(feedDay(day, today), today)] ?? dateInWords(day, today);
}

/** The time alone on the day that is understood, and with its date on any other. */
export function timeInWords(instant: string, understood: Day): string {
  const moment = new Date(instant);
  return format(moment, localDay(moment) === understood ? 'H:mm' : 'd MMM, H:mm');
}

/** "Day 6 of 30 · 3 of 5 in today". */
export function challengeLine(challenge: ScheduledChallenge, standings: Standing[] | undefined, today: Day): string {
  const phase = challengePhase(challenge, today);
  if (phase === 'upcoming') return `${countOf(daysBetween(today, challenge.startDate), 'day')} to go`;
  if (phase === 'finished' && challenge.endDate)
    return `${shortDate(challenge.startDate, today)} to ${shortDate(challenge.endDate, today)} · finished`;
  const day = progressOf(challenge, today);
  if (!standings) return day;
  return `${day} · ${standings.filter((member) => hasCheckedIn(member, today)).length} of ${standings.length} in today`;
}
