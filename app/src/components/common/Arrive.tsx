import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '@/theme';

const STAGGER_MS = 90;
const RISE = 16;

interface Props {
  /** Without it, the children are simply there. */
  play: boolean;
  /** Its place in a run of arrivals. */
  order?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children up into place when it mounts. With reduced motion, it only fades. */
export function Arrive({ play, order = 0, style, children }: Props): ReactElement {
  const shown = useSharedValue(play ? 0 : 1);
  const rise = useReducedMotion() ? 0 : RISE;
  useEffect(() => {
    const fade = { duration: durations.slow, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };
    if (play) shown.set(withDelay(order * STAGGER_MS, withTiming(1, fade), ReduceMotion.Never));
  }, [play, order, shown]);
  const arriving = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));
  return <Animated.View style={[style, arriving]}>{children}</Animated.View>;
}
