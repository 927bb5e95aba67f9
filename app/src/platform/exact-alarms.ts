import { Linking, Platform } from 'react-native';
import { deviceNow, onForeground } from './device';
import { push } from './push';

const ANDROID_14 = 34;

/** From version 14, Android withholds exact alarms. expo-notifications then sets loose ones, and does not say so. */
export const mayDelayAlarms = (): boolean => Platform.OS === 'android' && Platform.Version >= ANDROID_14;

/** Opens the app's settings. When he is back the pending reminders are set again, since a loose alarm stays loose. */
export async function askForExactAlarms(): Promise<void> {
  await Linking.openSettings();
  await new Promise<void>((resolve) => {
    const stop = onForeground(() => {
      stop();
      resolve();
    });
  });
  for (const { kind, at, ...message } of await push.pending()) {
    if (at && at > deviceNow()) await push.schedule(kind, new Date(at), message);
  }
}
