import { sql } from 'kysely';
import type { Expression, SelectQueryBuilder, SqlBool } from 'kysely';
import type { Database, Trx } from './database';
import type { Tables } from './tables';

/** So few rows that nobody notices waiting for them. */
export const SLICE = 100;

/**
 * Every row of a query, a slice at a time. `order` names selected columns that
 * tell the rows apart, and an index should lead from the query's filter to them.
 */
export async function* inSlices<From extends keyof Tables, Row, Item>(
  query: SelectQueryBuilder<Tables, From, Row>,
  order: (keyof Row & string)[],
  present: (row: Row) => Item,
  direction: 'asc' | 'desc' = 'asc',
): AsyncGenerator<Item[]> {
  const columns = order.map((column) => sql.ref(column));
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const first = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query).limit(SLICE);
  for (let next = first; ;) {
    const rows = (await next.execute()) as Row[];
    yield rows.map(present);
    const last = rows[SLICE - 1];
    if (!last) return;
    const position = sql.join(order.map((column) => last[column]));
    next = first.where(sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${position})`);
  }
}

/** Deletes a slice of the rows that match. True if there may be more. */
export async function deleteSlice(
  { kind }: Database,
  trx: Trx,
  table: keyof Tables,
  matching: Expression<SqlBool>,
): Promise<boolean> {
  const slice = sql`from ${sql.table(table)} where ${matching} limit ${sql.lit(SLICE)}`;
  const chosen =
    kind === 'sqlite' ? sql`rowid in (select rowid ${slice})` : sql`ctid = any(array(select ctid ${slice}))`;
  const { numAffectedRows } = await sql`delete from ${sql.table(table)} where ${chosen}`.execute(trx);
  return Number(numAffectedRows) === SLICE;
}
