import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { asErrand } from './locking';

/** Draws a mounted view as a PNG, and gives an address that an `Image` can show. */
export async function captureImage(view: View): Promise<string> {
  // Layout can be reported before the native view exists.
  await new Promise(requestAnimationFrame);
  // iOS's usual way copies the screen, where this view is not shown.
  const uri = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    useRenderInContext: true,
  });
  // On iOS the capture is a bare path.
  return uri.startsWith('/') ? `file://${uri}` : uri;
}

export async function shareImage(
  uri: string,
  fileName: string,
): Promise<'offered' | 'downloadAsked'> {
  await asErrand(() =>
    shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: fileName }),
  );
  return 'offered';
}
