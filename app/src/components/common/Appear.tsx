import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { space, springs } from '@/theme';

/** A view that rises into place when it is first drawn. */
export function Appear({ style, ...rest }: ViewProps): ReactElement {
  const drop = useSharedValue<number>(space.md);
  useEffect(() => drop.set(withSpring(0, springs.press)), [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return <Animated.View {...rest} style={[style, rising]} />;
}
