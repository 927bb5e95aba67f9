import { hash } from 'node:crypto';
import { lastEditOf, mapEditTimes, type SyncedRecord } from '@mens-social/core/records/kind';

/** How many capped times a record remembers. A phone resends only its latest edits, so a few are enough. */
const CAPPED_TIMES_KEPT = 32;

/** Long enough to tell one record's edits apart, and too short to give away a deleted text. */
const fingerprintOf = (at: number, value: unknown): string =>
  hash('sha256', JSON.stringify([at, value]), 'base64url').slice(0, 7);

/** Assigns times to the edits of one record, so that a phone with a fast clock cannot win every conflict. */
export class EditClock {
  /** The time for an edit that has none: now, but always later than the stored edits. */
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
   * Replaces future times with the present, keeping their order. Each replacement is remembered and used again if the
   * edit is resent. Otherwise the resent edit would get a later time, and beat edits made since it first arrived.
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

  /** The claimed time, capped, or else the time of arrival. Never 0, which marks a field that was never written. */
  timeOf(claimed: string | undefined, edit: unknown): number {
    return claimed === undefined
      ? this.arrival
      : this.cap({ value: JSON.stringify(edit), at: Math.max(1, Date.parse(claimed)) }).at;
  }

  get cappedTimes(): string | null {
    return this.capped.size > 0 ? JSON.stringify([...this.capped].slice(-CAPPED_TIMES_KEPT)) : null;
  }
}
