import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { activityScreens } from '@/screens/activity/routes';
import { authScreens } from '@/screens/auth/routes';
import { feedScreens } from '@/screens/feed/routes';
import { groupsScreens } from '@/screens/groups/routes';
import { useGroupLinks } from '@/screens/groups/useGroupLinks';
import { habitsScreens } from '@/screens/habits/routes';
import { notebookScreens } from '@/screens/notebook/routes';
import { profileScreens } from '@/screens/profile/routes';
import { readingScreens } from '@/screens/reading/routes';
import { useAccount } from '@/store/accounts/account';
import { NotFoundScreen } from './NotFoundScreen';
import { transition } from './options';
import { isSheet, Scene } from './Scene';
import { Tabs } from './Tabs';
import type { RootRoutes } from '@/routes/types';

const Stack = createStackNavigator<RootRoutes>();

const memberScreens = {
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

/** Each check-in or group gets its own screen, so that a notification never takes over a half-filled one. */
function subjectOf({ params }: { params?: object }): string | undefined {
  const { checkInId, groupId }: { checkInId?: string; groupId?: string } = params ?? {};
  return checkInId ?? groupId;
}

/** A sheet slides in by itself. */
const SHEET: StackNavigationOptions = { presentation: 'transparentModal', animation: 'none', gestureEnabled: false };

export function RootStack(): ReactElement {
  const signedIn = useAccount((account) => account.status === 'signedIn');
  const still = useReducedMotion();
  const moves = useMemo(() => transition(still), [still]);
  useGroupLinks();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        headerMode: 'float',
        cardOverlayEnabled: false,
        ...moves,
      }}
      screenLayout={({ route, children }) => <Scene routeKey={route.key}>{children}</Scene>}
    >
      {Object.entries(signedIn ? memberScreens : authScreens).map(([name, getScreen]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootRoutes}
          getComponent={getScreen as () => ComponentType}
          getId={isSheet(name) ? undefined : subjectOf}
          options={isSheet(name) ? SHEET : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
