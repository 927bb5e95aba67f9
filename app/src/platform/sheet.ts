import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { BackHandler, type ViewStyle } from 'react-native';

/** The library's own input lifts a bottom sheet above the keyboard. */
export const SheetInput = BottomSheetTextInput;

export const SHEET_CONTAINER: ViewStyle = {};

/** Calls `close` on Android's back button, or on Escape in a browser. Returns the function that stops listening. */
export function onCloseKey(close: () => void): () => void {
  const listening = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => listening.remove();
}
