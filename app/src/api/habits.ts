import type { HabitBatch, HabitBatchAnswer } from '@mens-social/core/habits';
import { http } from './client';

export const habitsApi = {
  sendBatch: async (batch: HabitBatch): Promise<HabitBatchAnswer> =>
    (await http.post<HabitBatchAnswer>('/habits/batch', batch)).data,
};
