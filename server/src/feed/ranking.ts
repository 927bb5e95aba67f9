import type { Standing } from '@mens-social/core/groups/ranking';
import { todayOf } from '../access/membership';
import type { Context } from '../context';
import { openJson } from '../http/json';
import type { JsonParts } from '../http/json';
import type { SignedInUser } from '../signed-in-user';
import { GroupCache } from './cache';
import type { GroupAt } from './cache';
import type { ReadGroup } from './reader';
import { rankingState, standingsIn } from './standings';

/** With its share of the JSON. */
const BYTES_PER_STANDING = 600;

/** A group's whole ranking. */
interface CachedRanking {
  standings: Standing[];
  /** The same, once someone has asked for it. */
  json?: Buffer;
}

const rankings = new GroupCache<CachedRanking>(({ standings }) => BYTES_PER_STANDING * standings.length);

export const cachedRanking = (ctx: Context, group: GroupAt): CachedRanking | Promise<CachedRanking> =>
  rankings.read(ctx, group, async () => ({ standings: await standingsIn(ctx.db, group.id) }));

export async function rankingJson(ctx: Context, user: SignedInUser, group: ReadGroup): Promise<JsonParts> {
  const ranking = await cachedRanking(ctx, group);
  ranking.json ??= Buffer.from(JSON.stringify(ranking.standings));
  const state = await rankingState(ctx, todayOf(ctx, user), group);
  return [openJson({ nextCursor: null, state }, 'items'), ranking.json, '}'];
}
