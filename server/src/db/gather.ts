import { setImmediate } from 'node:timers/promises';

const MOST_TURNS = 4;

/** Waits while each turn of the event loop adds to `writes`, since a longer batch costs no further flush to disk. */
export async function gather(writes: unknown[]): Promise<void> {
  for (let turns = 0, before = 0; writes.length > before && turns < MOST_TURNS; turns++) {
    before = writes.length;
    await setImmediate();
  }
}
