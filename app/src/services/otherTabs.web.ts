/** Hears what another tab stores under this key. Returns the function that stops it. */
export function watchOtherTabs(key: string, onStored: (json: string | null) => void): () => void {
  const listener = (event: StorageEvent): void => {
    if (event.key === key) onStored(event.newValue);
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
