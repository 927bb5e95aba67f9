import type { Schedule } from './schedule';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const FULL_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
/** A group's week runs from Monday to Sunday. */
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** "Every day", "Mon to Sat", "Mon, Wed, Fri", "Saturdays" or "3 times a week". */
export function describeSchedule({ weekdays, perWeek }: Pick<Schedule, 'weekdays' | 'perWeek'>): string {
  if (perWeek) return `${['Once', 'Twice'][perWeek - 1] ?? `${perWeek} times`} a week`;
  const days = MONDAY_FIRST.filter((day) => !weekdays || weekdays.includes(day));
  if (days.length === 7) return 'Every day';
  if (days.length === 1) return `${FULL_NAMES.filter((_, day) => days.includes(day)).join('')}s`;

  // The days are one unbroken run if only one of them follows a day off.
  const [first, ...otherRuns] = days.filter((day) => !days.includes((day + 6) % 7));
  if (first !== undefined && otherRuns.length === 0 && days.length > 2)
    return `${WEEKDAYS[first]} to ${WEEKDAYS[(first + days.length - 1) % 7]}`;
  return days.map((day) => WEEKDAYS[day]).join(', ');
}
