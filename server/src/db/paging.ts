import type { Page } from '@mens-social/core/wire';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import { invalidCursor } from '../errors';
import type { Tables } from './tables';

/** One page of a table's rows, newest first by `createdAt` and then `id`. */
export async function newestFirst<Table extends keyof Tables, Row extends { id: string; createdAt: number }, Item>(
  rows: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, size }: { cursor?: string; size: number },
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  let query = rows
    .orderBy(sql`"createdAt"`, 'desc')
    .orderBy(sql`"id"`, 'desc')
    .limit(size + 1);
  if (cursor !== undefined) {
    const [, createdAt, id] = /^(\d{1,15})\.(.+)$/.exec(cursor) ?? [];
    if (!id) throw invalidCursor();
    query = query.where(sql<boolean>`("createdAt", "id") < (${Number(createdAt)}, ${id})`);
  }
  const found = (await query.execute()) as Row[];
  const last = found.length > size ? found[size - 1] : undefined;
  return { items: found.slice(0, size).map(present), nextCursor: last ? `${last.createdAt}.${last.id}` : null };
}
