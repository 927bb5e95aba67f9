import type { Day } from '@mens-social/core/days';
import type { Screens } from '../../navigation/types';
import { ChapterScreen } from './ChapterScreen';
import { HistoryScreen } from './HistoryScreen';
import { ReadingDayScreen } from './ReadingDayScreen';

export type TodayRoutes = {
  History: undefined;
  ReadingDay: { date: Day };
  Chapter: { reference: string };
};

export const todayScreens: Screens<TodayRoutes> = {
  History: HistoryScreen,
  ReadingDay: ReadingDayScreen,
  Chapter: ChapterScreen,
};

export { TodayScreen as TodayTab } from './TodayScreen';
