import type { Step } from '@mens-social/core/groups/events';
import { rankingWithScore } from '@mens-social/core/groups/presence';
import type { Score } from '@mens-social/core/groups/presence';
import type { Standing } from '@mens-social/core/groups/ranking';
import { sql } from 'kysely';
import { todayOf } from '../access/membership';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import { notFound } from '../errors';
import { openJson } from '../http/json';
import type { JsonParts } from '../http/json';
import type { SignedInUser } from '../signed-in-user';
import { GroupCache } from './cache';
import type { GroupAt } from './cache';
import type { ReadGroup } from './reader';
import { rankingState, standingsIn } from './standings';

/** With its share of the JSON. */
const BYTES_PER_STANDING = 600;

/** A group's ranking and its counts. */
export interface Roster {
  standings: Standing[];
  memberCount: number;
  requestCount: number;
  suggestionCount: number;
  /** False if a write came while it was being read, so that it may be ahead of its revision. */
  exact: boolean;
  /** The standings, once someone has asked for them all. */
  json?: Buffer;
}

const countIn = (table: 'memberships' | 'suggestions', state: 'active' | 'pending' | 'open') =>
  sql<number>`(select count(*) from ${sql.table(table)} where "groupId" = "groups"."id" and "state" = ${state})`;

const countsOf = compileOnce((db, param: Param<GroupAt>) =>
  db
    .selectFrom('groups')
    .select([
      'revision',
      countIn('memberships', 'active').as('memberCount'),
      countIn('memberships', 'pending').as('requestCount'),
      countIn('suggestions', 'open').as('suggestionCount'),
    ])
    .where('id', '=', param('id')),
);

const rosters = new GroupCache<Roster>(({ standings }) => BYTES_PER_STANDING * standings.length);

export const rosterOf = (ctx: Context, group: GroupAt): Roster | Promise<Roster> =>
  rosters.read(ctx, group, async () => {
    const standings = await standingsIn(ctx.db, group.id);
    const [afterwards] = await countsOf(ctx.db, group);
    if (!afterwards) throw notFound('That group');
    const { revision, ...counts } = afterwards;
    return { standings, ...counts, exact: revision === group.revision };
  });

/** For a committed step that changed nothing of the roster, or only this score. */
export function carryRoster(ctx: Context, step: Step, score?: Score): void {
  rosters.carry(ctx, step, (roster) => {
    if (!roster.exact) return undefined;
    return score ? { ...roster, standings: rankingWithScore(roster.standings, score), json: undefined } : roster;
  });
}

export async function rankingJson(ctx: Context, user: SignedInUser, group: ReadGroup): Promise<JsonParts> {
  const roster = await rosterOf(ctx, group);
  roster.json ??= Buffer.from(JSON.stringify(roster.standings));
  const state = await rankingState(ctx, todayOf(ctx, user), group);
  return [openJson({ nextCursor: null, state }, 'items'), roster.json, '}'];
}
