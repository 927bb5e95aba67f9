import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { newId } from '@/platform/ids';
import { Button } from '@/components/common/Button';

/** An invite link opens the browser build, from which a man who has the phone app can carry the code over. */
export function OpenInApp({ code }: { code?: string | null }): ReactElement | null {
  // The phone app ignores a link that has launched it before, so each visit gets a different link.
  const [visit] = useState(newId);
  if (!code) return null;
  // react-native-web draws whatever has an `href` as an anchor, which a browser hands to the app that owns the scheme.
  const anchor = { href: `menssocial://join/${code}?visit=${visit}` };
  return <Button role="link" variant="text" label="Open in the app" icon={Smartphone} {...anchor} />;
}
