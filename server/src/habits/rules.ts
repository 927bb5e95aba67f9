import { withTicks } from '@mens-social/core/habits/ticked-days';
import { latestDayOnEarth } from '@mens-social/core/days';
import { habitContentSchema, TOO_MANY_HABITS } from '@mens-social/core/habits/schemas';
import { LIMITS } from '@mens-social/core/limits';
import {
  CHANGES_PER_HABIT,
  habitKind,
  habitState,
  isLiveHabit,
  withChanges,
  type Change,
  type SyncedHabit,
} from '@mens-social/core/records/habit';
import { dayTickOf, ticksByHabit, tickId, tickKind, type Tick } from '@mens-social/core/records/tick';
import { daySchema, idSchema } from '@mens-social/core/wire';
import { notFound, RefusalError } from '../errors';
import { findRecord } from '../sync/queries';
import { requireValid, type RecordRules, type WriteScope } from '../sync/rules';
import { loadDoneDays } from './queries';

export const habitRules: RecordRules<SyncedHabit> = {
  kind: habitKind,
  limits: {
    code: 'too_many_habits',
    live: { most: LIMITS.habitsPerUser, message: TOO_MANY_HABITS },
    ever: {
      most: LIMITS.habitsEverPerUser,
      message: `This account has had ${LIMITS.habitsEverPerUser.toLocaleString('en')} habits, deleted ones included. Rename one instead.`,
    },
  },
  admit(habit, known, { now }) {
    requireValid(idSchema, habit.id);
    const held = isLiveHabit(known) ? known : undefined;
    if (!isLiveHabit(habit)) return held && habit.deletedAt < habitState(held).updatedAt ? undefined : habit;

    const lastDay = latestDayOnEarth(now);
    const begun = <Value>(change: Change<Value>): Change<Value> =>
      change.from > lastDay ? { ...change, from: lastDay } : change;
    const admitted = { ...habit, weekdays: habit.weekdays.map(begun), archived: habit.archived.map(begun) };
    const merged = withChanges(held ?? admitted, admitted);
    if (Math.max(merged.weekdays.length, merged.archived.length) > CHANGES_PER_HABIT)
      throw new RefusalError(409, 'too_many_changes', 'This habit has been changed too often. Start a new one.');
    // A name that an earlier release allowed can stay.
    requireValid(habitContentSchema.partial(), {
      ...habit,
      name: habit.name.value === held?.name.value ? undefined : habit.name,
    });
    return merged;
  },
  async derive(habits, { trx, user }) {
    for (const { id } of habits.filter((habit) => !isLiveHabit(habit))) {
      await trx.deleteFrom('habitDays').where('userId', '=', user.id).where('habitId', '=', id).execute();
      await trx
        .deleteFrom('records')
        .where('userId', '=', user.id)
        .where('kind', '=', tickKind.name)
        .where('id', 'like', tickId(id, '%'))
        .execute();
    }
  },
};

/** Years of ticks can come in one write, and ask about the same few habits. */
const habitsMet = new WeakMap<WriteScope, Map<string, SyncedHabit | undefined>>();

async function habitOf(scope: WriteScope, id: string): Promise<SyncedHabit | undefined> {
  const met = habitsMet.get(scope) ?? new Map<string, SyncedHabit | undefined>();
  const habit = met.get(id) ?? (await findRecord(scope.trx, habitKind, scope.user.id, id));
  habitsMet.set(scope, met.set(id, habit));
  return habit;
}

export const tickRules: RecordRules<Tick> = {
  kind: tickKind,
  async admit(tick, _known, scope) {
    const { habitId, date, done } = dayTickOf(tick);
    requireValid(daySchema, date);
    const habit = await habitOf(scope, habitId);
    if (!habit) throw notFound('That habit');
    if (!isLiveHabit(habit)) return undefined;
    if (date <= latestDayOnEarth(scope.now)) return tick;
    if (done) throw new RefusalError(400, 'future_date', `${date} has not come yet.`);
    return undefined;
  },
  async derive(ticks, { trx, user }) {
    for (const [habitId, logs] of ticksByHabit(ticks)) {
      const doneDays = JSON.stringify(withTicks(await loadDoneDays(trx, user.id, habitId), logs));
      await trx
        .insertInto('habitDays')
        .values({ userId: user.id, habitId, doneDays })
        .onConflict((conflict) => conflict.columns(['userId', 'habitId']).doUpdateSet({ doneDays }))
        .execute();
    }
  },
};
