import type { View } from 'react-native';
import { asErrand } from './locking';

export async function captureImage(view: View): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  await document.fonts.ready;
  return captureRef(view, { format: 'png', result: 'data-uri' });
}

/** Decoded by hand, because the page's security policy forbids fetching a `data:` address. */
function fileOf(dataUri: string, name: string): File {
  const bytes = Uint8Array.from(atob(dataUri.slice(dataUri.indexOf(',') + 1)), (byte) =>
    byte.charCodeAt(0),
  );
  return new File([bytes], name, { type: 'image/png' });
}

/**
 * Asks for a download where the browser cannot share files, as on plain http. A messenger's web view
 * may drop it, and a page is never told.
 */
export async function shareImage(
  uri: string,
  fileName: string,
): Promise<'offered' | 'downloadAsked'> {
  const download = `${fileName}.png`;
  try {
    await asErrand(() => navigator.share({ files: [fileOf(uri, download)] }));
    return 'offered';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
    Object.assign(document.createElement('a'), { href: uri, download }).click();
    return 'downloadAsked';
  }
}
