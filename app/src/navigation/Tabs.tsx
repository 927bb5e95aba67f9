import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Coffee from 'lucide-react-native/icons/coffee';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { GroupsTab } from '../screens/groups/routes';
import { HabitsTab } from '../screens/habits/routes';
import { NotebookTab } from '../screens/notebook/routes';
import { useNotifications } from '../screens/notifications/useNotifications';
import { ProfileTab } from '../screens/profile/routes';
import { TodayTab } from '../screens/today/routes';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Today', component: TodayTab, Glyph: Coffee },
  { name: 'Notebook', component: NotebookTab, Glyph: NotebookPen },
  { name: 'Habits', component: HabitsTab, Glyph: CalendarCheck },
  { name: 'Groups', component: GroupsTab, Glyph: UsersRound },
  { name: 'Profile', component: ProfileTab, Glyph: UserRound },
] as const;

/** Phones detach the other tabs. A browser stacks them, and they would show through and take the focus. */
const HIDDEN = Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle);

function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const current = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <View style={[{ flex: 1 }, !current && HIDDEN]}>{children}</View>;
}

/** The foot of a member's stack, so it is mounted for exactly as long as he is signed in. */
export function Tabs(): ReactElement {
  useNotifications();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
    >
      {TABS.map(({ name, component, Glyph }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} strokeWidth={1.8} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}
