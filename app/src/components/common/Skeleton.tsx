import { useEffect, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, durations, radius, space } from '@/theme';

interface Props {
  height: number;
  width?: DimensionValue;
  round?: boolean;
}

export function Skeleton({ height, width = '100%', round }: Props): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: durations.slow * 2 }), -1, true)), [opacity]);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const borderRadius = round ? radius.pill : radius.lg;
  return <Animated.View style={[{ height, width, borderRadius, backgroundColor: colors.fill }, pulsing]} />;
}

export function SkeletonList({ rows = 3, height = 88 }: { rows?: number; height?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={{ gap: space.md, paddingTop: space.sm }}>
      {Array.from({ length: rows }, (_, row) => (
        <Skeleton key={row} height={height} />
      ))}
    </View>
  );
}
