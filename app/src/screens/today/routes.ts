import type { Day } from '@mens-social/core/days';
import type { Screens } from '../../navigation/types';

export type TodayRoutes = {
  History: undefined;
  ReadingDay: { date: Day };
  Chapter: { reference: string };
};

export const todayScreens: Screens<TodayRoutes> = {};

export { Screen as TodayTab } from '../../components/Screen';
