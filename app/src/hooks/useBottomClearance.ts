import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme';

/** How far above the screen's foot the tab bar floats. */
export function useTabBarLift(): number {
  return Math.max(useSafeAreaInsets().bottom, sizes.tabBarInset);
}

/** The height at the screen's foot that belongs to the tab bar or, where there is none, to the home bar. */
export function useBottomClearance(): number {
  const underTabs = use(BottomTabBarHeightContext) !== undefined;
  const lift = useTabBarLift();
  const { bottom } = useSafeAreaInsets();
  return underTabs ? lift + sizes.tabBar : bottom;
}
