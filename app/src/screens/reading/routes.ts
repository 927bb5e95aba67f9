import type { Screens, ReadingRoutes } from '@/routes/types';
import { ByHeartScreen } from './ByHeartScreen';
import { ChapterScreen } from './ChapterScreen';
import { HistoryScreen } from './HistoryScreen';
import { KeptVersesScreen } from './KeptVersesScreen';
import { ReadingDayScreen } from './ReadingDayScreen';
import { ShareScreen } from './ShareScreen';
import { TranslationScreen } from './TranslationScreen';

export const readingScreens: Screens<ReadingRoutes> = {
  History: () => HistoryScreen,
  ReadingDay: () => ReadingDayScreen,
  Chapter: () => ChapterScreen,
  Translation: () => TranslationScreen,
  ShareVerse: () => ShareScreen,
  KeptVerses: () => KeptVersesScreen,
  ByHeart: () => ByHeartScreen,
};
