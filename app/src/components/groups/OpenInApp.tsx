import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { newId } from '@/platform/ids';
import { Button } from '@/components/common/Button';

/** An invite link opens the browser build, from which a man who has the phone app can carry the code over. */
export function OpenInApp({ code }: { code?: string | null }): ReactElement | null {
  // The app passes over a link that has started it before, so each visit makes its own.
  const [visit] = useState(newId);
  if (Platform.OS !== 'web' || !code) return null;
  // react-native-web draws whatever has an `href` as an anchor, which a browser hands to the app that owns the scheme.
  const anchor = { href: `menssocial://join/${code}?visit=${visit}` };
  return <Button role="link" variant="text" label="Open in the app" icon={Smartphone} {...anchor} />;
}
