import { useCallback, useMemo, useState } from 'react';
import { Gesture, type LongPressGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '@/platform/haptics';

const HOLD_MS = 1000;
/** A man who lets go as the cup looks full has held long enough. */
const GRACE_MS = 40;
/** From the full cup to the pot back on the table. */
export const SETTLE_MS = 600;
const DRAIN_MS = 420;
const CUT_MS = 160;
/** A thumb may wander this far. Beyond it, he is scrolling. */
const WANDER = 32;
/** The pulses grow heavier as the cup fills. */
const PULSES = ['tick', 'tick', 'tap', 'tap', 'tap', 'medium', 'medium', 'heavy'] as const;

/** These values measure the hold, so they keep time under reduced motion too. The card decides what moves. */
function over(duration: number): WithTimingConfig {
  'worklet';
  return { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
}

const pulse = (count: number): void => haptics[PULSES[count - 1] ?? 'heavy']();

export type PourStage = 'waiting' | 'holding' | 'spilled' | 'served';

interface Pour {
  stage: PourStage;
  gesture: LongPressGesture;
  /** Serves with no hold, for screen readers and keyboards. */
  serve: () => void;
  poured: SharedValue<number>;
  cut: SharedValue<number>;
  settled: SharedValue<number>;
}

/** The hold, on the UI thread. React hears only when it starts and how it ends. */
export function usePour(onServed: () => void): Pour {
  const [stage, setStage] = useState<PourStage>('waiting');
  const poured = useSharedValue(0);
  const cut = useSharedValue(0);
  const settled = useSharedValue(0);
  const holding = useSharedValue(false);
  const full = useSharedValue(false);

  const announce = useCallback(() => {
    setStage('served');
    haptics.success();
    onServed();
  }, [onServed]);

  const serve = useCallback(() => {
    'worklet';
    if (full.get()) return;
    full.set(true);
    holding.set(false);
    poured.set(withTiming(1, over(Math.max(GRACE_MS, (1 - poured.get()) * CUT_MS))));
    cut.set(withTiming(1, over(CUT_MS)));
    settled.set(withTiming(1, over(SETTLE_MS)));
    scheduleOnRN(announce);
  }, [announce, cut, full, holding, poured, settled]);

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('coffee-hold')
        .minDuration(HOLD_MS - GRACE_MS)
        .maxDistance(WANDER)
        .onBegin(() => {
          'worklet';
          if (full.get()) return;
          holding.set(true);
          cut.set(0);
          poured.set(withTiming(1, over(HOLD_MS)));
          scheduleOnRN(setStage, 'holding');
        })
        .onStart(serve)
        .onFinalize(() => {
          'worklet';
          if (full.get()) return;
          holding.set(false);
          cut.set(withTiming(1, over(CUT_MS)));
          poured.set(withTiming(0, over(DRAIN_MS)));
          scheduleOnRN(setStage, 'spilled');
        }),
    [cut, full, holding, poured, serve],
  );

  // Squaring makes the pulses crowd together as the cup fills.
  useAnimatedReaction(
    () => (holding.get() ? Math.ceil(poured.get() ** 2 * PULSES.length) : 0),
    (count, before) => {
      if (count > (before ?? 0)) scheduleOnRN(pulse, count);
    },
  );

  return { stage, gesture, serve, poured, cut, settled };
}
