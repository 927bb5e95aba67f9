import { daysBetween, localMoment, type Day } from '@mens-social/core/days';
import type { Streak } from '@mens-social/core/reading/schemas';
import type { Excerpt } from '@mens-social/core/scripture/schemas';
import { nextMilestone, RECENT_DAYS } from '@mens-social/core/reading/streak';
import { countOf } from '@mens-social/core/text';
import { format } from 'date-fns/format';

const GOALS: Record<number, string> = { 3: 'day three', 7: 'a full week', 14: 'two weeks', 365: 'a whole year' };
const SMALL_NUMBERS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

export const dayHeading = (day: Day): string => format(localMoment(day, '12:00'), 'EEEE · d\u00a0MMMM');
export const fullDate = (day: Day): string => format(localMoment(day, '12:00'), 'd MMMM yyyy');
export const twoLineDate = (day: Day): string => `${format(localMoment(day, '12:00'), 'd MMM')}\n${day.slice(0, 4)}`;
export const weekdayName = (day: Day): string => format(localMoment(day, '12:00'), 'EEEE');

export function greeting(hour: number, displayName: string): string {
  const part = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  return `Good ${part}, ${displayName.split(/\s/)[0]}`;
}

export const hasLapsed = ({ current, best }: Streak): boolean => current === 0 && best > 0;

/** "Two more to a full week." */
function distanceToGo(current: number): string {
  const goal = nextMilestone(current);
  if (!goal) return 'A year, and still going.';
  const left = goal - current;
  return `${SMALL_NUMBERS[left - 1] ?? left} more to ${GOALS[goal] ?? `${goal} days`}.`;
}

/** "27 of the last 30 mornings". It counts no day from before `firstDay`, on which he joined. */
export function recentMornings(count: number, firstDay: Day, today: Day): string {
  const isNew = daysBetween(firstDay, today) + 1 < RECENT_DAYS;
  return isNew ? `${countOf(count, 'morning')} since you joined` : `${count} of the last ${RECENT_DAYS} mornings`;
}

export function encouragement(streak: Streak): string {
  if (hasLapsed(streak)) return `Today is a new start. Your best is ${countOf(streak.best, 'day')}.`;
  return streak.current > 0 ? distanceToGo(streak.current) : 'Your first cup starts your streak.';
}

export const citation = ({ reference, translation }: Excerpt): string => `${reference} ·\u00a0${translation}`;

/** A voice would read "1 John 1:8" as a number and a time of day. */
export const spokenReference = (reference: string): string =>
  reference
    .replace(/^[123]/, (number) => ['First', 'Second', 'Third'][Number(number) - 1] ?? number)
    .replace(/:(?=\d+[-,])/g, ', verses ')
    .replaceAll(':', ', verse ')
    .replaceAll('-', ' to ');

export const verseToShare = (verse: Excerpt): string => `${verse.text}\n\n${verse.reference} (${verse.translation})`;
