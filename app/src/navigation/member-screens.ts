import { activityScreens } from '@/screens/activity/routes';
import { feedScreens } from '@/screens/feed/routes';
import { groupsScreens } from '@/screens/groups/routes';
import { habitsScreens } from '@/screens/habits/routes';
import { notebookScreens } from '@/screens/notebook/routes';
import { profileScreens } from '@/screens/profile/routes';
import { readingScreens } from '@/screens/reading/routes';
import type { RootRoutes, Screens } from '@/routes/types';
import { NotFoundScreen } from './NotFoundScreen';
import { Tabs } from './Tabs';

export const memberScreens: Partial<Screens<RootRoutes>> = {
  Tabs: () => Tabs,
  ...readingScreens,
  ...notebookScreens,
  ...habitsScreens,
  ...groupsScreens,
  ...feedScreens,
  ...activityScreens,
  ...profileScreens,
  NotFound: () => NotFoundScreen,
};
