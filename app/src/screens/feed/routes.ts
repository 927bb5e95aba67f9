import type { FeedRoutes, Screens } from '@/routes/types';
import { CheckInScreen } from './CheckInScreen';
import { GroupFeedScreen } from './GroupFeedScreen';
import { NoticeFormScreen } from './notice/NoticeFormScreen';
import { NoticeScreen } from './notice/NoticeScreen';
import { PrayerAnswerScreen } from './prayers/PrayerAnswerScreen';
import { PrayersScreen } from './prayers/PrayersScreen';
import { ThreadScreen } from './thread/ThreadScreen';

export const feedScreens: Screens<FeedRoutes> = {
  GroupFeed: () => GroupFeedScreen,
  Thread: () => ThreadScreen,
  Notice: () => NoticeScreen,
  NoticeForm: () => NoticeFormScreen,
  Prayers: () => PrayersScreen,
  PrayerAnswer: () => PrayerAnswerScreen,
  CheckIn: () => CheckInScreen,
};
