import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Draws a mounted view as a PNG, and gives an address that an `Image` can show. */
export function captureImage(view: View): Promise<string> {
  return captureRef(view, { format: 'png', result: 'tmpfile' });
}

export async function shareImage(uri: string, fileName: string): Promise<'offered' | 'downloaded'> {
  // On iOS the capture is a bare path.
  const url = uri.startsWith('/') ? `file://${uri}` : uri;
  await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: fileName });
  return 'offered';
}
