import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Draws a mounted view as a PNG, and gives an address that an `Image` can show. */
export async function captureImage(view: View): Promise<string> {
  // Layout can be reported before the native view exists.
  await new Promise(requestAnimationFrame);
  // iOS's usual way copies the screen, where this view is not shown.
  return captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true });
}

export async function shareImage(uri: string, fileName: string): Promise<'offered' | 'downloaded'> {
  // On iOS the capture is a bare path.
  const url = uri.startsWith('/') ? `file://${uri}` : uri;
  await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: fileName });
  return 'offered';
}
