/** By number, from 0 for Sunday. */
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const shortWeekday = (weekday: number): string => WEEKDAY_NAMES[weekday]?.slice(0, 3) ?? '';

/** "Every day", or "Mon, Wed, Fri". */
export function describeWeekdays(weekdays: number[]): string {
  return weekdays.length === WEEKDAY_NAMES.length ? 'Every day' : weekdays.map(shortWeekday).join(', ');
}
