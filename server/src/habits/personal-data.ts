import { markedDays } from '@mens-social/core/day-marks';
import { habitState } from '@mens-social/core/habits-merge';
import type { PersonalData } from '../users/personal-data';
import { loadHabits } from './queries';

/** Habits and their logs cascade from the user's row, so there is nothing more to erase. */
export const habitData: PersonalData = {
  collect: async (ctx, userId) => ({
    habits: (await loadHabits(ctx.db, userId)).map(({ record, doneDays }) => ({
      id: record.id,
      createdAt: record.createdAt,
      ...habitState(record),
      history: { weekdays: record.weekdays, archived: record.archived },
      doneDays: markedDays(doneDays),
    })),
  }),
};
