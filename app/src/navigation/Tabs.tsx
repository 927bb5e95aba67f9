import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Coffee from 'lucide-react-native/icons/coffee';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, type ReactElement } from 'react';
import { keepStorage } from '@/platform/home-screen';
import { useUnreadLabel } from '@/queries/activity';
import { groupsQuery } from '@/queries/groups';
import { useNotifications } from '@/screens/activity/useNotifications';
import { GroupsTab } from '@/screens/groups/routes';
import { HabitsTab } from '@/screens/habits/routes';
import { NotebookTab } from '@/screens/notebook/routes';
import { ProfileTab } from '@/screens/profile/routes';
import { TodayTab } from '@/screens/today/routes';
import { TAB_BACK_BEHAVIOR } from './options';
import { Scene } from './Scene';
import { TabBar } from './TabBar';
import type { TabRoutes } from '@/routes/types';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Today', getScreen: () => TodayTab, Glyph: Coffee },
  { name: 'Notebook', getScreen: () => NotebookTab, Glyph: NotebookPen },
  { name: 'Habits', getScreen: () => HabitsTab, Glyph: CalendarCheck },
  { name: 'Groups', getScreen: () => GroupsTab, Glyph: UsersRound },
  { name: 'Profile', getScreen: () => ProfileTab, Glyph: UserRound },
] as const;

/** The first screen of a member's stack, so it is mounted for exactly as long as he is signed in. */
export function Tabs(): ReactElement {
  useNotifications();
  // A milestone is about his reading, so it does not send a man with no group to Groups.
  const hasGroups = useQuery({ ...groupsQuery, enabled: false, select: (groups) => groups.length > 0 }).data;
  const unread = useUnreadLabel(hasGroups ? undefined : 'milestone');
  useEffect(() => keepStorage(), []);
  return (
    <Tab.Navigator
      backBehavior={TAB_BACK_BEHAVIOR}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <Scene routeKey={route.key}>{children}</Scene>}
    >
      {TABS.map(({ name, getScreen, Glyph }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getScreen}
          options={{
            tabBarBadge: name === 'Groups' ? unread : undefined,
            tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} strokeWidth={1.8} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
