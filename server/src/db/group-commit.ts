import { setImmediate } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';

interface Write {
  /** Does the work, and returns what acknowledges it. */
  perform(): Promise<() => void>;
  reject(error: unknown): void;
}

/**
 * Writes that arrive together share one transaction, and so one flush to disk. Each runs alone in its own savepoint,
 * and none is acknowledged before the commit.
 */
export class GroupCommit {
  private gathering: Write[] = [];
  private tail: Promise<unknown> = Promise.resolve();
  private readonly steps: Record<'begin' | 'commit' | 'rollback' | 'mark' | 'keep' | 'undo', Sqlite.Statement>;

  constructor(private readonly connection: Sqlite.Database) {
    this.steps = {
      // Taking the lock first makes a write wait for another process, where upgrading a read would fail.
      begin: connection.prepare('BEGIN IMMEDIATE'),
      commit: connection.prepare('COMMIT'),
      rollback: connection.prepare('ROLLBACK'),
      mark: connection.prepare('SAVEPOINT write'),
      keep: connection.prepare('RELEASE write'),
      undo: connection.prepare('ROLLBACK TO write'),
    };
  }

  run<Result>(work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const perform = (): Promise<() => void> => work().then((result) => () => resolve(result));
      if (this.gathering.push({ perform, reject }) === 1) void this.betweenBatches(() => this.commitGathered());
    });
  }

  /** Runs `task` after every write asked for so far, with no transaction open. */
  betweenBatches(task: () => unknown): Promise<void> {
    const turn = this.tail.then(async () => void (await task()));
    this.tail = turn.catch(() => {});
    return turn;
  }

  private async commitGathered(): Promise<void> {
    // Lets the requests that have already arrived add their writes to this batch.
    await setImmediate();
    const batch = this.gathering.splice(0);
    try {
      this.steps.begin.run();
      const outcomes = [];
      for (const write of batch) outcomes.push(await this.attempt(write));
      this.steps.commit.run();
      for (const settle of outcomes) settle();
    } catch (error) {
      for (const write of batch) write.reject(error);
      if (this.connection.inTransaction) this.steps.rollback.run();
    }
  }

  private async attempt(write: Write): Promise<() => void> {
    this.steps.mark.run();
    const settle = await write.perform().catch((error: unknown) => {
      // A full disk ends the whole transaction, and the batch with it.
      if (!this.connection.inTransaction) throw error;
      this.steps.undo.run();
      return () => write.reject(error);
    });
    this.steps.keep.run();
    return settle;
  }
}
