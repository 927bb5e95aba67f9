import type { Context } from '../context';
import type { Trx } from '../db/database';

/** A feature's part in "download my data" and in deleting an account. */
export interface PersonalData {
  /** Named sections of the export, such as `{ notes: [...] }`. */
  collect(ctx: Context, userId: string): Promise<Record<string, unknown>>;
  /** Runs in the deletion's transaction, before the user's row goes and takes with it every row that cascades. */
  erase?(ctx: Context, trx: Trx, userId: string, options: { eraseComments: boolean }): Promise<void>;
}
