import { epochOf, type Pull } from '@mens-social/core/sync/schemas';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { RecordRow } from '../db/tables/records';
import { signedOut } from '../errors';

const PAGE_SIZE = 1000;

interface Changes {
  rows: Pick<RecordRow, 'kind' | 'json'>[];
  /** The revision at which the page ends. */
  end: number;
  more: boolean;
}

interface Span {
  userId: string;
  after: number;
  size: number;
}

/** Read before the rows: whatever commits meanwhile lies beyond it, and comes whole in the next pull. */
async function positionOf(db: Db, userId: string): Promise<{ epoch: string; latest: number }> {
  return db
    .selectFrom(['users', 'epoch'])
    .select(['epoch.name as epoch', 'revision as latest'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => signedOut());
}

async function changesUpTo(db: Db, latest: number, { userId, after, size }: Span): Promise<Changes> {
  if (after === latest) return { rows: [], end: latest, more: false };
  const found = await db
    .selectFrom('records')
    .select(['kind', 'json', 'revision'])
    .where('userId', '=', userId)
    .where('revision', '>', after)
    .where('revision', '<=', latest)
    .orderBy('revision')
    .limit(size + 1)
    .execute();
  // Rows may share a revision, and must then share a page.
  const end = (found[size]?.revision ?? latest + 1) - 1;
  return { rows: found.filter(({ revision }) => revision <= end), end, more: end < latest };
}

/** The cursor is the database's epoch and a revision. */
export async function pullRecords(
  { db }: Context,
  user: { id: string },
  { cursor }: { cursor?: string },
): Promise<Pull['records']> {
  const { epoch, latest } = await positionOf(db, user.id);
  const revision = Number(/\.(\d+)$/.exec(cursor ?? '')?.[1]);
  const isOurs = cursor !== undefined && epochOf(cursor) === epoch && revision <= latest;
  const { rows, end, more } = await changesUpTo(db, latest, {
    userId: user.id,
    after: isOurs ? revision : 0,
    size: PAGE_SIZE,
  });
  const changed: Pull['records']['changed'] = {};
  for (const { kind, json } of rows) (changed[kind] ??= []).push(JSON.parse(json));
  return { changed, startedOver: cursor !== undefined && !isOurs, cursor: `${epoch}.${end}`, more };
}
