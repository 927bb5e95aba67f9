import type { RecordKind, SyncedRecord } from '@mens-social/core/records/kind';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

type Rows<Row> = SelectQueryBuilder<Tables, 'records', { id: string; json: string } & Row>;
type Named = { name: string };

/** Parses a row without validating it, since that was done when it was written. */
export const recordIn = <Item extends SyncedRecord>(_kind: RecordKind<Item>, row: { json: string }): Item =>
  JSON.parse(row.json) as Item;

/** His rows of one kind, deleted ones too. */
export const rowsOf = (db: Db, kind: Named, userId: string): Rows<unknown> =>
  db.selectFrom('records').select(['id', 'json']).where('userId', '=', userId).where('kind', '=', kind.name);

/** His live rows of a kind that has a `createdAt`, which an index orders. */
export const listedRowsOf = (db: Db, kind: Named, userId: string): Rows<{ createdAt: number }> =>
  rowsOf(db, kind, userId).select('createdAt').where('createdAt', 'is not', null).$narrowType<{ createdAt: number }>();

export async function findRecord<Item extends SyncedRecord>(
  db: Db,
  kind: RecordKind<Item>,
  userId: string,
  id: string,
): Promise<Item | undefined> {
  const row = await rowsOf(db, kind, userId).where('id', '=', id).executeTakeFirst();
  return row && recordIn(kind, row);
}
