import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/theme';
import { Cup, MovingPath } from './Cup';
import { Pot } from './Pot';
import { GRIP, potPose, progressIn, SCENE, streamPath, TABLE_Y } from './pour-geometry';

const VIEW_BOX = `0 0 ${SCENE.width} ${SCENE.height}`;
const SUN = { x: SCENE.width / 2, y: 158, radius: 150 } as const;

/** A fan of long and short rays, as of a sun coming up behind the table. */
const RAYS = Array.from({ length: 25 }, (_, index) => {
  const angle = Math.PI * (1.06 + (0.88 * index) / 24);
  const at = (reach: number): string => `${SUN.x + reach * Math.cos(angle)} ${SUN.y + reach * Math.sin(angle)}`;
  return `M${at(92)}L${at(index % 2 ? 116 : 140)}`;
}).join('');

function Sunrise(): ReactElement {
  const [glow, fade] = [useId(), useId()];
  const around = { gradientUnits: 'userSpaceOnUse', cx: SUN.x, cy: SUN.y } as const;
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={glow}>
          <Stop offset={0} stopColor={colors.gold} stopOpacity={0.42} />
          <Stop offset={0.55} stopColor={colors.amber} stopOpacity={0.16} />
          <Stop offset={1} stopColor={colors.amber} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={fade} {...around} r={SUN.radius}>
          <Stop offset={0.6} stopColor={colors.gold} stopOpacity={0.8} />
          <Stop offset={1} stopColor={colors.gold} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={SUN.x} cy={116} r={100} fill={`url(#${glow})`} />
      <Path d={RAYS} fill="none" stroke={`url(#${fade})`} strokeWidth={1.2} strokeLinecap="round" />
    </Svg>
  );
}

interface Props {
  width: number;
  /** The share of the hold that has passed. */
  poured: DerivedValue<number>;
  /** From 0 to 1, the stream breaks off. */
  cut: DerivedValue<number>;
  /** From 0 to 1 once the cup is full: the pot goes back to the table and the steam rises. */
  settled: DerivedValue<number>;
}

export function PourScene({ width, poured, cut, settled }: Props): ReactElement {
  const scale = width / SCENE.width;
  const drift = useDerivedValue(() => settled.get() * 4);
  const stream = useAnimatedProps(() => ({ d: streamPath(poured.get(), cut.get()) }));
  // The light grows with the pour, then gives way to the steam.
  const sunrise = useAnimatedStyle(() => ({
    opacity: 0.5 + 0.5 * progressIn(poured.get(), 0.2, 1) - 0.75 * progressIn(settled.get(), 0, 0.6),
  }));
  const hand = useAnimatedStyle(() => {
    const { x, y, tilt } = potPose(poured.get(), settled.get());
    // A view turns about its centre, so the grip is carried there, turned, and carried back.
    const gripX = (GRIP.x - SCENE.width / 2) * scale;
    const gripY = (GRIP.y - SCENE.height / 2) * scale;
    return {
      transform: [
        { translateX: x * scale + gripX },
        { translateY: y * scale + gripY },
        { rotate: `${tilt.toFixed(4)}rad` },
        { translateX: -gripX },
        { translateY: -gripY },
      ],
    };
  });
  return (
    <View aria-hidden style={[styles.scene, { width, height: SCENE.height * scale }]}>
      <Animated.View style={[StyleSheet.absoluteFill, sunrise]}>
        <Sunrise />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path d={`M14 ${TABLE_Y + 1}H286`} stroke={colors.goldEdgeStrong} strokeLinecap="round" />
          <MovingPath animatedProps={stream} fill={colors.coffeeLight} />
          <Cup poured={poured} settled={settled} drift={drift} />
        </Svg>
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, hand]}>
        <Pot />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center', pointerEvents: 'none' },
});
