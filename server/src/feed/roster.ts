import type { Step } from '@mens-social/core/groups/events';
import { rankingWithScore } from '@mens-social/core/groups/presence';
import type { Score } from '@mens-social/core/groups/presence';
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
interface Roster {
  standings: Standing[];
  /** The same, once someone has asked for it. */
  json?: Buffer;
}

const rosters = new GroupCache<Roster>(({ standings }) => BYTES_PER_STANDING * standings.length);

export const rosterOf = (ctx: Context, group: GroupAt): Roster | Promise<Roster> =>
  rosters.read(ctx, group, async () => ({ standings: await standingsIn(ctx.db, group.id) }));

/** For a committed step that changed nothing of the ranking, or only this score. */
export function carryRoster(ctx: Context, step: Step, score?: Score): void {
  rosters.carry(ctx, step, (roster) => (score ? { standings: rankingWithScore(roster.standings, score) } : roster));
}

export async function rankingJson(ctx: Context, user: SignedInUser, group: ReadGroup): Promise<JsonParts> {
  const roster = await rosterOf(ctx, group);
  roster.json ??= Buffer.from(JSON.stringify(roster.standings));
  const state = await rankingState(ctx, todayOf(ctx, user), group);
  return [openJson({ nextCursor: null, state }, 'items'), roster.json, '}'];
}
