import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, LABEL_GROWTH, radius, space } from '@/theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Swiping, Touchable } from './Touchable';

export interface SwipeAction {
  label: string;
  icon: Icon;
  danger?: boolean;
  onPress: () => void;
}

interface Props {
  /** What the row shows. A list reuses rows, and one that is given another id starts closed. */
  id: string;
  actions: SwipeAction[];
  /** Spread the argument on the row's pressable: it offers the same actions to a screen reader. */
  children: (alternative: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>) => ReactNode;
}

const ACTION_WIDTH = 80;

/** Only one row is open at a time. */
let openRow: SwipeableMethods | null = null;

function noteOpening(row: SwipeableMethods | null): void {
  if (openRow !== row) openRow?.close();
  openRow = row;
}

const closeOnLeaving = () => (): void => noteOpening(null);

export function SwipeRow({ id, actions, children }: Props): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const [revealedId, setRevealedId] = useState<string>();
  if (revealedId !== undefined && revealedId !== id) setRevealedId(undefined);
  useEffect(() => row.current?.reset(), [id]);
  useFocusEffect(closeOnLeaving);

  return (
    <Swipeable
      ref={row}
      containerStyle={styles.unclipped}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      onSwipeableOpenStartDrag={() => {
        noteOpening(row.current);
        setRevealedId(id);
      }}
      onSwipeableWillOpen={() => setRevealedId(id)}
      onSwipeableClose={() => setRevealedId(undefined)}
      renderRightActions={(_progress, drag, { close }) => (
        <Actions actions={actions} drag={drag} revealed={revealedId === id} close={close} />
      )}
    >
      <Swiping value={revealedId === id}>
        {children({
          accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
          onAccessibilityAction: ({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
        })}
      </Swiping>
    </Swipeable>
  );
}

interface ActionsProps {
  actions: SwipeAction[];
  drag: SharedValue<number>;
  revealed: boolean;
  close: () => void;
}

/** Rows are translucent, so the actions slide in beside the row rather than lie beneath it. */
function Actions({ actions, drag, revealed, close }: ActionsProps): ReactElement {
  const width = actions.length * (ACTION_WIDTH + space.sm);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: width + drag.get() }] }));
  return (
    <Animated.View style={[styles.actions, { width }, following]}>
      {revealed &&
        actions.map(({ label, icon: Glyph, danger, onPress }) => (
          <Touchable
            key={label}
            style={[styles.action, danger && styles.danger]}
            onPress={() => {
              close();
              onPress();
            }}
          >
            <Glyph size={20} color={colors.white} />
            <Text variant="caption" color="white" maxFontSizeMultiplier={LABEL_GROWTH}>
              {label}
            </Text>
          </Touchable>
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  unclipped: { overflow: 'visible' },
  actions: { flexDirection: 'row' },
  action: {
    width: ACTION_WIDTH,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.violet,
  },
  danger: { backgroundColor: colors.danger },
});
