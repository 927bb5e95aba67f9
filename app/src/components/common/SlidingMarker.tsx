import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { radius, springs } from '@/theme';

interface Props {
  index: number;
  count: number;
  style: StyleProp<ViewStyle>;
}

/** A capsule that springs to one of its parent's `count` equal columns. */
export function SlidingMarker({ index, count, style }: Props): ReactElement {
  const position = useSharedValue(index);
  useEffect(() => position.set(withSpring(index, springs.glide)), [index, position]);
  const sliding = useAnimatedStyle(() => ({ left: `${(position.get() * 100) / count}%` }));

  return (
    <Animated.View
      style={[
        { position: 'absolute', top: 0, bottom: 0, width: `${100 / count}%`, borderRadius: radius.pill },
        style,
        sliding,
      ]}
    />
  );
}
