import { MINUTE_MS } from '@mens-social/core/days';
import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import { deviceTimezone, onForeground } from './device';

/**
 * Starts the app afresh when this run of it is out of date, once `isAtRest` says that nothing is open. On a phone that is
 * after a change of zone: Hermes reads the zone when it starts, and React Native never tells it of another.
 */
export function restartWhenOutdated(isAtRest: () => boolean): () => void {
  const startedIn = deviceTimezone();
  const look = (): void => {
    if (AppState.currentState !== 'active' || deviceTimezone() === startedIn || !isAtRest()) return;
    void reloadAppAsync('The timezone changed.');
  };
  const timer = setInterval(look, MINUTE_MS);
  const stopListening = onForeground(look);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
