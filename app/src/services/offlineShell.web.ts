/** Stores the app's own files, so that it opens offline. Browsers allow that on https and localhost. */
export function keepForOffline(): void {
  // Where it is refused, the app works as it did.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
