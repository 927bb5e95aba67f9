import { ChangedSections } from './db/changed-sections';
import type { Database, Db, Sharing, Trx } from './db/database';
import { Jobs } from './jobs';
import type { Log } from './log';
import { Realtime } from './realtime/realtime';
import type { Settings } from './settings';

/** What every service works with. */
export interface Context {
  /** For reading. Inside `write`, read through its `trx` instead. */
  db: Db;
  /**
   * The only way to change data: atomic, and on disk when it resolves. Other writes wait for `work`, so it awaits
   * nothing but `trx` and starts no other write. It may run twice, so its side effects go in `trx.afterCommit`.
   */
  write<Result>(work: (trx: Trx) => Promise<Result>, sharing?: Sharing): Promise<Result>;
  now(): number;
  settings: Settings;
  log: Log;
  database: Database;
  realtime: Realtime;
  jobs: Jobs;
}

export function createContext(parts: Pick<Context, 'database' | 'settings' | 'log' | 'now'>): Context {
  const { database, log, now } = parts;
  const realtime = new Realtime();

  async function write<Result>(work: (trx: Trx) => Promise<Result>, sharing?: Sharing): Promise<Result> {
    const { result, effects, changed } = await database.transact(async (db) => {
      const effects: (() => unknown)[] = [];
      const changed = new ChangedSections();
      const extras: Omit<Trx, keyof Db> = {
        afterCommit: (effect) => void effects.push(effect),
        hintSync: (userId, section, writer) => changed.hint(userId, section, writer),
        raiseVersion: (userId, section) => changed.raise(userId, section),
      };
      const result = await work(Object.assign(db, extras));
      await changed.storeVersions(db);
      return { result, effects, changed };
    }, sharing);
    for (const [userId, { sections, writer }] of changed.hints)
      realtime.emitToUser(userId, 'sync', { sections: [...sections] }, writer);
    for (const effect of effects) {
      try {
        await effect();
      } catch (err) {
        log.error({ err }, 'A step after a commit failed');
      }
    }
    return result;
  }

  return { ...parts, db: database.reader, write, realtime, jobs: new Jobs({ write, now, log }) };
}
