import { listTicked } from '@mens-social/core/habits/ticked-days';
import { habitState } from '@mens-social/core/records/habit';
import type { Db } from '../db/database';
import type { PersonalData } from '../users/personal-data';
import { loadHabits } from './queries';

/** One at a time, since each lists years of days. */
async function* habitsOf(db: Db, userId: string): AsyncGenerator<object[]> {
  for (const { record, doneDays } of await loadHabits(db, userId))
    yield [
      {
        id: record.id,
        createdAt: record.createdAt,
        ...habitState(record),
        history: { weekdays: record.weekdays, archived: record.archived },
        doneDays: listTicked(doneDays),
      },
    ];
}

export const habitData: PersonalData = {
  collect: ({ db }, userId) => ({ habits: habitsOf(db, userId) }),
};
