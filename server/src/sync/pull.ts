import { epochOf, type Pull } from '@mens-social/core/sync/schemas';
import type { Db } from '../db/database';
import { signedOut } from '../errors';
import { epochVersion } from './epoch';
import type { Section } from './sections';

const PAGE_SIZE = 1000;

type RecordsPage = Pick<Pull['records'], 'changed'> & { lastRevision: number };

/** The first page of the user's records whose revision is above `after` and at most `latest`. */
async function readPage(db: Db, userId: string, after: number, latest: number): Promise<RecordsPage> {
  const changed: RecordsPage['changed'] = {};
  if (after === latest) return { changed, lastRevision: latest };
  const rows = await db
    .selectFrom('records')
    .select(['kind', 'json', 'revision'])
    .where('userId', '=', userId)
    .where('revision', '>', after)
    .where('revision', '<=', latest)
    .orderBy('revision')
    .limit(PAGE_SIZE + 1)
    .execute();
  // A cursor cannot point between rows that share a revision, so the page ends before the first revision left out.
  const lastRevision = (rows[PAGE_SIZE]?.revision ?? latest + 1) - 1;
  for (const { kind, json, revision } of rows)
    if (revision <= lastRevision) (changed[kind] ??= []).push(JSON.parse(json));
  return { changed, lastRevision };
}

/** The cursor is the database's epoch and a revision. One that this database never issued starts from the beginning. */
export const recordsSection: Section<Pull['records'], 'epoch' | 'revision'> = {
  versions: {
    epoch: epochVersion,
    revision: (db, param) => db.selectFrom('users').select('revision').where('id', '=', param('userId')),
  },
  async pull({ db }, { user, cursor, versions: { epoch, revision } }) {
    // The account was erased after its token was checked.
    if (revision === '') throw signedOut();
    const latest = Number(revision);
    const held = Number(/\.(\d+)$/.exec(cursor ?? '')?.[1]);
    const isOurs = cursor !== undefined && epochOf(cursor) === epoch && held <= latest;
    const { changed, lastRevision } = await readPage(db, user.id, isOurs ? held : 0, latest);
    return {
      changed,
      startedOver: cursor !== undefined && !isOurs,
      cursor: `${epoch}.${lastRevision}`,
      more: lastRevision < latest,
    };
  },
};

/** The records cursors just before and after a write that stored `count` records. Call it inside that write. */
export async function cursorsAround(
  db: Db,
  userId: string,
  count: number,
): Promise<{ previousCursor: string; cursor: string }> {
  const { name, revision } = await db
    .selectFrom(['users', 'epoch'])
    .select(['epoch.name', 'revision'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { previousCursor: `${name}.${revision - count}`, cursor: `${name}.${revision}` };
}
