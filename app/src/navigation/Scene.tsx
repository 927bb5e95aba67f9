import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { COVERED_SCREEN } from './options';

/** A route that leaves the screen beneath it in sight. */
export const isSheet = (name?: string): boolean => name === 'CheckIn';

/** Hides a screen that is not the current one, and keeps its layout. Under a sheet it is seen but out of reach. */
export function Scene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const current = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const underSheet = useNavigationState(
    ({ routes, index }) => isSheet(routes[index]?.name) && routes[index - 1]?.key === routeKey,
  );
  return (
    // `inert` keeps the browser's keyboard focus out, as the stack's `aria-hidden` does a screen reader.
    <View style={[{ flex: 1 }, !current && !underSheet && COVERED_SCREEN]} {...{ inert: underSheet }}>
      {children}
    </View>
  );
}
