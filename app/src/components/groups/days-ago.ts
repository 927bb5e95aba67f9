import { daysBetween, localDay, type Day } from '@mens-social/core/days';
import { countOf } from '@mens-social/core/text';

/** "today", "yesterday", "5 days ago" or "2 weeks ago". */
export function daysAgo(instant: string, today: Day): string {
  const days = Math.max(0, daysBetween(localDay(Date.parse(instant)), today));
  const span = days < 14 ? countOf(days, 'day') : countOf(Math.floor(days / 7), 'week');
  return ['today', 'yesterday'][days] ?? `${span} ago`;
}
