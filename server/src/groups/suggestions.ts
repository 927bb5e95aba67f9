import { randomUUID } from 'node:crypto';
import type { GroupHabitInput, Suggestion, SuggestionAnswer } from '@mens-social/core/groups/schemas';
import { toInstant } from '@mens-social/core/wire';
import { isShownTo } from '../access/blocks';
import { administer, lockAsMember, refuseIfFinished, requireRole } from '../access/membership';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { idTaken, notFound, overLimit, RefusalError } from '../errors';
import { broadcastChange } from '../feed/rooms';
import type { SignedInUser } from '../signed-in-user';
import { appendHabit, refuseNameInUse, storedHabits } from './habits';

const MAX_OPEN_PER_MEMBER = 10;
const MAX_LISTED = 200;

const suggestionsIn = (db: Db, groupId: string) =>
  db
    .selectFrom('suggestions')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('suggestions')
    .select(['displayName', 'photoKey'])
    .where('groupId', '=', groupId);

type Row = Awaited<ReturnType<ReturnType<typeof suggestionsIn>['execute']>>[number];

function presentSuggestion({ userId, displayName, photoKey, createdAt, ...suggestion }: Row): Suggestion {
  return { ...suggestion, author: { id: userId, displayName, photoKey }, createdAt: toInstant(createdAt) };
}

export async function listSuggestions(ctx: Context, user: SignedInUser, groupId: string): Promise<Suggestion[]> {
  const role = await requireRole(ctx.db, groupId, user.id);
  const rows = await suggestionsIn(ctx.db, groupId)
    .where((eb) => eb('state', '=', 'open').or('userId', '=', user.id))
    .where(isShownTo(user.id, role, 'suggestions.userId'))
    .orderBy('suggestions.createdAt', 'desc')
    .limit(MAX_LISTED)
    .execute();
  return rows.map(presentSuggestion);
}

export function suggestHabit(
  ctx: Context,
  user: SignedInUser,
  groupId: string,
  input: GroupHabitInput,
): Promise<Suggestion> {
  const { id = randomUUID(), name, points } = input;
  return ctx.write(async (trx) => {
    const group = await lockAsMember(trx, groupId, user);
    const own = suggestionsIn(trx, groupId).where('userId', '=', user.id);
    const replayed = await own.where('suggestions.id', '=', id).executeTakeFirst();
    if (replayed) return presentSuggestion(replayed);

    refuseIfFinished(ctx, user, group);
    refuseNameInUse(storedHabits(group), name);
    if ((await own.where('state', '=', 'open').execute()).length >= MAX_OPEN_PER_MEMBER)
      throw overLimit(`You have ${MAX_OPEN_PER_MEMBER} suggestions waiting. Let an admin answer those first.`);
    const stored = await trx
      .insertInto('suggestions')
      .values({ id, groupId, userId: user.id, name, points, state: 'open', createdAt: ctx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!stored) throw idTaken();
    await broadcastChange(ctx, trx, groupId);
    return presentSuggestion({ ...stored, displayName: user.displayName, photoKey: user.photoKey });
  });
}

export function answerSuggestion(
  ctx: Context,
  user: SignedInUser,
  { id: groupId, suggestionId }: { id: string; suggestionId: string },
  { state }: SuggestionAnswer,
): Promise<Suggestion> {
  return administer(ctx, user, groupId, async (trx, group) => {
    const row = await suggestionsIn(trx, groupId).where('suggestions.id', '=', suggestionId).executeTakeFirst();
    if (!row) throw notFound('That suggestion');
    if (row.state === state) return presentSuggestion(row);
    if (row.state !== 'open')
      throw new RefusalError(409, 'already_answered', `That suggestion was already ${row.state}.`);

    await trx.updateTable('suggestions').set({ state }).where('id', '=', suggestionId).execute();
    if (state === 'accepted') await appendHabit(ctx, trx, group, { name: row.name, points: row.points });
    else await broadcastChange(ctx, trx, groupId);
    return presentSuggestion({ ...row, state });
  });
}
