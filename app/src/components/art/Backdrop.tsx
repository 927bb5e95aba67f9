import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useHour } from '@/hooks/useHour';
import { colors, durations } from '@/theme';
import { skyAt } from '@/theme/skies';
import { SCENE_RATIO, Scene } from './Scene';

/** The one scene behind every screen. Its light follows the hour. */
export function Backdrop({ dimmed }: { dimmed: boolean }): ReactElement {
  const sky = skyAt(useHour());
  const fading = useAnimatedStyle(() => ({ opacity: withTiming(dimmed ? 1 : 0, { duration: durations.normal }) }));
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.scene}>
        <Scene sky={sky} />
        <Animated.View style={[styles.veil, fading]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Above a keyboard the scene is taller than the window, and a browser would scroll the whole app to its overflow.
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  scene: { width: '100%', aspectRatio: SCENE_RATIO },
  veil: { ...StyleSheet.absoluteFill, backgroundColor: colors.veil },
});
