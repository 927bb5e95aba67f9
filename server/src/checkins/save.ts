import { randomUUID } from 'node:crypto';
import { WRITING_INPUT_FIELDS } from '@mens-social/core/checkins/content';
import { CHALLENGE_FINISHED, checkInObstacle, groupStatus } from '@mens-social/core/groups/challenge';
import { doneHabits, NOTHING_TO_POST, totalPoints } from '@mens-social/core/checkins/schemas';
import type { CheckInInput, DoneHabit, SavedCheckIn, Unapplied } from '@mens-social/core/checkins/schemas';
import { addDays } from '@mens-social/core/days';
import type { Day } from '@mens-social/core/days';
import type { ScoreMove } from '@mens-social/core/groups/presence';
import { scheduleOn, weekStart } from '@mens-social/core/groups/schedule';
import { pointsFor } from '@mens-social/core/groups/scoring';
import type { TickedDay } from '@mens-social/core/groups/scoring';
import { toInstant } from '@mens-social/core/wire';
import { recordActivity, refreshActivity } from '../activity/record';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { idTaken, invalid, notFound, RefusalError } from '../errors';
import { broadcastCheckIn } from '../feed/broadcast';
import { findVisibleCheckIn, forEveryReader, presentCheckIn, requireCheckIn } from '../feed/cards';
import type { CardRow } from '../feed/cards';
import { reviseGroup } from '../feed/revision';
import { scheduled, storedHabits } from '../groups/stored-habits';
import { claimPhoto, releasePhotos } from '../media/usage';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';
import { prayerAfterEdit } from './prayers';
import { insertCheckIn, loadMemberDay, loadTicks, removedThatDay, storeTotals, updateCheckIn } from './save-queries';
import type { MemberDay } from './save-queries';
import { whenMade } from './when-made';

/** One request to store a check-in. */
interface Write {
  user: SignedInUser;
  groupId: string;
  input: CheckInInput;
  date: Day;
  today: Day;
  /** When he made it, which for a queued one is long before it arrives. */
  editedAt: number;
}

/** A card with responses is read again, for those that he can see. */
async function saved(
  trx: Trx,
  row: CardRow,
  unapplied: Unapplied | null = null,
  deleted = false,
): Promise<SavedCheckIn> {
  const card = row.sharpenCount + row.commentCount > 0 ? await requireCheckIn(trx, row.id, row.userId) : row;
  return Object.assign(presentCheckIn(card), { deleted, unapplied });
}

const SHOWN_FIELDS = ['habits', ...WRITING_INPUT_FIELDS] as const;

/** His check-in of that day as it stands, which is an empty one if he has none. */
function currentCard({ user, groupId, input, date, editedAt }: Write, day: MemberDay): CardRow {
  return {
    id: day.id ?? input.id ?? randomUUID(),
    groupId,
    userId: user.id,
    displayName: user.displayName,
    avatarKey: user.photoKey,
    date,
    habits: day.habits ?? '[]',
    points: day.points ?? 0,
    photoKey: day.photoKey,
    photo: day.photo,
    note: day.note,
    askPrayer: day.askPrayer ?? 0,
    prayerState: day.prayerState,
    prayerAnswer: day.prayerAnswer,
    prayerDate: day.prayerDate,
    sharpenCount: day.sharpenCount ?? 0,
    commentCount: day.commentCount ?? 0,
    late: day.late ?? 0,
    createdAt: day.createdAt ?? editedAt,
    updatedAt: day.updatedAt ?? editedAt,
  };
}

/** He may check in afresh after a removal, but not under the same id or with the same photo. */
async function bringsBackRemoved(trx: Trx, { user, groupId, date, input }: Write, day: MemberDay): Promise<boolean> {
  if (day.deletedId === null) return false;
  const removed = await removedThatDay(trx, { groupId, userId: user.id, date });
  return removed.some(({ id, photoKey }) => id === input.id || (photoKey !== null && photoKey === input.photoKey));
}

/** What he has done since he made this write. */
function outranking({ input, editedAt }: Write, { updatedAt, deletedAt, deletedId }: MemberDay): Unapplied | null {
  if (input.updatedAt === undefined) return input.id === deletedId ? 'deleted' : null;
  if (updatedAt !== null && editedAt < updatedAt) return 'outdated';
  if (deletedAt === null) return null;
  // However new, an edit that leaves the habits as they were has nothing left to edit.
  if (input.id === deletedId && updatedAt === null && !input.habitIds) return 'deleted';
  return (input.id === deletedId ? editedAt <= deletedAt : updatedAt === null && editedAt < deletedAt)
    ? 'deleted'
    : null;
}

function obstacleTo({ user, date, today }: Write, day: MemberDay): string | null {
  // A check-in deleted after the end keeps its points, so another for that day would count twice.
  const spent = day.deletedAt !== null && groupStatus(day, dayIn(user.timezone, day.deletedAt)) === 'finished';
  if (spent || day.frozenAt !== null) return CHALLENGE_FINISHED;
  return checkInObstacle(day, date, { today, joinedOn: dayIn(user.timezone, day.joinedAt) });
}

export function erasesUnseen(
  { seen, note, photoKey }: CheckInInput,
  stored: Pick<CardRow, 'note' | 'photoKey'>,
): boolean {
  const erases = (held: string | null, next: string | null | undefined, known: string[]): boolean =>
    held !== null && next !== undefined && next !== held && !known.includes(held);
  return !!seen && (erases(stored.note, note, seen.notes) || erases(stored.photoKey, photoKey, seen.photoKeys));
}

/** Read under the group's lock, so two requests at once cannot both take the last tick of a week. */
async function ticksOfWeek(trx: Trx, { user, groupId, date }: Write): Promise<TickedDay[]> {
  const from = weekStart(date);
  const rows = await loadTicks(trx, { groupId, userId: user.id, from, to: addDays(from, 6) });
  return rows.map((row) => ({ date: row.date, habits: JSON.parse(row.habits) }));
}

/**
 * A tick is scored when it is first stored, and never again. A retired habit counts where it is already recorded, and
 * on a check-in queued by the day that it was retired.
 */
async function chosenHabits(trx: Trx, write: Write, day: MemberDay, recorded: DoneHabit[]): Promise<DoneHabit[]> {
  const { user, input, date } = write;
  const { habitIds } = input;
  if (!habitIds) return recorded;
  const queued = input.date !== undefined || input.updatedAt !== undefined;
  const ticked = storedHabits({ habits: day.groupHabits })
    .filter(({ id }) => habitIds.includes(id))
    .filter(
      ({ id, retiredAt }) =>
        retiredAt === undefined ||
        recorded.some((habit) => habit.id === id) ||
        (queued && date <= dayIn(user.timezone, retiredAt)),
    )
    .map(scheduled);
  if (ticked.length < new Set(habitIds).size)
    throw new RefusalError(422, 'unknown_habit', 'One of those habits is not part of this group any more.');
  const week = ticked.some((habit) => scheduleOn(habit, date).perWeek) ? await ticksOfWeek(trx, write) : [];
  const scored = ticked.map((habit) => ({ ...habit, points: pointsFor(day, habit, date, week) }));
  return doneHabits(habitIds, scored, recorded);
}

async function edited(ctx: Context, trx: Trx, write: Write, day: MemberDay, before: CardRow): Promise<CardRow> {
  const { user, input, date, today, editedAt } = write;
  const habits = await chosenHabits(trx, write, day, JSON.parse(before.habits));
  const after = { ...before, habits: JSON.stringify(habits), points: totalPoints(habits), updatedAt: editedAt };
  if (date < today && (day.id === null || after.points > before.points)) after.late = 1;
  if (input.note !== undefined) after.note = input.note || null;
  if (habits.length === 0 && after.note === null) throw invalid(NOTHING_TO_POST);
  if (input.askPrayer !== undefined) after.askPrayer = Number(input.askPrayer);
  Object.assign(after, prayerAfterEdit(before, after));
  if (input.photoKey === undefined || input.photoKey === before.photoKey) return after;

  await releasePhotos(ctx, trx, [before.photoKey]);
  const photo = input.photoKey && (await claimPhoto(trx, user.id, input.photoKey));
  return { ...after, photoKey: input.photoKey, photo: photo && JSON.stringify(photo) };
}

/** The id is in use, which is no fault if this is a dateless request replayed after midnight. */
async function earlierAnswer(
  ctx: Context,
  trx: Trx,
  { user, groupId, input }: Write,
  id: string,
): Promise<SavedCheckIn> {
  const earlier = await findVisibleCheckIn(trx, id, user.id);
  if (input.date !== undefined || earlier?.userId !== user.id || earlier.groupId !== groupId) throw idTaken();
  await releasePhotos(ctx, trx, [input.photoKey ?? null]);
  return saved(trx, earlier);
}

/** His score before and after this check-in. */
function scoreMove({ user, date }: Write, day: MemberDay, points: number): ScoreMove {
  const { id: userId, displayName, photoKey } = user;
  const last = day.lastCheckInDate;
  const joinedAt = toInstant(day.joinedAt);
  const before = {
    userId,
    displayName,
    photoKey,
    joinedAt,
    points: day.totalPoints,
    days: day.totalDays,
    lastCheckInDate: last,
  };
  const after = {
    ...before,
    points: day.totalPoints + points - (day.points ?? 0),
    days: day.totalDays + Number(day.id === null),
    lastCheckInDate: last && last > date ? last : date,
  };
  return { before, after, date, points };
}

async function store(ctx: Context, trx: Trx, write: Write): Promise<SavedCheckIn> {
  const { user, groupId, date } = write;
  const userId = user.id;
  // Sent together, and run in this order.
  const [revision, [day]] = await Promise.all([
    reviseGroup(ctx, trx, groupId),
    loadMemberDay(trx, { groupId, userId, date }),
  ]);
  if (!day) throw notFound('That group');
  const isNew = day.id === null;
  const before = currentCard(write, day);
  const unapplied = (await bringsBackRemoved(trx, write, day)) ? 'removed' : outranking(write, day);
  if (unapplied) return saved(trx, before, unapplied, isNew);

  const obstacle = obstacleTo(write, day);
  // A replay succeeds however late it comes.
  if (obstacle && write.editedAt === day.updatedAt) return saved(trx, before);
  if (obstacle) throw new RefusalError(409, 'check_in_closed', obstacle);
  if (erasesUnseen(write.input, before)) return saved(trx, before, 'unseen');

  const after = await edited(ctx, trx, write, day, before);
  const move = isNew || after.points !== before.points ? scoreMove(write, day, after.points) : undefined;
  const [written] = await Promise.all([
    (isNew ? insertCheckIn : updateCheckIn)(trx, after),
    move && storeTotals(trx, { groupId, ...move.after }),
  ]);
  if (isNew && written.length === 0) {
    if (move) await storeTotals(trx, { groupId, ...move.before });
    return earlierAnswer(ctx, trx, write, after.id);
  }

  if (after.askPrayer > before.askPrayer)
    await recordActivity(ctx, trx, { kind: 'prayer', to: 'members', groupId, checkInId: after.id, actorId: userId });
  if (!isNew && after.askPrayer !== before.askPrayer) await refreshActivity(trx, { checkInId: after.id });

  if (SHOWN_FIELDS.some((field) => after[field] !== before[field])) {
    const change = { name: isNew ? 'checkin:new' : 'checkin:updated', move, ...forEveryReader(after) } as const;
    await broadcastCheckIn(trx, revision, { id: userId, hasBlocks: Boolean(day.hasBlocks) }, change);
  }
  return saved(trx, after);
}

/** Stores his check-in for a day, or edits the one that is there. Sending the same write again changes nothing. */
export function saveCheckIn(
  ctx: Context,
  user: SignedInUser,
  groupId: string,
  input: CheckInInput,
): Promise<SavedCheckIn> {
  const { date, today, editedAt } = whenMade(ctx, user, input);
  return ctx.write((trx) => store(ctx, trx, { user, groupId, input, date, today, editedAt }), {
    lane: groupId,
    actor: user.id,
  });
}
