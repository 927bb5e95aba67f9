import { FEED_PAGE_SIZE } from '@mens-social/core/checkins/schemas';
import { feedCursor } from '@mens-social/core/groups/events';
import type { Role } from '@mens-social/core/groups/schemas';
import { sql } from 'kysely';
import type { Expression, RawBuilder } from 'kysely';
import type { MemberKey } from '../access/membership';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import type { Db } from '../db/database';
import type { CheckInRow } from '../db/tables/checkins';
import { invalidCursor } from '../errors';
import { openJson } from '../http/json';
import type { JsonParts } from '../http/json';
import { GroupCache } from './cache';
import { cards, presentCheckIn, sharpenerIdsOf } from './cards';
import type { ReadGroup } from './reader';

type Position = Pick<CheckInRow, 'date' | 'createdAt' | 'id'>;
const TOP: Position = { date: '9999', createdAt: 0, id: '' };

/** Hides a value from PostgreSQL's planner, which then keeps one plan: planning a page costs more than reading it. */
const opaque = <Value extends string>(value: Expression<Value>): RawBuilder<Value> => sql`(select ${value})`;

const rowsAfter = (filtered: boolean) =>
  compileOnce((db, param: Param<MemberKey & Position & { role: Role }>) =>
    cards(db, filtered ? { userId: param('userId'), role: opaque(param('role')) } : undefined)
      .select(sharpenerIdsOf('checkIns'))
      .where('checkIns.groupId', '=', opaque(param('groupId')))
      .where(
        sql<boolean>`("date", "checkIns"."createdAt", "checkIns"."id")
          < (${opaque(param('date'))}, ${param('createdAt')}, ${param('id')})`,
      )
      .orderBy('date', 'desc')
      .orderBy('checkIns.createdAt', 'desc')
      .orderBy('checkIns.id', 'desc')
      .limit(sql.lit(FEED_PAGE_SIZE + 1)),
  );
const [allRowsAfter, shownRowsAfter] = [rowsAfter(false), rowsAfter(true)];

function readCursor(cursor: string): Position {
  const [, date, createdAt, id] = /^([\d-]{10})~(\d{1,15})~(.+)$/.exec(cursor) ?? [];
  if (!date || !id) throw invalidCursor();
  return { date, createdAt: Number(createdAt), id };
}

/** A page as JSON for a man who has sharpened nothing, with the place of that `false` on each card that has sharpeners. */
interface WrittenPage {
  json: Buffer;
  sharpens: { at: number; sharpenerIds: string }[];
}

const TRUE = Buffer.from('true');

async function writePage(db: Db, group: ReadGroup, after: Position): Promise<WrittenPage> {
  const { id: groupId, userId, role, filtered } = group;
  const rows = await (filtered ? shownRowsAfter : allRowsAfter)(db, { groupId, userId, role, ...after });
  const last = rows.splice(FEED_PAGE_SIZE).length > 0 ? rows.at(-1) : undefined;
  const nextCursor = last ? feedCursor(presentCheckIn(last)) : null;

  const sharpens: WrittenPage['sharpens'] = [];
  let text = '';
  let bytes = 0;
  const write = (more: string): void => {
    text += more;
    bytes += Buffer.byteLength(more);
  };
  write(`${openJson({ nextCursor }, 'items')}[`);
  for (const row of rows) {
    write(openJson({ ...presentCheckIn(row), sharpened: undefined }, 'sharpened'));
    if (row.sharpenerIds) sharpens.push({ at: bytes, sharpenerIds: row.sharpenerIds });
    write(row === rows.at(-1) ? 'false}' : 'false},');
  }
  return { json: Buffer.from(`${text}]}`), sharpens };
}

const firstPages = new GroupCache<WrittenPage>(({ json, sharpens }) =>
  sharpens.reduce((bytes, { sharpenerIds }) => bytes + sharpenerIds.length, json.length),
);

/** A page of the feed. The first is written once for all members, and each gets it with his own sharpens put in. */
export async function feedJson(ctx: Context, group: ReadGroup, cursor?: string): Promise<JsonParts> {
  const build = (): Promise<WrittenPage> => writePage(ctx.db, group, cursor ? readCursor(cursor) : TOP);
  const { json, sharpens } = await (cursor || group.filtered ? build() : firstPages.read(ctx, group, build));
  const parts: JsonParts = [];
  let from = 0;
  for (const { at, sharpenerIds } of sharpens) {
    if (!sharpenerIds.includes(group.userId)) continue;
    parts.push(json.subarray(from, at), TRUE);
    from = at + 'false'.length;
  }
  parts.push(json.subarray(from));
  return parts;
}
