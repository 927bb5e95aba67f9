import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

/** Phones detach the other screens. A browser stacks them, and they would show through and take the focus. */
const HIDDEN = Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle);

/** Hides a screen that is not the current one, and keeps its layout. */
export function Scene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const current = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <View style={[{ flex: 1 }, !current && HIDDEN]}>{children}</View>;
}
