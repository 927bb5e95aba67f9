// A draft belongs to one sheet: one day, and either one group or all of them. No other sheet shows it in its fields.
// Another sheet may offer it, and only his tap moves it there.
import type { Day } from '@mens-social/core/days';
import { tolerate } from '@/api/errors';
import { newId } from '@/platform/ids';
import { checkInDrafts, type CheckInDraft, type SheetFields, type SheetOrigin } from './drafts';
import { ownCheckIn, writeFor, writingOf, type OwnCheckIn } from './edits';
import { keysOfFile } from './photo-uploads';
import { groupsToTick, joinNotes, planSheet, tickedHabits, type SheetGroup } from './plan';
import { isUnapplied, photoName, type QueuedCheckIn } from './shapes';
import { checkInWrites } from './writes';

const NO_WRITING = { note: '', photo: null, askPrayer: false, audience: null };
const BLANK: SheetFields = { ticks: {}, ...NO_WRITING };

/** The groups and the day that a sheet is for. */
export interface SheetScope {
  groups: SheetGroup[];
  date: Day;
}

export type KeyedDraft = CheckInDraft & { key: string };

export interface SheetState {
  fields: SheetFields;
  edits?: OwnCheckIn;
  draft?: KeyedDraft;
  /** The check-in's note or photo has changed since he began the draft that replaces it. */
  overtaken: boolean;
  /** Notes and photos that he began for these groups in another sheet, on this day or an earlier one. */
  otherDrafts: KeyedDraft[];
}

export const hasWriting = ({ note, photo }: Partial<SheetFields>): boolean => !!note?.trim() || !!photo;

/** The groups that a draft's note and photo are for. There are none if he has yet to choose. */
export const meantFor = ({ origin, changes }: CheckInDraft): string[] =>
  origin.groupId ? [origin.groupId] : (changes.audience ?? []);

export const listDrafts = (drafts = checkInDrafts.all()): KeyedDraft[] =>
  [...drafts].map(([key, draft]) => ({ ...draft, key })).sort((a, b) => b.begunAt - a.begunAt);

const covers = ({ groups }: SheetScope, groupId: string): boolean => groups.some(({ id }) => id === groupId);

/** The sheet before he changes anything. */
function startOf({ groups, date }: SheetScope): { origin: SheetOrigin; fields: SheetFields; edits?: OwnCheckIn } {
  const group = groups.length === 1 ? groups[0] : undefined;
  const edits = group && ownCheckIn(group.slot);
  if (!edits) return { origin: { date, groupId: group?.id }, fields: BLANK };
  const { id, habits, note, photo, askPrayer } = edits;
  const ticks = habits.length > 0 ? { [group.id]: habits.map((habit) => habit.id) } : {};
  return {
    edits,
    origin: { date, groupId: group.id, edits: { id, note, photo: photo && photoName(photo) } },
    fields: { ...BLANK, ticks, note: note ?? '', photo, askPrayer },
  };
}

const isSameSheet = (a: SheetOrigin, b: SheetOrigin): boolean =>
  a.date === b.date && a.groupId === b.groupId && a.edits?.id === b.edits?.id;

function isOvertaken({ origin: { edits: began }, changes }: CheckInDraft, now: SheetOrigin['edits']): boolean {
  if (!began || !now) return false;
  const photosBegunFrom = began.photo ? [began.photo, ...keysOfFile(began.photo)] : [];
  return (
    ('note' in changes && now.note !== began.note) ||
    ('photo' in changes && now.photo !== null && !photosBegunFrom.includes(now.photo))
  );
}

export function readSheet(scope: SheetScope, drafts = checkInDrafts.all()): SheetState {
  const { origin, fields, edits } = startOf(scope);
  const all = listDrafts(drafts);
  const draft = all.find((it) => isSameSheet(it.origin, origin));
  const isOffered = (it: KeyedDraft): boolean =>
    hasWriting(it.changes) &&
    it.origin.date <= scope.date &&
    (meantFor(it).length === 0 || meantFor(it).some((id) => covers(scope, id)));
  return {
    fields: { ...fields, ...draft?.changes },
    edits,
    draft,
    overtaken: !!draft && isOvertaken(draft, origin.edits),
    otherDrafts: all.filter((it) => it !== draft && isOffered(it)),
  };
}

/**
 * His first word or photo is for the groups that he has ticked by then, or for the only one that the sheet shows.
 * A request for prayer starts with none. After that, only his own choice changes them.
 */
function audienceAfter({ groups }: SheetScope, fields: SheetFields, patch: Partial<SheetFields>): string[] | null {
  if (groups.length === 1) return null;
  if (patch.audience) return patch.audience;
  if (patch.askPrayer) return [];
  const next = { ...fields, ...patch };
  if (next.audience || !hasWriting(next)) return next.audience;
  const shown = groupsToTick(groups);
  return shown.filter((group) => shown.length === 1 || tickedHabits(group, next).length > 0).map(({ id }) => id);
}

function saveChange(scope: SheetScope, patch: Partial<SheetFields>): Promise<void> {
  const { draft, fields } = readSheet(scope);
  const audience = audienceAfter(scope, fields, patch);
  return checkInDrafts.change(draft?.key ?? newId(), { ...patch, audience }, startOf(scope));
}

/** With storage full the draft still lives in memory, and sending it reports the problem. */
export const changeSheet = (scope: SheetScope, patch: Partial<SheetFields>): Promise<void> =>
  tolerate('keeping a check-in', saveChange(scope, patch));

export function tickGroupHabit(scope: SheetScope, group: SheetGroup, habitId: string, done: boolean): Promise<void> {
  const { [group.id]: before = [], ...others } = readSheet(scope).fields.ticks;
  const after = group.habits.map(({ id }) => id).filter((id) => (id === habitId ? done : before.includes(id)));
  return changeSheet(scope, { ticks: after.length > 0 ? { ...others, [group.id]: after } : others });
}

/**
 * Adds another draft to this sheet. It stays behind for any of its groups that the sheet lacks. Joined to words that
 * are already here, it goes only to the groups that both were meant for.
 */
export async function moveDraftHere(scope: SheetScope, other: KeyedDraft): Promise<void> {
  const { key, origin, changes } = other;
  const { fields } = readSheet(scope);
  const here = meantFor(other).filter((id) => covers(scope, id));
  const elsewhere = meantFor(other).filter((id) => !covers(scope, id));
  const ticks = Object.entries(changes.ticks ?? {}).filter(([id]) => origin.date === scope.date && covers(scope, id));
  await saveChange(scope, {
    ticks: { ...Object.fromEntries(ticks), ...fields.ticks },
    note: joinNotes(fields.note, changes.note),
    photo: changes.photo ?? fields.photo,
    askPrayer: fields.askPrayer || !!changes.askPrayer,
    audience: here.filter((id) => !hasWriting(fields) || fields.audience?.includes(id)),
  });
  if (origin.groupId) return checkInDrafts.drop(key);
  await checkInDrafts.change(key, elsewhere.length > 0 ? { audience: elsewhere } : NO_WRITING, {
    origin,
    fields: BLANK,
  });
}

/** Keeps the note and photo of a write that will not be sent, as a draft for its group on that day. */
export async function keepAsDraft(queued: QueuedCheckIn, date: Day): Promise<void> {
  const { note, photo = null, askPrayer = false } = writingOf(queued) ?? {};
  const origin = { date, groupId: queued.groupId };
  await checkInDrafts.change(newId(), { note: note ?? '', photo, askPrayer }, { origin, fields: BLANK });
}

/** Queues one check-in for each group, and drops the draft. It resolves once they are on disk. */
export async function sendSheet(scope: SheetScope): Promise<void> {
  const { fields, draft } = readSheet(scope);
  const posts = planSheet(scope.groups, fields)
    .posts.map(({ group: { slot }, content }) => ({ earlier: slot.write, queued: writeFor(slot, content) }))
    .filter(({ queued }) => queued.changed.length > 0);
  for (const { earlier } of posts)
    if (earlier && isUnapplied(earlier) && earlier.code !== 'removed') await keepAsDraft(earlier.payload, scope.date);
  await checkInWrites.add(posts.map(({ queued }) => queued));
  if (draft) await tolerate('clearing a sent draft', checkInDrafts.drop(draft.key));
}

/** Drops the drafts of days that have closed, unless they hold a note or photo. */
export async function dropSpentDrafts(oldestOpenDay: Day): Promise<void> {
  for (const { key, origin, changes } of listDrafts())
    if (origin.date < oldestOpenDay && !hasWriting(changes)) await checkInDrafts.drop(key);
}
