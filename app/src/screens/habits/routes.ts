import type { Screens } from '../../navigation/types';

export type HabitsRoutes = {
  HabitDetail: { habitId: string };
  HabitForm: { habitId?: string } | undefined;
};

export const habitsScreens: Screens<HabitsRoutes> = {};

export { Screen as HabitsTab } from '../../components/Screen';
