import type { KeyboardEvent } from 'react';
import type { ScrollViewProps, TextInputProps } from 'react-native';
import { colors } from '@/theme';

export const TOGGLE_STATE = 'aria-pressed';

/** react-native-web answers the space bar on buttons only. Checkboxes, switches, radios and tabs need it too. */
export const pressOnSpaceBar = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});

export const CARET_COLORS: TextInputProps = { selectionColor: colors.gold };

/** react-native-web would close the keyboard at every scroll, even the one that brings a field into view. */
export const KEYBOARD_DISMISS_MODE: ScrollViewProps['keyboardDismissMode'] = 'none';

export const SCROLL_VIEW_AVOIDS_KEYBOARD = false;

/** A link within a text is no `<a>`, so the browser leaves the Enter key to it. */
export const pressOnEnter = (press: () => void): object => ({
  onKeyDown: (event: KeyboardEvent): void => void (event.key === 'Enter' && press()),
});
