import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './types';

export const navigationRef = createNavigationContainerRef<RootRoutes>();

const waiting: (() => void)[] = [];

/** Runs what has waited for a member's screens, if they are up. The navigator calls this on every change. */
export function runWaitingMoves(): void {
  if (!navigationRef.isReady() || !navigationRef.getRootState()?.routeNames.includes('Tabs')) return;
  waiting.splice(0).forEach((move) => move());
}

/** For links and notifications, which can arrive during launch or before sign-in. */
export function whenSignedIn(move: () => void): void {
  waiting.push(move);
  runWaitingMoves();
}
