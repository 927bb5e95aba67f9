import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../Button';

/** An invite link opens the browser build, from which a man who has the phone app can carry the code over. */
export function OpenInApp({ code }: { code?: string | null }): ReactElement | null {
  if (Platform.OS !== 'web' || !code) return null;
  // react-native-web draws whatever has an `href` as an anchor, which a browser hands to the app that owns the scheme.
  const anchor = { href: `menssocial://join/${code}` };
  return <Button role="link" variant="text" label="Open in the app" icon={Smartphone} {...anchor} />;
}
