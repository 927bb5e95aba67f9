import { countOf } from '@mens-social/core/text';
import Flame from 'lucide-react-native/icons/flame';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { alpha, colors, durations, radius, sizes, space, springs } from '@/theme';

interface Props {
  count: number;
  /** Today is read. */
  lit: boolean;
  onPress: () => void;
}

/** The streak, which leaps when today's read adds to it. */
export function StreakFlame({ count, lit, onPress }: Props): ReactElement {
  const swell = useSharedValue(1);
  const wasLit = useRef(lit);
  useEffect(() => {
    if (lit && !wasLit.current) {
      swell.set(withSequence(withTiming(1.4, { duration: durations.fast }), withSpring(1, springs.pop)));
    }
    wasLit.current = lit;
  }, [lit, swell]);
  const leap = useAnimatedStyle(() => ({ transform: [{ scale: swell.get() }] }));
  return (
    <Touchable
      testID="streak-flame"
      aria-label={`Reading streak: ${countOf(count, 'day')}`}
      accessibilityHint="Opens your reading history"
      onPress={onPress}
      style={styles.pill}
    >
      <Animated.View style={[styles.figure, leap]}>
        <Flame size={18} color={lit ? colors.gold : colors.secondary} fill={lit ? colors.gold : 'none'} />
        <Text variant="bodyStrong" color={lit ? 'gold' : 'text'}>
          {count}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.goldEdgeStrong,
    backgroundColor: alpha(colors.ground, 0.7),
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
