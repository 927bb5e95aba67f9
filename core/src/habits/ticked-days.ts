import { addDays, daysBetween, type Day } from '../days';

/** A set of days, at one character a day from `first` on: `1` for a day that is in it. The server stores this shape. */
export interface TickedDays {
  first: Day;
  marks: string;
}

export const NO_DAYS: TickedDays = { first: '1970-01-01', marks: '' };

export const isTicked = ({ first, marks }: TickedDays, day: Day): boolean => marks[daysBetween(first, day)] === '1';

/** Oldest first: all of them, or those from one day to another. */
export function listTicked({ first, marks }: TickedDays, from = first, to: Day = '9999-12-31'): Day[] {
  const days: Day[] = [];
  const last = Math.min(marks.length, daysBetween(first, to));
  for (let nth = daysBetween(first, from); nth <= last; nth++) if (marks[nth] === '1') days.push(addDays(first, nth));
  return days;
}

export const countTicked = ({ marks }: TickedDays): number => marks.split('1').length - 1;

/** The set once each of `ticks` has added its day or taken it out. */
export function withTicks(days: TickedDays, ticks: readonly { date: Day; done: boolean }[] = []): TickedDays {
  const [someTick] = ticks;
  if (!someTick) return days;
  const began = days.marks ? days.first : someTick.date;
  const first = ticks.reduce((earliest, { date }) => (date < earliest ? date : earliest), began);
  const marks = ('0'.repeat(daysBetween(first, began)) + days.marks).split('');
  for (const { date, done } of ticks) {
    const at = daysBetween(first, date);
    while (marks.length < at) marks.push('0');
    marks[at] = done ? '1' : '0';
  }
  return { first, marks: marks.join('') };
}
