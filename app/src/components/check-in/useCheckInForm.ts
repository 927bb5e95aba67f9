import { checkInInputSchema, doneHabits, totalPoints, type DoneHabit } from '@mens-social/core/checkins';
import type { Group } from '@mens-social/core/groups';
import { toInstant } from '@mens-social/core/wire';
import { useState } from 'react';
import { describeError } from '../../api/errors';
import { useRanking } from '../../queries/group-reads';
import { haptics } from '../../platform/haptics';
import { newId } from '../../platform/ids';
import { useMe } from '../../store/account';
import { draftForDay, setCheckInDraft, useFeedDrafts, type CheckInDraft } from '../../store/checkin-drafts';
import { checkInWrites } from '../../store/checkins';
import { editTime, useToday } from '../../sync/clock';
import type { Post } from '../../queries/feed-posts';
import { sweepPhotos } from '../../store/kept-photos';
import { outlook } from './outlook';
import { usePhotoChoice, type PhotoChoice } from './usePhotoChoice';

export interface CheckInForm {
  draft: CheckInDraft;
  /** The group's habits, and any retired one that today's check-in already has. */
  offered: DoneHabit[];
  points: number;
  isEdit: boolean;
  /** Where this would put him in the ranking. */
  outlook?: string;
  noteError?: string;
  error?: string;
  photoChoice: PhotoChoice;
  change(patch: Partial<CheckInDraft>): Promise<void>;
  submit(): Promise<void>;
}

/** Every change goes to the group's draft, so a dismissed sheet or a killed app loses nothing. */
export function useCheckInForm(group: Group, todaysPost: Post | undefined, onQueued: () => void): CheckInForm {
  const me = useMe();
  const date = useToday();
  const standings = useRanking(group.id).data?.items;
  const kept = useFeedDrafts((drafts) => drafts.byGroup[group.id]);
  const [error, setError] = useState<string>();
  // Once sent, the sheet slides away as it was, not as an edit of the check-in that it has just made.
  const [sent, setSent] = useState<{ current: Post | undefined; draft: CheckInDraft; outlook?: string }>();
  const current = sent ? sent.current : todaysPost;

  const fresh: CheckInDraft = {
    date,
    habitIds: current?.habits.map((habit) => habit.id) ?? [],
    note: current?.note ?? '',
    photo: current?.photo ?? null,
  };
  const over = (stored?: CheckInDraft): CheckInDraft => (stored ? draftForDay(stored, fresh) : fresh);
  const draft = sent?.draft ?? over(kept);
  const offeredIds = group.habits.filter((it) => it.active || fresh.habitIds.includes(it.id)).map((it) => it.id);
  const offered = doneHabits(offeredIds, group.habits, current?.habits);
  const habits = offered.filter((habit) => draft.habitIds.includes(habit.id));
  const points = totalPoints(habits);
  const input = checkInInputSchema.safeParse({ habitIds: habits.map((habit) => habit.id), note: draft.note });
  const problemWith = (field: string): string | undefined =>
    input.error?.issues.find(({ path }) => path[0] === field)?.message;
  const checkIn = { userId: me.id, date, points, replacedPoints: current?.stored?.points };
  const ahead = sent ? sent.outlook : standings && habits.length > 0 ? outlook(standings, checkIn) : undefined;

  async function change(patch: Partial<CheckInDraft>): Promise<void> {
    if (sent) return;
    setError(undefined);
    await setCheckInDraft(group.id, { ...over(useFeedDrafts.getState().byGroup[group.id]), ...patch });
  }

  const photoChoice = usePhotoChoice((photo) => change({ photo }));

  async function submit(): Promise<void> {
    if (sent) return;
    setError(problemWith('habitIds'));
    if (!input.success) return haptics.warning();
    setSent({ current, draft, outlook: ahead });
    const now = toInstant(editTime(current && Date.parse(current.updatedAt)));
    try {
      await checkInWrites.add([
        {
          id: current?.id ?? newId(),
          userId: me.id,
          groupId: group.id,
          groupName: group.name,
          date,
          habits,
          note: input.data.note || null,
          photo: draft.photo,
          isEdit: current !== undefined,
          createdAt: current?.createdAt ?? now,
          updatedAt: now,
        },
      ]);
    } catch (failure) {
      setSent(undefined);
      return setError(describeError(failure));
    }
    haptics.success();
    onQueued();
    await setCheckInDraft(group.id, undefined);
    sweepPhotos();
  }

  const noteError = problemWith('note');
  return { draft, offered, points, isEdit: !!current, outlook: ahead, noteError, error, photoChoice, change, submit };
}
