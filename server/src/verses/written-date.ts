import type { Day } from '@mens-social/core/days';
import { daySchema } from '@mens-social/core/wire';

export type DateOrder = 'dmy' | 'mdy';

/** A date that cannot be read. The message says why. */
export class DateError extends Error {}

// prettier-ignore
const MONTHS = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W*/;
/** A spreadsheet adds midnight to a plain date. */
const TIME = /[t ,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z)?$/;

const LONGEST_DATE = 80;

type Reading = [year: string, month: string, day: string];

function toDay([year, month, day]: Reading): Day | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return daySchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

function monthNamed(word: string): string | undefined {
  const index = word.length < 3 ? -1 : MONTHS.findIndex((month) => month.startsWith(word));
  return index < 0 ? undefined : String(index + 1);
}

/** The real day that a spelling gives under each order. The two differ only for dates such as 03/04/2027. */
function readingsOf(written: string): Record<DateOrder, Day | undefined> {
  const parts = written
    .trim()
    .slice(0, LONGEST_DATE)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(st|nd|rd|th)\b( of)?/, '')
    .split(/[ ,./\u2010-\u2015-]+/)
    .filter(Boolean);
  const [a = '', b = '', c = ''] = parts.length === 3 ? parts : [];
  const either = (reading: Reading): Record<DateOrder, Day | undefined> => ({
    dmy: toDay(reading),
    mdy: toDay(reading),
  });
  const [monthFirst, monthSecond] = [monthNamed(a), monthNamed(b)];
  if (monthFirst) return either([c, monthFirst, b]);
  if (a.length === 4) return either([a, monthSecond ?? b, c]);
  if (monthSecond) return either([c, monthSecond, a]);
  return { dmy: toDay([c, b, a]), mdy: toDay([c, a, b]) };
}

/** The order that a file's dates show, if some can be read only one way (25/12/2027) and none only the other. */
export function orderShownBy(dates: string[]): DateOrder | undefined {
  const readings = dates.map(readingsOf);
  const dayFirst = readings.some(({ dmy, mdy }) => dmy && !mdy);
  const monthFirst = readings.some(({ dmy, mdy }) => mdy && !dmy);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'dmy' : 'mdy';
}

/** Reads "2027-01-06", "6 Jan 2027", "January 6th, 2027" and, where it has one meaning, "06/01/2027". */
export function readDate(written: string, order?: DateOrder): Day {
  if (!written.trim()) throw new DateError('The date is missing.');
  if (written.trim().length > LONGEST_DATE)
    throw new DateError('The date is too long to be one. Write it as YYYY-MM-DD.');
  const readings = readingsOf(written);
  const { dmy, mdy } = readings;
  if (!order && dmy && mdy && dmy !== mdy) {
    throw new DateError(
      `The date "${written}" is ambiguous: it could be ${dmy} or ${mdy}. ` +
        'Write it as YYYY-MM-DD, or pass --date-order dmy or --date-order mdy.',
    );
  }
  const day = order ? readings[order] : (dmy ?? mdy);
  if (day) return day;
  if (dmy ?? mdy) throw new DateError(`"${written}" is not a real date in the order ${order}.`);
  throw new DateError(`"${written}" is not a real date. Write it as YYYY-MM-DD.`);
}
