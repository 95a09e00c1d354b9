import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { asErrand } from './locking';

const folder = (): Directory => new Directory(Paths.cache, 'saved');

/** The receiving app may read a file long after the share sheet closes, so it goes only with the account. */
export function discardSavedFiles(): void {
  const saved = folder();
  if (saved.exists) saved.delete();
}

/** Offers it in the share sheet, where it can be saved to the phone's files. */
export async function saveJson(name: string, json: string): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await asErrand(() => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }));
}
