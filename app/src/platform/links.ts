import { addEventListener, getInitialURL } from 'expo-linking';
import { Linking } from 'react-native';
import { storage } from './storage';

const FOLLOWED = 'device:followed-link';

let held: string | undefined;

/** Android starts an app from its recent apps with the link that first started it, and so does a reload. */
async function freshLaunchLink(): Promise<string | undefined> {
  const [url, [followed]] = await Promise.all([getInitialURL(), storage.getMany([FOLLOWED])]);
  return url && JSON.stringify(url) !== followed ? url : undefined;
}

/** Hears the link that started the app, and each one that opens it afterwards. */
export function onLink(listener: (url: string) => void): void {
  void freshLaunchLink().then((url) => {
    held = url;
    if (url) listener(url);
  });
  addEventListener('url', ({ url }) => listener(url));
}

/** The link that started the app, until it is dismissed. */
export const heldLink = (): string | undefined => held;

export function dismissLink(): void {
  if (held) void storage.setMany([[FOLLOWED, JSON.stringify(held)]]);
  held = undefined;
}

/** Opens the app's page in the system's settings. A browser has none. */
export const openAppSettings: (() => void) | undefined = () => void Linking.openSettings();
