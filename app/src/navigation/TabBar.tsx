import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/common/CountBadge';
import { SlidingMarker } from '@/components/common/SlidingMarker';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useTabBarLift } from '@/hooks/useBottomClearance';
import { useNarrow } from '@/hooks/useNarrow';
import { colors, fonts, gradients, radius, sizes, space } from '@/theme';

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const lift = useTabBarLift();
  const narrow = useNarrow();
  return (
    <>
      <LinearGradient colors={gradients.toGround} style={[styles.fade, { height: lift + sizes.tabBar }]} />
      <View style={[styles.bar, narrow && styles.wideBar, { bottom: lift }]}>
        <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
        <View style={styles.glass}>
          <View role="tablist" style={styles.tabs}>
            <SlidingMarker index={state.index} count={state.routes.length} style={styles.capsule} />
            {state.routes.map(({ key, name }, index) => {
              const focused = index === state.index;
              const ink = focused ? 'gold' : 'secondary';
              const badge = descriptors[key]?.options.tabBarBadge;
              const news = badge ? `${badge} new in Activity` : undefined;
              const open = (): void => {
                const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                if (!focused && !event.defaultPrevented) navigation.navigate(name);
              };
              return (
                <Touchable
                  key={key}
                  role="tab"
                  aria-selected={focused}
                  accessibilityHint={news}
                  aria-describedby={news && `${key}-new`}
                  pressScale={0.92}
                  onPress={open}
                  style={styles.tab}
                >
                  {descriptors[key]?.options.tabBarIcon?.({ focused, color: colors[ink], size: sizes.icon })}
                  <Text
                    color={ink}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={narrow ? 1 : 1.1}
                    style={styles.label}
                  >
                    {name}
                  </Text>
                  {badge ? <CountBadge id={`${key}-new`} aria-label={news} count={badge} style={styles.badge} /> : null}
                </Touchable>
              );
            })}
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: sizes.tabBarInset,
    right: sizes.tabBarInset,
    height: sizes.tabBar,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  wideBar: { left: space.xs, right: space.xs },
  glass: {
    flex: 1,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.goldEdge,
    borderTopColor: colors.edge,
    backgroundColor: colors.dock,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  capsule: { borderWidth: 1, borderColor: colors.goldEdgeStrong, backgroundColor: colors.goldTint },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.pill },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 15, letterSpacing: -0.3 },
  badge: { top: 2, left: '50%', marginLeft: 6 },
});
