import type { SectionName } from '@mens-social/core/sync/schemas';
import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** The handle inside `ctx.write`. It is a `Db` too, so a query can take either. */
export type Trx = Db & {
  /** Runs once the write is durable, and never if it is undone. The write waits for it, and only logs its failure. */
  afterCommit(effect: () => unknown): void;
  /**
   * After the commit, tells the user's open phones that this section of the pull changed. `writer` is the token hash
   * of a phone that learns of the change from its own request. It is not told, unless the write has other news for it.
   */
  hintSync(userId: string, section: SectionName, writer?: string): void;
  /** Raises the user's counter for this section as the write's last step, and hints to all of his phones. */
  raiseVersion(userId: string, section: SectionName): void;
};

/**
 * Writes in one lane may run side by side in one transaction. Those of different actors must not depend on each other,
 * and each must be harmless to repeat.
 */
export interface Sharing {
  lane: string;
  actor: string;
}

/** What differs between SQLite and PostgreSQL. */
export interface Database {
  kind: 'sqlite' | 'postgres';
  /** Sees committed data only. */
  reader: Db;
  /** Runs `work` atomically, and resolves when it is on disk. `work` may be undone and run again. */
  transact<Result>(work: (db: Db) => Promise<Result>, sharing?: Sharing): Promise<Result>;
  /** Overwrites what the files still hold of deleted rows, where the database allows it. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
