import type { FeedRoutes, Screens } from '@/routes/types';
import { CheckInScreen } from './CheckInScreen';
import { GroupFeedScreen } from './GroupFeedScreen';
import { ThreadScreen } from './thread/ThreadScreen';

export const feedScreens: Screens<FeedRoutes> = {
  GroupFeed: () => GroupFeedScreen,
  Thread: () => ThreadScreen,
  CheckIn: () => CheckInScreen,
};
