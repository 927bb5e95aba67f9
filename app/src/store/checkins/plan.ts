import { checkInNoteSchema, NO_CONTENT } from '@mens-social/core/checkins/content';
import { doneHabits, NOTHING_TO_POST, type DoneHabit } from '@mens-social/core/checkins/schemas';
import type { GroupHabit } from '@mens-social/core/groups/schemas';
import type { SheetFields } from './drafts';
import { ownCheckIn, type CheckInSlot } from './edits';
import type { CheckInContent } from './shapes';

/** A group as the sheet offers it. */
export interface SheetGroup {
  id: string;
  name: string;
  habits: DoneHabit[];
  slot: CheckInSlot;
}

/** It offers the group's habits, and any retired one that his check-in already has. */
export function sheetGroup(slot: CheckInSlot, groupHabits: GroupHabit[]): SheetGroup {
  const recorded = ownCheckIn(slot)?.habits ?? [];
  const offered = groupHabits.filter(({ id, active }) => active || recorded.some((habit) => habit.id === id));
  const habits = doneHabits(
    offered.map(({ id }) => id),
    groupHabits,
    recorded,
  );
  return { id: slot.groupId, name: slot.groupName, habits, slot };
}

/** What sending the sheet would do. */
export interface SheetPlan {
  posts: { group: SheetGroup; content: CheckInContent }[];
  /** Whether he has a note, photo or request to share, and the groups that it is for. */
  shares: boolean;
  audience: SheetGroup[];
  noteProblem?: string;
  problem?: string;
}

/**
 * Points go where he ticked a habit. The note and photo follow them, or with no tick go to every group, unless he says
 * otherwise. With a request for prayer they go only where he picks.
 */
export function planSheet(groups: SheetGroup[], fields: SheetFields): SheetPlan {
  const { ticks, photo, askPrayer, shareWith, prayWith } = fields;
  const parsed = checkInNoteSchema.safeParse(fields.note);
  const note = (parsed.data ?? fields.note) || null;
  const done = ({ id, habits }: SheetGroup): DoneHabit[] => habits.filter((habit) => ticks[id]?.includes(habit.id));
  const ticked = groups.filter((group) => done(group).length > 0);
  const audience = groups.filter((group) =>
    askPrayer ? prayWith.includes(group.id) : (shareWith[group.id] ?? (ticked.length === 0 || ticked.includes(group))),
  );
  const posts = groups.flatMap((group) => {
    const shared = audience.includes(group) ? { note, photo, askPrayer } : NO_CONTENT;
    return ticked.includes(group) || shared.note ? { group, content: { ...shared, habits: done(group) } } : [];
  });
  const shares = !!note || !!photo || askPrayer;

  function findProblem(): string | undefined {
    if (shares && audience.length === 0)
      return askPrayer ? 'Choose the groups to ask for prayer.' : 'Choose a group to see your note or photo.';
    if (posts.length === 0) return NOTHING_TO_POST;
    const bare = shares && !note && audience.find((group) => !ticked.includes(group));
    return bare ? `Tick a habit for ${bare.name}, or add a note.` : undefined;
  }

  return { posts, shares, audience, noteProblem: parsed.error?.issues[0]?.message, problem: findProblem() };
}
