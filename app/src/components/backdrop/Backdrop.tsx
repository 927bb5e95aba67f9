import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useHour } from '../../hooks/useHour';
import { colors, durations } from '../../theme';
import { skyAt } from '../../theme/skies';
import { SCENE_RATIO, Scene } from './Scene';

/** The one scene behind every screen. Its light follows the hour. */
export function Backdrop({ dimmed }: { dimmed: boolean }): ReactElement {
  const sky = skyAt(useHour());
  const fading = useAnimatedStyle(() => ({ opacity: withTiming(dimmed ? 1 : 0, { duration: durations.normal }) }));
  return (
    <View aria-hidden style={styles.scene}>
      <Scene sky={sky} />
      <Animated.View style={[styles.veil, fading]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', top: 0, width: '100%', aspectRatio: SCENE_RATIO, pointerEvents: 'none' },
  veil: { ...StyleSheet.absoluteFill, backgroundColor: colors.veil },
});
