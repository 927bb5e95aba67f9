import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { AuthRoutes } from '../screens/auth/routes';
import type { FeedRoutes } from '../screens/feed/routes';
import type { GroupsRoutes } from '../screens/groups/routes';
import type { HabitsRoutes } from '../screens/habits/routes';
import type { NotebookRoutes } from '../screens/notebook/routes';
import type { ProfileRoutes } from '../screens/profile/routes';
import type { TodayRoutes } from '../screens/today/routes';

export type TabRoutes = Record<'Today' | 'Notebook' | 'Habits' | 'Groups' | 'Profile', undefined>;

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  TodayRoutes &
  NotebookRoutes &
  HabitsRoutes &
  GroupsRoutes &
  FeedRoutes &
  ProfileRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

/** An area's screens, by route name. */
export type Screens<Routes> = { [Name in keyof Routes & keyof RootRoutes]: ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is how `useNavigation` gets its types
    interface RootParamList extends RootRoutes {}
  }
}
