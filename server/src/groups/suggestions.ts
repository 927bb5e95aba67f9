import { randomUUID } from 'node:crypto';
import type { GroupHabitInput, Suggestion, SuggestionAnswer } from '@mens-social/core/groups/schemas';
import { toInstant } from '@mens-social/core/wire';
import { isShownTo } from '../access/blocks';
import { administer, lockAsMember, refuseIfFinished, requireRole } from '../access/membership';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { idTaken, notFound, overLimit } from '../errors';
import { broadcastChange } from '../feed/rooms';
import type { SignedInUser } from '../signed-in-user';
import { appendHabit, refuseNameInUse } from './habits';
import { alreadyAnswered } from './joining';
import { readingOf } from './reading-text';
import { storedHabits } from './stored-habits';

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

function presentSuggestion({ userId, displayName, photoKey, createdAt, details, ...suggestion }: Row): Suggestion {
  const author = { id: userId, displayName, photoKey };
  return { ...suggestion, ...JSON.parse(details), author, createdAt: toInstant(createdAt) };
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

export async function suggestHabit(
  ctx: Context,
  user: SignedInUser,
  groupId: string,
  input: GroupHabitInput,
): Promise<Suggestion> {
  const { id = randomUUID(), name, points, weekdays = null, perWeek = null, reading } = input;
  const details = JSON.stringify({ weekdays, perWeek, reading: reading || null });
  // Refuses a reading that names no passages.
  if (reading) readingOf(reading);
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
      .values({ id, groupId, userId: user.id, name, points, details, state: 'open', createdAt: ctx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!stored) throw idTaken();
    await recordActivity(ctx, trx, { kind: 'suggestion', to: 'admins', groupId, actorId: user.id });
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
    if (row.state !== 'open') throw alreadyAnswered(`that suggestion was ${row.state}`);

    await trx.updateTable('suggestions').set({ state }).where('id', '=', suggestionId).execute();
    const habit = { name: row.name, points: row.points, ...JSON.parse(row.details) };
    await (state === 'accepted' ? appendHabit(ctx, trx, group, habit) : broadcastChange(ctx, trx, groupId));
    if (row.userId !== user.id)
      await recordActivity(ctx, trx, { kind: 'suggestion_answered', to: [row.userId], groupId, detail: state });
    return presentSuggestion({ ...row, state });
  });
}
