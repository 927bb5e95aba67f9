import { type Day, daysBetween, localMoment } from '@mens-social/core/days';
import { format } from 'date-fns/format';

const nearDay = (day: Day, today: Day): string | undefined => ['Today', 'Yesterday'][daysBetween(day, today)];

/** The year is left out while it is this one. */
export const monthHeading = (month: string, today: Day): string =>
  format(localMoment(`${month}-01`), today.startsWith(month.slice(0, 4)) ? 'MMMM' : 'MMMM yyyy');

/** A day as named beneath its month's heading. */
export const dayInMonth = (day: Day, today: Day): string => nearDay(day, today) ?? format(localMoment(day), 'EEE d');

export const fullDate = (day: Day): string => format(localMoment(day), 'EEE d MMM yyyy');

export const dayAndMonth = (day: Day, today: Day): string =>
  format(localMoment(day), today.startsWith(day.slice(0, 4)) ? 'd MMM' : 'd MMM yyyy');

/** A day that stands under no month's heading. */
export const shortDate = (day: Day, today: Day): string => nearDay(day, today) ?? dayAndMonth(day, today);

export const openingOf = (text: string): string => text.replace(/^(.{70}).+$/su, '$1…');
