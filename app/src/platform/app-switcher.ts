import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Android can blank the switcher's picture only by refusing screenshots as well. */
export function hideFromSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'android')
    return hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  return hidden
    ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}
