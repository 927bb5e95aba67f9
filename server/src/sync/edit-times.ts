import { hash } from 'node:crypto';
import { lastEditOf, mapEditTimes, type SyncedRecord } from '@mens-social/core/records/kind';

/** Only a phone with a fast clock adds to the list, and it replays only its latest edits. */
const CAPPED_TIMES_KEPT = 32;

/** Long enough to tell one record's edits apart, and too short to give away a deleted text. */
const fingerprintOf = (at: number, value: unknown): string =>
  hash('sha256', JSON.stringify([at, value]), 'base64url').slice(0, 7);

/** Tells the time for the edits of one record. */
export class EditClock {
  /** The time of an edit made on arrival. It follows the stored ones even within one millisecond. */
  readonly arrival: number;
  private readonly latestCredible: number;
  private readonly capped: Map<string, number>;

  constructor(known: SyncedRecord | undefined, cappedTimes: string | null, now: number) {
    const lastEdit = lastEditOf(known);
    this.arrival = Math.max(now, lastEdit + 1);
    this.latestCredible = Math.max(now, lastEdit);
    this.capped = new Map(JSON.parse(cappedTimes ?? '[]') as [string, number][]);
  }

  /**
   * Brings times from the future back to now, in their order, or a fast clock would win every conflict until it came
   * true. The time given is remembered: capped afresh, a replay would overtake what was written since it first arrived.
   */
  cap<Edits>(edits: Edits): Edits {
    const future = new Set<number>();
    const inUtc = mapEditTimes(edits, (at) => (at > this.latestCredible && future.add(at), at));
    if (future.size === 0 && this.capped.size === 0) return inUtc;
    const given = new Map([...future].sort((a, b) => a - b).map((at, place) => [at, this.arrival + place]));
    return mapEditTimes(edits, (at, value) => {
      const fingerprint = fingerprintOf(at, value);
      const time = this.capped.get(fingerprint) ?? given.get(at) ?? at;
      if (time !== at) this.capped.set(fingerprint, time);
      return time;
    });
  }

  /** The time of an `edit` that claims an instant, or else of its arrival. Zero is kept for what nobody has written. */
  timeOf(claimed: string | undefined, edit: unknown): number {
    return claimed === undefined
      ? this.arrival
      : this.cap({ value: JSON.stringify(edit), at: Math.max(1, Date.parse(claimed)) }).at;
  }

  get cappedTimes(): string | null {
    return this.capped.size > 0 ? JSON.stringify([...this.capped].slice(-CAPPED_TIMES_KEPT)) : null;
  }
}
