import { DAY_MS, MINUTE_MS } from '@mens-social/core/days';
import type { Day } from '@mens-social/core/days';
import { LRUCache } from 'lru-cache';

const calendars = new LRUCache<string, Intl.DateTimeFormat>({
  max: 600,
  // Swedish writes dates as YYYY-MM-DD.
  memoMethod: (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone }),
});

/** Minutes east of UTC, for a zone that is only an offset, such as `GMT+05:30`. */
function offsetOf(timezone: string): number | undefined {
  const [, sign, hours, minutes = 0] = /^(?:GMT|UTC)?([+-])(\d\d?)(?::?([0-5]\d))?$/i.exec(timezone) ?? [];
  const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return offset >= -720 && offset <= 840 ? offset : undefined;
}

/** The day that it is in `timezone` at the moment `ms`. */
export function dayIn(timezone: string, ms: number): Day {
  const offset = offsetOf(timezone);
  return offset === undefined
    ? calendars.memo(timezone).format(ms)
    : calendars.memo('UTC').format(ms + offset * MINUTE_MS);
}

const clocks = new LRUCache<string, Intl.DateTimeFormat>({
  max: 600,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
});

function offsetMsAt(timezone: string, ms: number): number {
  const zoneName = (): string => clocks.memo(timezone).format(ms).split(' ').at(-1) ?? '';
  return (offsetOf(timezone) ?? offsetOf(zoneName()) ?? 0) * MINUTE_MS;
}

const moments = new LRUCache<string, number>({ max: 20_000 });

/**
 * The moment when a clock in `timezone` shows `time` (`HH:mm`) on `day`. As on a phone, a time that a clock change
 * repeats is the first of the two, and one that it skips comes that much later.
 */
export function momentIn(timezone: string, day: Day, time: string): number {
  const key = `${timezone} ${day} ${time}`;
  let moment = moments.get(key);
  if (moment === undefined) {
    const shown = Date.parse(`${day}T${time}:00Z`);
    const byOldOffset = shown - offsetMsAt(timezone, shown - DAY_MS);
    const byNewOffset = shown - offsetMsAt(timezone, byOldOffset);
    moment = byNewOffset + offsetMsAt(timezone, byNewOffset) === shown ? byNewOffset : byOldOffset;
    moments.set(key, moment);
  }
  return moment;
}

function isKnownZone(timezone: string): boolean {
  try {
    dayIn(timezone, 0);
    return true;
  } catch {
    return false;
  }
}

/** The zone to store for what a phone reports: its own if that can be used, and otherwise its offset. */
export function usableZone({ timezone, utcOffset }: { timezone?: string; utcOffset?: number }): string | undefined {
  if (timezone && isKnownZone(timezone)) return timezone;
  if (utcOffset === undefined) return undefined;
  return `GMT${utcOffset < 0 ? '-' : '+'}${new Date(Math.abs(utcOffset) * MINUTE_MS).toISOString().slice(11, 16)}`;
}
