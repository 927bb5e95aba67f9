/** A calendar day, `YYYY-MM-DD`, in whoever's timezone it belongs to. Days sort and compare as strings. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The Line Islands, at UTC+14, begin each day first. */
const EARLIEST_OFFSET_MS = 14 * HOUR_MS;

// Days are counted on the UTC grid, where no clock change makes one longer than another.
const utcDay = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

export function addDays(day: Day, count: number): Day {
  return utcDay(Date.parse(day) + count * DAY_MS);
}

/** Positive when `to` is later than `from`. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

const twoDigits = (number: number): string => (number < 10 ? `0${number}` : `${number}`);

/** The day on this device's own calendar. */
export function localDay(at: number | Date): Day {
  const date = new Date(at);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** The moment when this device's clock shows `time` (`HH:mm`) on `day`. */
export function localMoment(day: Day, time = '00:00'): Date {
  return new Date(`${day}T${time}:00`);
}

/** The newest day that has begun anywhere on Earth. */
export function latestDayOnEarth(now: number): Day {
  return utcDay(now + EARLIEST_OFFSET_MS);
}
