import { checkInNoteSchema, NO_CONTENT } from '@mens-social/core/checkins/content';
import { NOTHING_TO_POST, totalPoints, type DoneHabit } from '@mens-social/core/checkins/schemas';
import { readingHabit } from '@mens-social/core/groups/readings';
import type { Group } from '@mens-social/core/groups/schemas';
import { asksForCheckIn, offeredHabits, weekCounts, type WeekCount } from '@mens-social/core/groups/scoring';
import { portionTitle } from '@mens-social/core/scripture/portion';
import type { SheetFields } from './drafts';
import { ownCheckIn, type CheckInSlot } from './edits';
import type { CheckInContent } from './shapes';
import { waitingDays } from './writes';

/** A group as the sheet offers it on one day. */
export interface SheetGroup {
  id: string;
  name: string;
  slot: CheckInSlot;
  /** Those that would score, and any that his check-in already has. */
  habits: DoneHabit[];
  /** His per-week habits, counted on the other days of that week. */
  otherDays: WeekCount[];
  reading?: { habitId: string; passage: string };
  rests: boolean;
}

export function sheetGroup(group: Group, slot: CheckInSlot): SheetGroup {
  const { date } = slot;
  const withoutThisDay = [...waitingDays(group.id), { date, habits: [] }];
  const habitId = readingHabit(group)?.id;
  const passages = group.readings?.find((reading) => reading.date === date)?.passages;
  return {
    id: group.id,
    name: group.name,
    slot,
    habits: offeredHabits(group, date, [...withoutThisDay, { date, habits: ownCheckIn(slot)?.habits ?? [] }]),
    otherDays: weekCounts(group, date, withoutThisDay),
    reading: habitId && passages ? { habitId, passage: portionTitle(passages) } : undefined,
    rests: !asksForCheckIn(group, date, withoutThisDay),
  };
}

/** A sheet for one group edits its check-in. A sheet for several shows the habits of those that have none yet. */
export const groupsToTick = (groups: SheetGroup[]): SheetGroup[] =>
  groups.length === 1 ? groups : groups.filter(({ slot }) => !ownCheckIn(slot));

export const tickedHabits = ({ id, habits }: SheetGroup, { ticks }: SheetFields): DoneHabit[] =>
  habits.filter((habit) => ticks[id]?.includes(habit.id));

/** What sending the sheet would do. */
export interface SheetPlan {
  posts: { group: SheetGroup; content: CheckInContent }[];
  points: number;
  /** Whether he has a note, photo or request to share, and the groups that it is for. */
  shares: boolean;
  audience: SheetGroup[];
  noteProblem?: string;
  problem?: string;
}

type Writing = Omit<CheckInContent, 'habits'>;

export const joinNotes = (...notes: (string | null | undefined)[]): string =>
  [...new Set(notes)].filter(Boolean).join('\n');

/** A check-in that he has already made, with this added to it. */
const withAdded = (made: CheckInContent, { note, photo, askPrayer }: Writing): CheckInContent => ({
  habits: made.habits,
  note: joinNotes(made.note, note) || null,
  photo: made.photo ?? photo,
  askPrayer: made.askPrayer || askPrayer,
});

/** Points go to the groups where he ticked a habit. His note, photo and request go to their audience alone. */
export function planSheet(groups: SheetGroup[], fields: SheetFields): SheetPlan {
  const parsed = checkInNoteSchema.safeParse(fields.note);
  const writing = { note: (parsed.data ?? fields.note) || null, photo: fields.photo, askPrayer: fields.askPrayer };
  const shares = !!writing.note || !!writing.photo || writing.askPrayer;
  const audience = groups.length === 1 ? groups : groups.filter(({ id }) => fields.audience?.includes(id));
  const tickable = groupsToTick(groups);
  const posts: SheetPlan['posts'] = [];
  const problems: string[] = [];
  let points = 0;

  if (shares && audience.length === 0)
    problems.push(
      writing.askPrayer ? 'Choose the groups to ask for prayer.' : 'Choose a group to see your note or photo.',
    );
  for (const group of groups) {
    const getsWriting = shares && audience.includes(group);
    const made = tickable.includes(group) ? undefined : ownCheckIn(group.slot);
    if (!made) {
      const content = { ...(getsWriting ? writing : NO_CONTENT), habits: tickedHabits(group, fields) };
      points += totalPoints(content.habits);
      if (content.habits.length > 0 || content.note) posts.push({ group, content });
      else if (getsWriting) problems.push(`Tick a habit for ${group.name}, or add a note.`);
    } else if (getsWriting) {
      const content = withAdded(made, writing);
      posts.push({ group, content });
      if (made.photo && writing.photo) problems.push(`Your check-in in ${group.name} already has a photo.`);
      if (!checkInNoteSchema.safeParse(content.note ?? '').success)
        problems.push(`This is too long to add to the note that ${group.name} already has.`);
    }
  }
  if (posts.length === 0) problems.push(NOTHING_TO_POST);

  return { posts, points, shares, audience, noteProblem: parsed.error?.issues[0]?.message, problem: problems[0] };
}
