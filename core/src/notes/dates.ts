import { addDays, type Day } from '../days';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');

const DAY = '(\\d{1,2})(?:st|nd|rd|th|\\.)?';
const MONTH = '([a-z]{3,9})\\.?';
const YEAR = '(?:,? (\\d{4}))?,?';
const DAY_FIRST = new RegExp(`^(?:${DAY} ?(?:of )?)?${MONTH}${YEAR}$`);
const MONTH_FIRST = new RegExp(`^${MONTH} ?${DAY}${YEAR}$`);
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d{1,2})(?:[-/.](\d{1,2}))?)?$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})(?:[-/.](\d{2}|\d{4}))?$/;

type DayTest = (day: Day) => boolean;

function matching(year = '', month?: string, dayOfMonth?: string): DayTest {
  const part = (number?: string): string => (number ? `-${number.padStart(2, '0')}` : '');
  const wanted = (year.length === 2 ? `20${year}` : year) + part(month) + part(dayOfMonth);
  const from = year ? 0 : 4;
  return (day) => day.startsWith(wanted, from);
}

function inMonth(name = '', year?: string, dayOfMonth?: string): DayTest | undefined {
  const number = name ? MONTHS.findIndex((month) => month.startsWith(name)) + 1 : 0;
  return number ? matching(year, String(number), dayOfMonth) : undefined;
}

/** The days that "march", "12 mar", "2026" or "2026-03-12" stand for. Undefined if the folded phrase is no date. */
export function daysMeant(phrase: string, today: Day): DayTest | undefined {
  const daysBack = ['today', 'yesterday'].indexOf(phrase);
  const iso = YEAR_FIRST.exec(daysBack < 0 ? phrase : addDays(today, -daysBack));
  if (iso) return matching(iso[1], iso[2], iso[3]);

  const [, first, second, year] = YEAR_LAST.exec(phrase) ?? [];
  if (first) {
    // "3/12" is in March or in December, by where he grew up. A search can afford to show both.
    const [one, other] = [matching(year, first, second), matching(year, second, first)];
    return (day) => one(day) || other(day);
  }

  const dayFirst = DAY_FIRST.exec(phrase);
  if (dayFirst) return inMonth(dayFirst[2], dayFirst[3], dayFirst[1]);
  const monthFirst = MONTH_FIRST.exec(phrase);
  return inMonth(monthFirst?.[1], monthFirst?.[3], monthFirst?.[2]);
}
