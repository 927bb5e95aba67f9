import type { StackNavigationOptions } from '@react-navigation/stack';

/** A detached screen would lose its layout, and a FlashList whose rows measure nothing mounts every one of them. */
export const transition = (): StackNavigationOptions => ({ animation: 'none', detachPreviousScreen: false });

export const TAB_BACK_BEHAVIOR = 'fullHistory';

/** A covered screen stays in the page, where it would show through and take the focus. */
export const COVERED_SCREEN = { visibility: 'hidden' };

/** A browser's modal dialog does this itself. */
export const HIDE_SCREENS_UNDER_DIALOG = false;
