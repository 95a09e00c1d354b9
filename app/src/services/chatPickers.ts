import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { asErrand } from './locking';
import { formPartOf, takeBytes } from './pickedFiles';

/** Android's messengers often give an export no type of its own. */
const EXPORT_TYPES = [
  'text/*',
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

interface PickedFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

/** Null when the user picks nothing. */
export async function pickChatFile(): Promise<PickedFile | null> {
  const { assets } = await asErrand(() => getDocumentAsync({ type: EXPORT_TYPES, base64: false }));
  const [asset] = assets ?? [];
  return asset ? { size: asset.size ?? 0, bytes: () => takeBytes(asset) } : null;
}

/** In the order of picking. A browser may give more than `most`. */
export async function pickScreenshots(
  most: number,
): Promise<{ sizes: number[]; images: FormData } | null> {
  const { assets } = await asErrand(() =>
    launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: most,
      // The server reads no HEIC.
      preferredAssetRepresentationMode: Representation.Compatible,
    }),
  );
  if (!assets) return null;
  const images = new FormData();
  for (const asset of assets) images.append('images', formPartOf(asset));
  return { sizes: assets.map(({ fileSize = 0 }) => fileSize), images };
}
