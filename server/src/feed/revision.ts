import { setImmediate } from 'node:timers/promises';
import type { GroupChange, Step } from '@mens-social/core/groups/events';
import { sql } from 'kysely';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import type { Trx } from '../db/database';
import { notFound } from '../errors';
import { createLanes } from '../fair-queue';
import { userRoom } from '../realtime/realtime';

export const ROOM_PREFIX = 'group:';
export const groupRoom = (groupId: string): string => ROOM_PREFIX + groupId;

const inGroupLane = createLanes();
const PAUSE_TURNS = 100;
const LONGEST_PAUSE_MS = 20;

/**
 * Node accepts one new connection in each turn of its event loop. With a write in every turn, a man who connects
 * behind a crowd would wait for all of their writes. When nobody is connecting these turns take next to no time.
 */
async function letOthersConnect(): Promise<void> {
  const until = performance.now() + LONGEST_PAUSE_MS;
  for (let turn = 0; turn < PAUSE_TURNS && performance.now() < until; turn++) await setImmediate();
}

/**
 * `ctx.write` for what many members may do at once. A group's writes wait their turn here, where waiting costs other
 * groups nothing. Waiting for the group's lock would fill PostgreSQL's pool, or make one long batch on SQLite.
 */
export function writeInGroup<Result>(
  ctx: Context,
  groupId: string,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const written = inGroupLane(groupId, () => ctx.write(work));
  void inGroupLane(groupId, letOthersConnect);
  return written;
}

/** A revision keeps up with the clock, so that a restored database never reuses one that a phone has seen. */
const raise = compileOnce((db, param: Param<{ groupId: string; now: number }>) =>
  db
    .updateTable('groups')
    .set((eb) => ({
      previousRevision: eb.ref('revision'),
      revision: sql<number>`case when "revision" < ${param('now')} then ${param('now')} else "revision" + 1 end`,
    }))
    .where('id', '=', param('groupId'))
    .returning(['id as groupId', 'previousRevision as previous', 'revision']),
);

/** Locks the group and outdates what is cached of it. Its members must then be told of this step. */
export async function takeStep(ctx: Context, trx: Trx, groupId: string): Promise<Step> {
  const [step] = await raise(trx, { groupId, now: ctx.now() });
  if (!step) throw notFound('That group');
  return step;
}

/** One change to a group. After the commit each socket in its room hears exactly one event, so that none sees a gap. */
export interface Revision {
  step: Step;
  /** What the room hears; without this, only that the revision has risen. */
  tell(change: GroupChange): void;
  /** What these active members hear in its place. */
  tellInstead(userIds: string[], change: GroupChange): void;
}

/**
 * Every write that a group's members can see goes through this, or through `broadcastChange`. Call it before reading
 * what the write depends on: it holds the group's lock, so no leave, block or erasure can come in between.
 */
export async function reviseGroup(ctx: Context, trx: Trx, groupId: string): Promise<Revision> {
  const step = await takeStep(ctx, trx, groupId);
  const toldOtherwise: string[] = [];
  let forRoom: GroupChange = { name: 'group:advanced' };
  const emit = (rooms: string[], { name, ...change }: GroupChange, except?: string[]): void =>
    ctx.realtime.emit(rooms, name, Object.assign(change, step), except);

  trx.afterCommit(() => emit([groupRoom(groupId)], forRoom, toldOtherwise));
  return {
    step,
    tell: (change) => void (forRoom = change),
    tellInstead(userIds, change) {
      if (userIds.length === 0) return;
      toldOtherwise.push(...userIds);
      trx.afterCommit(() => emit(userIds.map(userRoom), change));
    },
  };
}
