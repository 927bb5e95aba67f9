import { setImmediate } from 'node:timers/promises';
import type { Db, Sharing } from './database';

const WRITES_PER_BATCH = 64;

/** Runs each piece of work on a handle of its own, all at once, in one transaction. */
type TransactAll = <Result>(works: ((db: Db) => Promise<Result>)[]) => Promise<Result[]>;

interface Write {
  actor: string;
  /** Does the work, and returns what acknowledges it. */
  perform(db: Db): Promise<() => void>;
  reject(error: unknown): void;
}

/**
 * Check-ins to one group would queue for its lock, each for several round trips and a flush to disk. So the writes that
 * gather in a lane while it is busy share one transaction. If one fails, it is undone and each is run again alone.
 */
export class SharedTransactions {
  private readonly lanes = new Map<string, Write[]>();

  constructor(private readonly transactAll: TransactAll) {}

  run<Result>(work: (db: Db) => Promise<Result>, sharing?: Sharing): Promise<Result> {
    return new Promise((resolve, reject) => {
      const perform = (db: Db): Promise<() => void> => work(db).then((result) => () => resolve(result));
      const write = { actor: sharing?.actor ?? '', perform, reject };
      if (!sharing) return void this.commit([write]);
      const waiting = this.lanes.get(sharing.lane);
      if (waiting) waiting.push(write);
      else void this.drain(sharing.lane, [write]);
    });
  }

  private async drain(lane: string, waiting: Write[]): Promise<void> {
    this.lanes.set(lane, waiting);
    while (waiting.length > 0) {
      // Lets the requests that have already arrived add their writes to this batch.
      await setImmediate();
      const actors = new Set<string>();
      for (const { actor } of waiting) {
        if (actors.has(actor) || actors.size === WRITES_PER_BATCH) break;
        actors.add(actor);
      }
      await this.commit(waiting.splice(0, actors.size));
    }
    this.lanes.delete(lane);
  }

  private async commit(batch: Write[]): Promise<void> {
    try {
      for (const settle of await this.transactAll(batch.map(({ perform }) => perform))) settle();
    } catch (error) {
      if (batch.length === 1) batch[0]?.reject(error);
      // One after another, so that a lane never takes more than one connection.
      else for (const write of batch) await this.commit([write]);
    }
  }
}
