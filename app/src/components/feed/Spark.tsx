import Sword from 'lucide-react-native/icons/sword';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { colors, radius, space } from '@/theme';

const FLIGHT_MS = 650;

/** Long and short rays by turns, on a square of 100 around the origin. */
const RAYS = Array.from({ length: 12 }, (_, index) => {
  const [x, y] = [Math.cos((index * Math.PI) / 6), Math.sin((index * Math.PI) / 6)];
  const [from, to, stroke] = index % 2 ? [34, 40, colors.gold] : [34, 48, colors.goldLight];
  return { x1: x * from, y1: y * from, x2: x * to, y2: y * to, stroke };
});

/** Sparks fly once from the middle of the parent. With reduced motion the flight ends at once, so nothing shows. */
export function Spark({ size, blade = false }: { size: number; blade?: boolean }): ReactElement {
  const flight = useSharedValue(0);
  useEffect(() => flight.set(withTiming(1, { duration: FLIGHT_MS, easing: Easing.out(Easing.quad) })), [flight]);
  const rays = useAnimatedStyle(() => ({
    opacity: interpolate(flight.get(), [0, 0.6, 1], [1, 1, 0]),
    transform: [{ scale: 0.4 + 0.6 * flight.get() }],
  }));
  const strike = useAnimatedStyle(() => ({
    opacity: interpolate(flight.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [{ scale: interpolate(flight.get(), [0, 0.4, 1], [0.5, 1.1, 1]) }],
  }));

  return (
    <View aria-hidden style={styles.centre}>
      <Animated.View style={[styles.layer, rays]}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          {RAYS.map((ray, index) => (
            <Line key={index} {...ray} strokeWidth={3} strokeLinecap="round" />
          ))}
        </Svg>
      </Animated.View>
      {blade && (
        <Animated.View style={[styles.layer, styles.disc, strike]}>
          <Sword size={size / 6} color={colors.goldLight} fill={colors.gold} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
  disc: { padding: space.md, borderRadius: radius.pill, backgroundColor: colors.dock },
});
