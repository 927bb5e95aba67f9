import Constants from 'expo-constants';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** The device's own clock, which may be wrong. */
export const deviceNow = (): number => Date.now();

/** The IANA name of the zone that the device's clock is in. */
export const deviceTimezone = (): string => getCalendars()[0].timeZone ?? 'Etc/Unknown';

export const appVersion = (): string => Constants.expoConfig?.version ?? 'unknown';

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** The device joined, left or changed a network. Only a request can tell whether the server is in reach. */
export function onNetworkChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
