import { addDays, daysBetween, weekdayOf, type Day } from '@mens-social/core/days';

/** `YYYY-MM`. */
export type Month = string;

export const monthOf = (day: Day): Month => day.slice(0, 7);

export function stepMonth(month: Month, step: 1 | -1): Month {
  return monthOf(addDays(`${month}-01`, step === 1 ? 31 : -1));
}

/** The month's rows of seven, with null in the cells outside it. `weekStart` is a weekday: 0 is Sunday. */
export function monthGrid(month: Month, weekStart: number): (Day | null)[][] {
  const first = `${month}-01`;
  const length = daysBetween(first, `${stepMonth(month, 1)}-01`);
  const blanks = (weekdayOf(first) - weekStart + 7) % 7;
  return Array.from({ length: Math.ceil((blanks + length) / 7) }, (_row, week) =>
    Array.from({ length: 7 }, (_cell, column) => {
      const offset = week * 7 + column - blanks;
      return offset >= 0 && offset < length ? addDays(first, offset) : null;
    }),
  );
}
