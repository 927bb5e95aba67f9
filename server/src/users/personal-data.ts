import { sql } from 'kysely';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { deleteSlice } from '../db/slices';
import type { Tables } from '../db/tables';

export interface Erasure {
  userId: string;
  eraseComments: boolean;
}

/** Does a slice of the work, in a write of its own, and is called again while it answers true. A crash may repeat it. */
export type EraseStep = (ctx: Context, trx: Trx, erasure: Erasure) => Promise<boolean>;

/** A feature's part in "download my data" and in deleting an account. */
export interface PersonalData {
  /** Named sections of the export. A short one is a value or a promise; a list that can grow comes `inSlices`. */
  collect(ctx: Context, userId: string): Record<string, unknown>;
  /** What takes him out of other men's sight. These begin in the write that closes his account, and end before his answer. */
  hide?: EraseStep[];
  /** Run in order afterwards. His row goes last, with whatever still cascades from it, which must be little. */
  erase?: EraseStep[];
}

/** Deletes the rows of `table` that name him in `column`. */
export function eraseRows<Table extends keyof Tables>(table: Table, column: keyof Tables[Table] & string): EraseStep {
  return (ctx, trx, { userId }) => deleteSlice(ctx.database, trx, table, sql`${sql.ref(column)} = ${userId}`);
}
