import Constants from 'expo-constants';
import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string | null };
}

/** Only Expo Go is given a manifest with `hostUri`. A debug build knows just where its code came from. */
function bundleHost(): string | undefined {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  const hostAndPort = Constants.expoConfig?.hostUri ?? scriptURL?.match(/^https?:\/\/([^/]+)/)?.[1];
  return hostAndPort?.replace(/:\d+$/, '');
}

/** A release build is told the server's address. In development the server is on the machine that serves the bundle. */
export function serverAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, '');
  const host = bundleHost();
  if (!host) throw new Error('This build has no server address. Build it with EXPO_PUBLIC_API_URL set.');
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
