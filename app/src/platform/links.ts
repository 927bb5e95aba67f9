import { addEventListener, getInitialURL } from 'expo-linking';

/** Hears the link that started the app, and each one that opens it afterwards. */
export function onLink(listener: (url: string) => void): void {
  void getInitialURL().then((url) => url && listener(url));
  addEventListener('url', ({ url }) => listener(url));
}

/** A phone delivers a link once, so there is nothing to undo. */
export function dismissLink(): void {}
