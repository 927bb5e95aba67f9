import { inline } from '../text';
import type { Schedule } from './schedule';

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** The weekdays in the order of a group's week. 0 is Sunday. */
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const shortWeekday = (weekday: number): string => WEEKDAY_NAMES[weekday]?.slice(0, 3) ?? '';

/** "Every day", "Mon to Sat", "Mon, Wed, Fri", "Saturdays" or "3 times a week". */
export function describeSchedule({ weekdays, perWeek }: Pick<Schedule, 'weekdays' | 'perWeek'>): string {
  if (perWeek) return `${['Once', 'Twice'][perWeek - 1] ?? `${perWeek} times`} a week`;
  const days = MONDAY_FIRST.filter((day) => !weekdays || weekdays.includes(day));
  if (days.length === 7) return 'Every day';

  // A run of days starts wherever a due day follows a day off.
  const [first = 0, ...otherRuns] = days.filter((day) => !days.includes((day + 6) % 7));
  if (days.length === 1) return `${WEEKDAY_NAMES[first]}s`;
  if (days.length > 2 && otherRuns.length === 0)
    return `${shortWeekday(first)} to ${shortWeekday((first + days.length - 1) % 7)}`;
  return days.map(shortWeekday).join(', ');
}

/** What follows a habit's schedule on its line: " · Reading Mark", or nothing. A list is named by its first line. */
export function readingSuffix(reading: string | null | undefined): string {
  const [first, ...more] = reading?.split('\n').filter((line) => line.trim()) ?? [];
  return first ? ` · Reading ${inline(first.trim())}${more.length > 0 ? ` and ${more.length} more` : ''}` : '';
}
