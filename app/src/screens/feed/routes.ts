import type { Screens } from '../../navigation/types';
import { GroupFeedScreen } from './GroupFeedScreen';
import { ThreadScreen } from './thread/ThreadScreen';

export type FeedRoutes = {
  GroupFeed: { groupId: string };
  Thread: { checkInId: string };
};

export const feedScreens: Screens<FeedRoutes> = { GroupFeed: GroupFeedScreen, Thread: ThreadScreen };
