import type { Day } from '@mens-social/core/days';
import { useEffect, useEffectEvent, useState } from 'react';
import { describeError, tolerate } from '@/api/errors';
import { haptics } from '@/platform/haptics';
import { checkInDrafts, type SheetFields } from '@/store/checkins/drafts';
import { planSheet, type SheetGroup, type SheetPlan } from '@/store/checkins/plan';
import {
  changeSheet,
  readSheet,
  sendSheet,
  tickGroupHabit,
  type SheetScope,
  type SheetState,
} from '@/store/checkins/sheet';
import { sweepPhotos } from '@/store/checkins/kept-photos';
import { askToDiscard } from '@/components/common/useDiscardGuard';
import { usePhotoChoice, type PhotoChoice } from './usePhotoChoice';
import { useSheetDay, type SheetRequest } from './useSheetDay';

export interface CheckInForm extends SheetState {
  loaded: boolean;
  scope: SheetScope;
  days: Day[];
  plan: SheetPlan;
  /** He has ticked only habits of his own, which are saved as he ticks them. */
  onlyOwnHabits: boolean;
  error?: string;
  photoChoice: PhotoChoice;
  change(patch: Partial<SheetFields>): Promise<void>;
  tick(group: SheetGroup, habitId: string, done: boolean): void;
  noteOwnTick(): void;
  chooseDay(date: Day): Promise<void>;
  /** A new check-in stays as a draft. An edit is dropped, if he agrees. */
  leave(): Promise<boolean>;
  submit(): Promise<void>;
}

/** Every change goes to a draft, so a dismissed sheet or a killed app loses nothing. */
export function useCheckInForm(request: SheetRequest, onQueued: () => void): CheckInForm {
  const { loaded, date, setDate, scopeOn, ...day } = useSheetDay(request);
  const drafts = checkInDrafts.useAll();
  const [error, setError] = useState<string>();
  const [tickedOwn, setTickedOwn] = useState(false);
  // Once sent, the sheet slides away as it was, not as an edit of the check-in that it has just made.
  const [sent, setSent] = useState<{ scope: SheetScope; state: SheetState; days: Day[] }>();
  const scope = sent?.scope ?? scopeOn(date);
  const state = sent?.state ?? readSheet(scope, drafts);
  const { days } = sent ?? day;
  const plan = planSheet(scope.groups, state.fields);
  const onlyOwnHabits = tickedOwn && plan.posts.length === 0 && !plan.shares;

  async function edit(save: () => Promise<void>): Promise<void> {
    setError(undefined);
    if (!sent) await save();
  }
  const change = (patch: Partial<SheetFields>): Promise<void> => edit(() => changeSheet(scope, patch));
  const photoChoice = usePhotoChoice((photo) => change({ photo }));

  async function leave(): Promise<boolean> {
    const { edits, draft } = state;
    if (sent || !edits || !draft) return true;
    if (!(await askToDiscard())) return false;
    await tolerate('dropping an edit', checkInDrafts.drop(draft.key));
    sweepPhotos();
    return true;
  }

  async function chooseDay(chosen: Day): Promise<void> {
    if (chosen === date || !(await leave())) return;
    setDate(chosen);
    setError(undefined);
  }

  const tickAsAsked = useEffectEvent(({ groupId, habitId, onTicked }: NonNullable<SheetRequest['tick']>) => {
    onTicked();
    const asked = scopeOn(request.date ?? date);
    const group = asked.groups.find(({ id }) => id === groupId);
    // After noon yesterday is closed, unless the sheet was already open on it.
    if (!group || (asked.date !== date && !days.includes(asked.date))) return;
    setDate(asked.date);
    void tickGroupHabit(asked, group, habitId, true);
  });
  useEffect(() => {
    if (loaded && request.tick) tickAsAsked(request.tick);
  }, [loaded, request.tick]);

  async function submit(): Promise<void> {
    if (sent) return;
    if (onlyOwnHabits) return onQueued();
    setError(plan.problem);
    if (plan.problem ?? plan.noteProblem) return haptics.warning();
    setSent({ scope, state, days });
    try {
      await sendSheet(scope);
    } catch (failure) {
      setSent(undefined);
      return setError(describeError(failure));
    }
    haptics.success();
    onQueued();
    sweepPhotos();
  }

  return {
    ...state,
    ...{ loaded, scope, days, plan, onlyOwnHabits, error, photoChoice, change, chooseDay, leave, submit },
    tick: (group, habitId, done) => void edit(() => tickGroupHabit(scope, group, habitId, done)),
    noteOwnTick: () => setTickedOwn(true),
  };
}
