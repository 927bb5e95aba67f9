import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, useReducedMotion } from 'react-native-reanimated';
import { PourScene } from '@/components/art/PourScene';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { swallowLift } from '@/platform/lift';
import { colors, radius, sizes, space } from '@/theme';
import { usePour, type PourStage } from './usePour';

const HINTS: Record<PourStage, string> = {
  waiting: 'Press and hold',
  holding: 'Keep holding',
  spilled: 'Hold until the cup is full',
  served: 'Served',
};

interface Click {
  nativeEvent: { detail?: number; pointerType?: string };
}

/** Each platform's way to press without a finger: VoiceOver, TalkBack, and a keyboard's or screen reader's click. */
function withoutHolding(serve: () => void): object {
  return {
    focusable: true,
    onAccessibilityTap: () => serve(),
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => serve(),
    onClick: ({ nativeEvent }: Click) => !nativeEvent.detail && !nativeEvent.pointerType && serve(),
  };
}

/** Below this height, a long reference must stay on one line for the hint to clear the tab bar. */
const SHORTEST_SCREENS = 640;

/** As wide as the card allows, and short enough that a small phone shows the whole card. */
export function useSceneWidth(): number {
  const { width, height } = useWindowDimensions();
  const room = Math.min(width, sizes.column) - 2 * (space.gutter + space.lg);
  return Math.min(room, height < SHORTEST_SCREENS ? 140 : (height - 430) * 1.2);
}

interface Props {
  reference: string;
  onServed: () => void;
}

export function CoffeeCard({ reference, onServed }: Props): ReactElement {
  const { stage, gesture, serve, poured, cut, settled } = usePour(onServed);
  const still = useReducedMotion();
  const short = useWindowDimensions().height < SHORTEST_SCREENS;
  const drawn = useDerivedValue(() => (still ? 0 : poured.get()));
  const drawnSettled = useDerivedValue(() => (still ? 0 : settled.get()));
  const filled = useAnimatedStyle(() => ({ transform: [{ scaleX: Math.max(poured.get(), 0.001) }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={swallowLift}
        accessible
        role="button"
        aria-label="serve the coffee"
        accessibilityHint={`Unlocks today’s verse, ${reference}`}
        testID="coffee-card"
        collapsable={false}
        style={styles.target}
        {...withoutHolding(serve)}
      >
        <Card feature style={styles.card}>
          <Text variant="overline" align="center">
            Today’s verse
          </Text>
          <Text variant={short ? 'heading' : 'title'} align="center">
            {reference}
          </Text>
          <PourScene width={useSceneWidth()} poured={drawn} cut={cut} settled={drawnSettled} />
          <Text variant="flourish" align="center" style={styles.invitation}>
            serve the coffee
          </Text>
          <Text variant="small" color={stage === 'spilled' ? 'text' : 'secondary'} align="center">
            {HINTS[stage]}
          </Text>
          <View style={styles.track}>
            <Animated.View style={[styles.fill, filled]} />
          </View>
        </Card>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.lg },
  card: { gap: space.xs },
  invitation: { marginTop: space.sm },
  track: {
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: colors.gold, transformOrigin: 'left' },
});
