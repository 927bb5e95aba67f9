import { type Day, daysBetween, localMoment } from '@mens-social/core/days';
import { countOf } from '@mens-social/core/text';
import { format } from 'date-fns/format';

export const entryCount = (count: number): string => countOf(count, 'entry', 'entries');

/** The year is left out while it is this one. */
export const monthHeading = (month: string, today: Day): string =>
  format(localMoment(`${month}-01`), today.startsWith(month.slice(0, 4)) ? 'MMMM' : 'MMMM yyyy');

/** A day as named beneath its month's heading. */
export const dayInMonth = (day: Day, today: Day): string =>
  ['Today', 'Yesterday'][daysBetween(day, today)] ?? format(localMoment(day), 'EEE d');

export const fullDate = (day: Day): string => format(localMoment(day), 'EEE d MMM yyyy');
