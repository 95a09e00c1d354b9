const DOWNLOAD_START_MS = 60_000;

/** A download belongs to the browser. */
export function discardSavedFiles(): void {}

export async function saveJson(name: string, json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
