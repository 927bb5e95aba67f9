import Constants from 'expo-constants';

/** A release build is told the server's address. In development the server is on the machine that serves the bundle. */
export function serverAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, '');
  const bundleHost = Constants.expoConfig?.hostUri;
  if (!bundleHost) throw new Error('This build has no server address. Build it with EXPO_PUBLIC_API_URL set.');
  return `http://${bundleHost.replace(/:\d+$/, '')}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
