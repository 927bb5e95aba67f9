import type { Screens, TodayRoutes } from '../../routes/types';
import { ChapterScreen } from './ChapterScreen';
import { HistoryScreen } from './HistoryScreen';
import { ReadingDayScreen } from './ReadingDayScreen';

export const todayScreens: Screens<TodayRoutes> = {
  History: HistoryScreen,
  ReadingDay: ReadingDayScreen,
  Chapter: ChapterScreen,
};

export { TodayScreen as TodayTab } from './TodayScreen';
