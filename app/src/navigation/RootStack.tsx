import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { authScreens } from '@/screens/auth/routes';
import { useGroupLinks } from '@/screens/groups/useGroupLinks';
import { useAccount } from '@/store/accounts/account';
import { transition } from './options';
import { isSheet, Scene } from './Scene';
import { useMemberScreens } from './useMemberScreens';
import type { RootRoutes } from '@/routes/types';

const Stack = createStackNavigator<RootRoutes>();

/** Each check-in or group gets its own screen, so that a notification never takes over a half-filled one. */
function subjectOf({ params }: { params?: object }): string | undefined {
  const { checkInId, groupId }: { checkInId?: string; groupId?: string } = params ?? {};
  return checkInId ?? groupId;
}

/** A sheet slides in by itself. */
const SHEET: StackNavigationOptions = { presentation: 'transparentModal', animation: 'none', gestureEnabled: false };

export function RootStack(): ReactElement | null {
  const signedIn = useAccount((account) => account.status === 'signedIn');
  const still = useReducedMotion();
  const moves = useMemo(() => transition(still), [still]);
  const memberScreens = useMemberScreens(signedIn);
  const screens = signedIn ? memberScreens : authScreens;
  useGroupLinks();
  if (!screens) return null;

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
      {Object.entries(screens).map(([name, getScreen]) => (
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
