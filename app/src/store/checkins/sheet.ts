import type { Day } from '@mens-social/core/days';
import { tolerate } from '@/api/errors';
import { newId } from '@/platform/ids';
import { checkInDrafts, type CheckInDraft, type SheetFields, type SheetOrigin } from './drafts';
import { ownCheckIn, writeFor, writingOf, type OwnCheckIn } from './edits';
import { planSheet, type SheetGroup } from './plan';
import { isUnapplied, photoName, type QueuedCheckIn } from './shapes';
import { checkInWrites } from './writes';
import { keysOfFile } from './photo-uploads';

const BLANK: SheetFields = { ticks: {}, note: '', photo: null, askPrayer: false, shareWith: {}, prayWith: [] };

/** The groups and the day that a sheet is for. Only a sheet for one group can edit a check-in. */
export interface SheetScope {
  groups: SheetGroup[];
  date: Day;
}

export type KeyedDraft = CheckInDraft & { key: string };

export interface SheetState {
  fields: SheetFields;
  edits?: OwnCheckIn;
  draft?: KeyedDraft;
  /** The note or photo that his draft replaces is not the one that he began from. */
  overtaken: boolean;
  /** Notes and photos that he began for these groups, and that the fields do not show. */
  leftovers: KeyedDraft[];
}

export const hasWriting = ({ changes }: CheckInDraft): boolean => !!changes.note?.trim() || !!changes.photo;

export const listDrafts = (drafts = checkInDrafts.all()): KeyedDraft[] =>
  [...drafts].map(([key, draft]) => ({ ...draft, key })).sort((a, b) => b.begunAt - a.begunAt);

function startOf({ groups, date }: SheetScope): { origin: SheetOrigin; fields: SheetFields; edits?: OwnCheckIn } {
  const groupIds = groups.map(({ id }) => id);
  const [group] = groups;
  const edits = group && ownCheckIn(group.slot);
  if (!edits) return { origin: { date, groupIds }, fields: BLANK };
  const { id, habits, note, photo, askPrayer } = edits;
  const ticks = habits.length > 0 ? { [group.id]: habits.map((habit) => habit.id) } : {};
  return {
    edits,
    origin: { date, groupIds, edits: { id, note, photo: photo && photoName(photo) } },
    fields: { ...BLANK, ticks, note: note ?? '', photo, askPrayer, prayWith: askPrayer ? groupIds : [] },
  };
}

/** Every sheet that covers a group finds the same draft for it. Ticks belong to the day on which they were made. */
export function readSheet(scope: SheetScope, drafts = checkInDrafts.all()): SheetState {
  const { origin, fields, edits } = startOf(scope);
  const related = listDrafts(drafts).filter((it) => it.origin.groupIds.some((id) => origin.groupIds.includes(id)));
  const draft = related.find((it) => it.origin.edits?.id === edits?.id);
  const addsSomething = ({ changes }: KeyedDraft): boolean => !!changes.photo || changes.note !== edits?.note;
  const leftovers = related.filter((it) => it !== draft && hasWriting(it) && addsSomething(it));
  if (!draft) return { fields, edits, leftovers, overtaken: false };

  const {
    changes,
    origin: { edits: began, date },
  } = draft;
  const { note = null, photo = null } = origin.edits ?? {};
  const photosBegunFrom = began?.photo ? [began.photo, ...keysOfFile(began.photo)] : [];
  const overtaken =
    ('note' in changes && note !== (began?.note ?? null)) ||
    ('photo' in changes && photo !== null && !photosBegunFrom.includes(photo));
  const ticks = (date === scope.date && changes.ticks) || fields.ticks;
  return { fields: { ...fields, ...changes, ticks }, edits, draft, leftovers, overtaken };
}

/** With storage full the draft still lives in memory, and sending it reports the problem. */
export function changeSheet(scope: SheetScope, patch: Partial<SheetFields>): Promise<void> {
  const from = startOf(scope);
  const { draft, fields } = readSheet(scope);
  const key = draft?.key ?? newId();
  const saves = [checkInDrafts.change(key, { ticks: fields.ticks, ...patch }, from)];
  if (draft) {
    const groupIds = [...new Set([...draft.origin.groupIds, ...from.origin.groupIds])];
    if (draft.origin.date !== scope.date || groupIds.length > draft.origin.groupIds.length)
      saves.push(checkInDrafts.rebase(key, { ...draft.origin, date: scope.date, groupIds }));
  }
  return tolerate('keeping a check-in', Promise.all(saves));
}

export function tickGroupHabit(scope: SheetScope, group: SheetGroup, habitId: string, done: boolean): Promise<void> {
  const { [group.id]: before = [], ...others } = readSheet(scope).fields.ticks;
  const after = group.habits.map(({ id }) => id).filter((id) => (id === habitId ? done : before.includes(id)));
  return changeSheet(scope, { ticks: after.length > 0 ? { ...others, [group.id]: after } : others });
}

/** Moves a leftover's note and photo into the sheet, with its limits on who sees them. */
export async function takeLeftover(scope: SheetScope, { key, changes }: KeyedDraft): Promise<void> {
  const { fields } = readSheet(scope);
  const { askPrayer, prayWith = [] } = changes;
  await changeSheet(scope, {
    note: [...new Set([fields.note, changes.note])].filter(Boolean).join('\n'),
    photo: changes.photo ?? fields.photo,
    shareWith: { ...changes.shareWith, ...fields.shareWith },
    ...(askPrayer && { askPrayer, prayWith }),
  });
  await checkInDrafts.drop(key);
}

/** Keeps the note and photo of a write that will not be sent, for another check-in to use. */
export async function keepAsDraft(queued: QueuedCheckIn): Promise<void> {
  const { note, photo = null, askPrayer = false } = writingOf(queued) ?? {};
  const origin = { date: queued.date, groupIds: [queued.groupId] };
  const changes = { note: note ?? '', photo, askPrayer, prayWith: askPrayer ? origin.groupIds : [] };
  await checkInDrafts.change(newId(), changes, { origin, fields: BLANK });
}

/** A draft outlives its sheet only for other groups in which he had ticked or chosen something. */
function settleDraft({ key, origin, changes }: KeyedDraft, { groups }: SheetScope): Promise<void> {
  const groupIds = origin.groupIds.filter(
    (id) =>
      !groups.some((group) => group.id === id) &&
      (changes.ticks?.[id] || changes.shareWith?.[id] || changes.prayWith?.includes(id)),
  );
  return groupIds.length > 0 ? checkInDrafts.rebase(key, { ...origin, groupIds }) : checkInDrafts.drop(key);
}

/** Queues one check-in for each group. It resolves once they are on disk. */
export async function sendSheet(scope: SheetScope): Promise<void> {
  const { fields, draft } = readSheet(scope);
  const posts = planSheet(scope.groups, fields)
    .posts.map(({ group: { slot }, content }) => ({ earlier: slot.write, queued: writeFor(slot, content) }))
    .filter(({ queued }) => queued.changed.length > 0);
  for (const { earlier } of posts)
    if (earlier && isUnapplied(earlier) && earlier.code !== 'removed') await keepAsDraft(earlier.payload);
  await checkInWrites.add(posts.map(({ queued }) => queued));
  if (draft) await tolerate('clearing a sent draft', settleDraft(draft, scope));
}

/** Ticks for a day that has passed can no longer be posted, and hold nothing of his to offer. */
export async function dropSpentDrafts(oldestOpenDay: Day): Promise<void> {
  for (const draft of listDrafts())
    if (draft.origin.date < oldestOpenDay && !hasWriting(draft)) await checkInDrafts.drop(draft.key);
}
