import type { Screens } from '../../navigation/types';

export type FeedRoutes = {
  GroupFeed: { groupId: string };
  Thread: { checkInId: string };
};

export const feedScreens: Screens<FeedRoutes> = {};
