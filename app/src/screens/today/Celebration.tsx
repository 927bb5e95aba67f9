import { MILESTONE_WORDS } from '@mens-social/core/reading/streak';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import { colors, space, springs } from '@/theme';
import { Arrive } from '@/components/common/Arrive';
import { Medal } from '@/components/reading/Medal';

const BURST = 104;
const BURST_MS = 1400;

const around = (index: number, reach: number): { x: number; y: number } => ({
  x: 50 + reach * Math.cos((index * Math.PI) / 12),
  y: 50 + reach * Math.sin((index * Math.PI) / 12),
});
const SPOKES = Array.from({ length: 12 }, (_, index) => index * 2);
const RAYS = SPOKES.map((spoke) => [around(spoke, 36), around(spoke, 47)] as const)
  .map(([from, to]) => `M${from.x} ${from.y}L${to.x} ${to.y}`)
  .join('');

/** Stands above the verse on the day of a milestone. */
export function Celebration({ days }: { days: number }): ReactElement {
  const struck = useSharedValue(0);
  const spread = useSharedValue(0);
  useEffect(() => {
    struck.set(withSpring(1, springs.pop));
    spread.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.exp) }));
  }, [struck, spread]);
  const medal = useAnimatedStyle(() => ({ transform: [{ scale: 0.4 + 0.6 * struck.get() }] }));
  const burst = useAnimatedStyle(() => ({
    opacity: spread.get(),
    transform: [{ scale: 0.5 + 0.5 * spread.get() }, { rotate: `${(spread.get() - 1) * 40}deg` }],
  }));
  return (
    <Arrive play style={styles.row}>
      <View role="alert" testID="celebration" style={styles.words}>
        <Text variant="figure" role="heading">
          {days} days in a row
        </Text>
        <Text variant="flourish">{MILESTONE_WORDS[days]}</Text>
      </View>
      <View aria-hidden style={styles.stage}>
        <Animated.View style={[StyleSheet.absoluteFill, burst]}>
          <Svg width={BURST} height={BURST} viewBox="0 0 100 100">
            <Path d={RAYS} stroke={colors.gold} strokeWidth={1} strokeLinecap="round" />
            {SPOKES.map((spoke) => {
              const { x, y } = around(spoke + 1, 41);
              return <Circle key={spoke} cx={x} cy={y} r={1} fill={colors.goldLight} />;
            })}
          </Svg>
        </Animated.View>
        <Animated.View style={medal}>
          <Medal days={days} size={68} earned />
        </Animated.View>
      </View>
    </Arrive>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.sm },
  words: { flex: 1, gap: space.xs },
  stage: { width: BURST, height: BURST, alignItems: 'center', justifyContent: 'center' },
});
