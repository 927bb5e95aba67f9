import { MINUTE_MS } from '@mens-social/core/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const foreground = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The hour on this device's clock, 0 to 23. */
export function useHour(): number {
  return useSyncExternalStore(watchClock, () => new Date().getHours());
}
