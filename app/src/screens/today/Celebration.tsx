import { MILESTONE_WORDS } from '@mens-social/core/streak';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, space, springs } from '../../theme';
import { Arrive } from './Arrive';
import { Medal } from './Medal';
import { distanceToGo } from './wording';

const BURST = 144;
const BURST_MS = 1400;

const around = (index: number, reach: number): { x: number; y: number } => ({
  x: 50 + reach * Math.cos((index * Math.PI) / 12),
  y: 50 + reach * Math.sin((index * Math.PI) / 12),
});
const SPOKES = Array.from({ length: 12 }, (_, index) => index * 2);
const RAYS = SPOKES.map((spoke) => [around(spoke, 36), around(spoke, 47)] as const)
  .map(([from, to]) => `M${from.x} ${from.y}L${to.x} ${to.y}`)
  .join('');

/** Takes the headline's place on the day of a milestone. It covers nothing, so the verse stays in view. */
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
    <Arrive play>
      <Card feature role="alert" testID="celebration" style={styles.card}>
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
            <Medal days={days} size={92} earned />
          </Animated.View>
        </View>
        <Text variant="title" align="center" role="heading">
          {days} days in a row
        </Text>
        <Text variant="body" color="secondary" align="center">
          {MILESTONE_WORDS[days]}
        </Text>
        <Text variant="flourish" align="center">
          {distanceToGo(days)}
        </Text>
      </Card>
    </Arrive>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.md },
  stage: { width: BURST, height: BURST, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
