import type { HabitsRoutes, Screens } from '@/routes/types';
import { HabitDetailScreen } from './HabitDetailScreen';
import { HabitFormScreen } from './HabitFormScreen';

export const habitsScreens: Screens<HabitsRoutes> = {
  HabitDetail: () => HabitDetailScreen,
  HabitForm: () => HabitFormScreen,
};

export { HabitsScreen as HabitsTab } from './HabitsScreen';
