import type { ActivityRoutes, Screens } from '@/routes/types';
import { ActivityScreen } from './ActivityScreen';

export const activityScreens: Screens<ActivityRoutes> = { Activity: () => ActivityScreen };
