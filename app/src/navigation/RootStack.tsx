import {
  createStackNavigator,
  type StackCardStyleInterpolator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { Animated, Platform } from 'react-native';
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
import { isSheet, Scene } from './Scene';
import { Tabs } from './Tabs';
import type { RootRoutes } from '@/routes/types';

const Stack = createStackNavigator<RootRoutes>();

const memberScreens = {
  Tabs,
  ...readingScreens,
  ...notebookScreens,
  ...habitsScreens,
  ...groupsScreens,
  ...feedScreens,
  ...activityScreens,
  ...profileScreens,
};

/** A screen about another check-in or group is another screen, so a notification never re-points a half-filled one. */
function subjectOf({ params }: { params?: object }): string | undefined {
  const { checkInId, groupId }: { checkInId?: string; groupId?: string } = params ?? {};
  return checkInId ?? groupId;
}

/** Screens are transparent, so the one beneath must fade away as the new one slides in. */
const slideOver =
  (reach: number): StackCardStyleInterpolator =>
  ({ current, next, layouts: { screen } }) => {
    const position = next ? Animated.add(current.progress, next.progress) : current.progress;
    return {
      cardStyle: {
        opacity: position.interpolate({ inputRange: [0, 0.6, 1, 1.6, 2], outputRange: [0, 1, 1, 0, 0] }),
        transform: [
          {
            translateX: position.interpolate({
              inputRange: [0, 1, 2],
              outputRange: [screen.width * reach, 0, (-screen.width * reach) / 3],
            }),
          },
        ],
      },
    };
  };

/**
 * A covered screen must keep its layout, since a FlashList whose rows measure nothing mounts every one of them.
 * The stack takes it away from a detached screen in a browser, and from an unanimated one on a phone, where reduced
 * motion therefore gets a fade.
 */
function transition(still: boolean): StackNavigationOptions {
  if (Platform.OS === 'web') return { animation: 'none', detachPreviousScreen: false };
  return { animation: 'slide_from_right', cardStyleInterpolator: slideOver(still ? 0 : 1) };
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
      {Object.entries(signedIn ? memberScreens : authScreens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootRoutes}
          component={component as ComponentType}
          getId={subjectOf}
          options={isSheet(name) ? SHEET : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
