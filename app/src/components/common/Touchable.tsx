import { createContext, use, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { pressOnSpaceBar } from '@/platform/controls';
import { admitTap } from '@/platform/double-tap';
import { haptics } from '@/platform/haptics';
import { turnCalendar } from '@/sync/clock';
import { springs } from '@/theme';
import { useRowPause } from './useRowPause';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** For a key or a stepper, where quick taps all count. Elsewhere a double tap is one press. */
  repeats?: boolean;
  /** For a button that takes its row out of a list, so that a second tap cannot act on the next row. */
  removesRow?: boolean;
  pressScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** True inside a row that is being swiped: a browser ends a mouse drag with a click, which is no press. */
export const Swiping = createContext(false);

/** The base of everything that can be tapped: it sinks and dims under the finger, with a light haptic. */
export function Touchable({
  role = 'button',
  pressScale = 0.97,
  repeats,
  removesRow = false,
  onPress,
  onPressIn,
  onPressOut,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const swiping = use(Swiping);
  const { paused, notePress } = useRowPause(removesRow);
  const disabled = paused || rest.disabled;
  const depth = useSharedValue(0);
  const resting = disabled ? 0.5 : 1;
  const sinking = useAnimatedStyle(() => ({
    opacity: resting - depth.get() * 0.2,
    transform: [{ scale: 1 - depth.get() * (1 - pressScale) }],
  }));

  const press = (event?: GestureResponderEvent): void => {
    // A press on a screen that still shows yesterday only brings it up to date.
    if (turnCalendar() || swiping || !(repeats || admitTap(event))) return;
    haptics.tap();
    notePress();
    onPress?.();
  };

  return (
    <AnimatedPressable
      {...rest}
      {...(role !== 'button' && !disabled && pressOnSpaceBar(press))}
      role={role}
      disabled={disabled}
      onPress={press}
      onPressIn={(event) => {
        turnCalendar();
        depth.set(withSpring(1, springs.press));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        depth.set(withSpring(0, springs.press));
        onPressOut?.(event);
      }}
      style={[style, sinking]}
    />
  );
}
