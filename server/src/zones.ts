import type { Day } from '@mens-social/core/days';
import { LRUCache } from 'lru-cache';

const calendars = new LRUCache<string, Intl.DateTimeFormat>({
  max: 600,
  // Swedish writes dates as YYYY-MM-DD.
  memoMethod: (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone }),
});

/** The day that it is in `timezone` at the moment `ms`. */
export function dayIn(timezone: string, ms: number): Day {
  return calendars.memo(timezone).format(ms);
}

export function isKnownZone(timezone: string): boolean {
  try {
    calendars.memo(timezone);
    return true;
  } catch {
    return false;
  }
}
