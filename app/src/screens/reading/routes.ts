import type { Screens, ReadingRoutes } from '@/routes/types';
import { ByHeartScreen } from './ByHeartScreen';
import { ChapterPickerScreen } from './ChapterPickerScreen';
import { ChapterScreen, PortionScreen } from './ChapterScreen';
import { HistoryScreen } from './HistoryScreen';
import { KeptVersesScreen } from './KeptVersesScreen';
import { ReadingDayScreen } from './ReadingDayScreen';
import { ReadingPlanScreen } from './ReadingPlanScreen';
import { ShareScreen } from './ShareScreen';
import { TranslationScreen } from './TranslationScreen';

export const readingScreens: Screens<ReadingRoutes> = {
  History: () => HistoryScreen,
  ReadingDay: () => ReadingDayScreen,
  Chapter: () => ChapterScreen,
  Portion: () => PortionScreen,
  ChapterPicker: () => ChapterPickerScreen,
  ReadingPlan: () => ReadingPlanScreen,
  Translation: () => TranslationScreen,
  ShareVerse: () => ShareScreen,
  KeptVerses: () => KeptVersesScreen,
  ByHeart: () => ByHeartScreen,
};
