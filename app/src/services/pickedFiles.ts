import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

/** The picker's copy of a whole chat does not stay in the app's cache. */
export async function takeBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  try {
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}

/** React Native's `FormData` takes a file by its address, which the DOM's types do not know. */
export function formPartOf({ uri, mimeType = 'image/png' }: ImagePickerAsset): Blob {
  return { uri, type: mimeType, name: 'screenshot' } as unknown as Blob;
}
