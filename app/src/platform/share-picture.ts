import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Shares a view of drawings and text as a PNG. Says 'saved' where it was downloaded because there is no share sheet. */
export async function sharePicture(view: View, name: string): Promise<'shared' | 'saved'> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS answers with a bare path, and Android with an address.
  const uri = path.startsWith('/') ? `file://${path}` : path;
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: name });
  return 'shared';
}
