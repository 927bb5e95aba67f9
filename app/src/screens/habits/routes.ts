import type { Screens } from '../../navigation/types';
import { HabitDetailScreen } from './HabitDetailScreen';
import { HabitFormScreen } from './HabitFormScreen';

export type HabitsRoutes = {
  HabitDetail: { habitId: string };
  HabitForm: { habitId?: string } | undefined;
};

export const habitsScreens: Screens<HabitsRoutes> = { HabitDetail: HabitDetailScreen, HabitForm: HabitFormScreen };

export { HabitsScreen as HabitsTab } from './HabitsScreen';
