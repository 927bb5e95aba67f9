import { MINUTE_MS } from '@mens-social/core/days';
import { useSyncExternalStore } from 'react';
import { onForeground } from '@/platform/device';

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const stopListening = onForeground(onChange);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** The hour on this device's clock, 0 to 23. */
export function useHour(): number {
  return useSyncExternalStore(watchClock, () => new Date().getHours());
}
