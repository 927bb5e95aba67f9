import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { type Day, daysBetween, localMoment } from '../days';
import { countOf } from '../text';

/** Why a copy of the notebook may lack entries. */
export interface Gaps {
  /** The phone has not finished fetching the notebook. */
  partial?: boolean;
  /** Given when the server could not be reached: the time of the last sync, or null if that is not known. */
  lastSync?: number | null;
}

/** What a copy must say about itself. Empty if it is whole and up to date. */
export function gapsInWords({ partial, lastSync }: Gaps): string {
  if (partial) return 'This copy is partial: some entries had not reached this phone.';
  if (lastSync === undefined) return '';
  const when = lastSync === null ? 'could not sync' : `last synced on ${format(lastSync, "d MMMM yyyy 'at' HH:mm")}`;
  return `This phone ${when}. Newer entries from your other phones may be missing.`;
}

export const entryCount = (count: number): string => countOf(count, 'entry', 'entries');

export const monthTitle = (month: string): string => format(localMoment(`${month}-01`), 'MMMM yyyy');

export const longDate = (day: Day): string => format(localMoment(day), 'd MMMM yyyy');

/** "10 days", "5 months", "1 year, 2 months". */
export function timeBetween(from: Day, to: Day): string {
  const months = differenceInMonths(localMoment(to, '12:00'), localMoment(from, '12:00'));
  if (months < 2) return countOf(daysBetween(from, to), 'day');
  const parts = [
    months >= 12 && countOf(Math.floor(months / 12), 'year'),
    months % 12 && countOf(months % 12, 'month'),
  ];
  return parts.filter(Boolean).join(', ');
}

/** How long an answer took. A change of timezone can put it before the day of writing, which counts as that day. */
export const waitFor = (written: Day, answered: Day): string =>
  answered > written ? `after ${timeBetween(written, answered)}` : 'the same day';

export const answeredOn = (written: Day, answered: Day): string =>
  `Answered ${longDate(answered)}, ${waitFor(written, answered)}`;
