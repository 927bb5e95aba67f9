import { Platform, type ScrollViewProps, type TextInputProps } from 'react-native';
import { colors } from '@/theme';

// The props of buttons, fields and scroll views that differ between iOS, Android and the browser.

/** The attribute that tells a screen reader that a toggle button is on. */
export const TOGGLE_STATE: 'aria-selected' | 'aria-pressed' = 'aria-selected';

/** Props that make the space bar press a control. A phone needs none. */
export const pressOnSpaceBar = (_press: () => void): object => ({});

/** Android paints a selection in exactly the colour given, so it must be see-through. iOS thins the colour itself. */
export const CARET_COLORS: TextInputProps =
  Platform.OS === 'android'
    ? { selectionColor: colors.highlight, cursorColor: colors.gold, selectionHandleColor: colors.gold }
    : { selectionColor: colors.gold };

export const KEYBOARD_DISMISS_MODE: ScrollViewProps['keyboardDismissMode'] = 'on-drag';

/** An iOS scroll view makes room for the keyboard itself. Android does not resize an edge-to-edge window. */
export const SCROLL_VIEW_AVOIDS_KEYBOARD = Platform.OS === 'ios';

export const pressOnEnter = (_press: () => void): object => ({});
