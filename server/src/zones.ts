import { MINUTE_MS } from '@mens-social/core/days';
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
