import { localMoment, type Day } from '@mens-social/core/days';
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
export function distanceToGo(current: number): string {
  const goal = nextMilestone(current);
  if (!goal) return 'A year, and still going.';
  const left = goal - current;
  return `${SMALL_NUMBERS[left - 1] ?? left} more to ${GOALS[goal] ?? `${goal} days`}.`;
}

export const bestSoFar = (best: number): string => `Your best is ${countOf(best, 'day')}.`;

export const recentMornings = (count: number): string => `${count} of the last ${RECENT_DAYS} mornings`;

/** For a day that he has not read yet. */
export function encouragement(streak: Streak): string {
  if (hasLapsed(streak)) return `Today is a new start. ${bestSoFar(streak.best)}`;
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
