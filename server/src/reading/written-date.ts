import { addDays, type Day } from '@mens-social/core/days';
import { daySchema } from '@mens-social/core/wire';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateOrders {
  /** The editor's own word. */
  given?: DateOrder;
  /** What the other dates of the file show. */
  shown?: DateOrder;
}

/** A date that cannot be read. The message says why. */
export class DateError extends Error {}

// prettier-ignore
const MONTHS = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W*/;
/** A spreadsheet adds midnight to a plain date. */
const TIME = /[t ,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|utc|[+-]\d\d:?\d\d)?$/;

const LONGEST_DATE = 80;
/** No verse was planned before this year, which rules out most readings of a two-digit one. */
const FIRST_YEAR = '2026';
/** A date further ahead than this is a slip, such as 2207 for 2027. */
const YEARS_AHEAD = 10;
/** A date cell that has lost its format shows the days since this one. */
const SPREADSHEET_EPOCH = '1899-12-30';

type Reading = [year: string, month: string, day: string];

function toDay([year, month, day]: Reading): Day | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return daySchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

function monthNamed(word: string): string | undefined {
  const index = word.length < 3 ? -1 : MONTHS.findIndex((month) => month.startsWith(word));
  return index < 0 ? undefined : String(index + 1);
}

/** The real day that a spelling gives under each order. They differ only for dates such as 03/04/2027 and 27-03-06. */
function readingsOf(written: string): Partial<Record<DateOrder, Day>> {
  const always = (day?: Day): Partial<Record<DateOrder, Day>> => ({ dmy: day, mdy: day, ymd: day });
  if (/^[45]\d{4}$/.test(written)) return always(addDays(SPREADSHEET_EPOCH, Number(written)));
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
  const [monthFirst, monthSecond] = [monthNamed(a), monthNamed(b)];
  if (monthFirst) return always(toDay([c, monthFirst, b]));
  const yearFirst = toDay([a, monthSecond ?? b, c]);
  if (a.length === 4) return always(yearFirst);
  const ymd = yearFirst && yearFirst >= FIRST_YEAR ? yearFirst : undefined;
  const dmy = toDay([c, monthSecond ?? b, a]);
  // 28-Mar-27 is how spreadsheets write a date everywhere.
  if (monthSecond && dmy && (!ymd || dmy >= FIRST_YEAR)) return always(dmy);
  const mdy = toDay([c, a, b]);
  return { dmy, mdy, ymd };
}

/** The one order, if there is just one, under which all of a file's dates are real. */
export function orderShownBy(dates: string[]): DateOrder | undefined {
  const readings = dates.map(readingsOf).filter(({ dmy, mdy }) => dmy ?? mdy);
  const possible = DATE_ORDERS.filter((order) => readings.every((reading) => reading[order]));
  return possible.length === 1 ? possible[0] : undefined;
}

function dayMeantBy(written: string, { given, shown }: DateOrders): Day {
  if (!written.trim()) throw new DateError('The date is missing.');
  if (written.trim().length > LONGEST_DATE)
    throw new DateError('The date is too long to be one. Write it as YYYY-MM-DD.');
  const readings = readingsOf(written);
  const settled = given ? readings[given] : shown && readings[shown];
  if (settled && (given || settled >= FIRST_YEAR || !readings.ymd)) return settled;
  // 31/04/27 is a slip, and not a day in 2031.
  const day = readings.dmy ?? readings.mdy;
  if (!day) throw new DateError(`"${written}" is not a real date. Write it as YYYY-MM-DD.`);
  if (given) throw new DateError(`"${written}" is not a real date in the order ${given}.`);
  const orders = DATE_ORDERS.filter((order) => readings[order]);
  const days = new Set(orders.map((order) => readings[order]));
  if (days.size === 1) return day;
  throw new DateError(
    `The date "${written}" is ambiguous: it could be ${[...days].join(' or ')}. ` +
      `Write it as YYYY-MM-DD, or pass ${orders.map((order) => `--date-order ${order}`).join(' or ')}.`,
  );
}

/** Reads "2027-01-06", "6 Jan 2027", "January 6th, 2027" and, where it has one meaning, "06/01/2027". */
export function readDate(written: string, orders: DateOrders = {}): Day {
  const day = dayMeantBy(written, orders);
  const [year, lastYear] = [day.slice(0, 4), String(new Date().getUTCFullYear() + YEARS_AHEAD)];
  if (year < FIRST_YEAR || year > lastYear)
    throw new DateError(`"${written}" is in ${year}. Check its year, which must be from ${FIRST_YEAR} to ${lastYear}.`);
  return day;
}
