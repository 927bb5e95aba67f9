import { MINUTE_MS } from '../days';

export const PIN_LENGTH = 4;

const FREE_TRIES = 5;
const WAIT_MINUTES = [0.5, 1, 5, 15, 60];

/** How long the pad stays shut after this many wrong PINs in a row. */
export const waitAfter = (misses: number): number =>
  (WAIT_MINUTES[Math.min(misses - FREE_TRIES, WAIT_MINUTES.length - 1)] ?? 0) * MINUTE_MS;

/** A clock that was set back says nothing of how long he was away, so that locks too. */
export const awayTooLong = (leftAt: number, now: number): boolean => now - leftAt >= MINUTE_MS || now < leftAt;
