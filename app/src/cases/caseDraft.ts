import { cleanText, type NewCase } from '@couple-verdict/contract';
import { useDraft } from '../sync/drafts';

/** A case that is being filed anew has a draft of its own, so it never replaces another. */
export function caseDraftKey(fromCaseId = 'new'): string {
  return `case:${fromCaseId}`;
}

export function useHasCaseDraft(): boolean {
  const [{ title = '', story = '', exhibit }] = useDraft<Partial<NewCase>>(caseDraftKey(), {});
  return cleanText(title + story) !== '' || Boolean(exhibit);
}
