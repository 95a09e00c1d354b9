/** A phone runs the app once. */
export function watchOtherTabs(_key: string, _onStored: (json: string | null) => void): () => void {
  return () => undefined;
}
