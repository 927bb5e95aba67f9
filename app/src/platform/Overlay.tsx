import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, StyleSheet, View } from 'react-native';

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Covers the app until it is dismissed. It is a plain view and not a `Modal`, because iOS will not present a photo
 * picker or a share sheet while a modal is closing, and those are what a menu's choice opens.
 */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  // A plain `View` ignores `aria-modal`.
  return (
    <View role="dialog" accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
