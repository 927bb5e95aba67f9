import type { StackCardStyleInterpolator, StackNavigationOptions } from '@react-navigation/stack';
import { Animated, type ViewStyle } from 'react-native';

/** Screens are transparent, so the one beneath must fade away as the new one slides in. */
const slideOver =
  (reach: number): StackCardStyleInterpolator =>
  ({ current, next, layouts: { screen } }) => {
    const position = next ? Animated.add(current.progress, next.progress) : current.progress;
    return {
      cardStyle: {
        opacity: position.interpolate({ inputRange: [0, 0.6, 1, 1.6, 2], outputRange: [0, 1, 1, 0, 0] }),
        transform: [
          {
            translateX: position.interpolate({
              inputRange: [0, 1, 2],
              outputRange: [screen.width * reach, 0, (-screen.width * reach) / 3],
            }),
          },
        ],
      },
    };
  };

/**
 * Reduced motion gets a fade, because without an animation the stack takes away the covered screen's layout. A
 * FlashList whose rows then measure nothing mounts every one of them.
 */
export function transition(reducedMotion: boolean): StackNavigationOptions {
  return { animation: 'slide_from_right', cardStyleInterpolator: slideOver(reducedMotion ? 0 : 1) };
}

export const TAB_BACK_BEHAVIOR = 'firstRoute';

/** The style of a screen under the current one. A phone detaches it, so it needs none. */
export const COVERED_SCREEN: ViewStyle = {};

/** Whether the app must hide its screens from a screen reader while a dialog is open. */
export const HIDE_SCREENS_UNDER_DIALOG = true;
