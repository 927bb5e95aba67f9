import type { Day } from '@mens-social/core/days';
import { readingPlanSchema, type DailyVerse, type ReadingPlan } from '@mens-social/core/reading/schemas';
import { z } from 'zod';
import { createAccountStore } from '@/sync/account-store';
import { pullSection } from '@/sync/pull';
import { joinParts } from '@/sync/account-parts';

export const usePlan = createAccountStore(
  'plan',
  z.object({ plan: readingPlanSchema.nullable(), cursor: z.string().optional() }),
  { plan: null },
);

export const heldPlan = joinParts(
  usePlan,
  pullSection('plan', {
    cursor: () => usePlan.getState().cursor,
    async apply({ plan, cursor }) {
      if (plan) await usePlan.save({ plan, cursor });
    },
  }),
);

/** A day's verse in the plan: null if the day is known to have none, undefined if the plan does not reach it. */
function verseIn(plan: ReadingPlan | null, day: Day): DailyVerse | null | undefined {
  if (!plan || day < plan.from || day > plan.to) return undefined;
  return plan.verses.find((verse) => verse.date === day) ?? null;
}

export const plannedVerse = (day: Day): DailyVerse | null | undefined => verseIn(usePlan.getState().plan, day);

export const usePlannedVerse = (day: Day): DailyVerse | null | undefined => usePlan(({ plan }) => verseIn(plan, day));
