import { getCalendars } from 'expo-localization';

/** The weekday on which this phone's weeks begin: 0 is Sunday. */
export function weekStart(): number {
  return (getCalendars()[0].firstWeekday ?? 1) - 1;
}
