import { randomId } from '../utils/randomId';
import { discardDraft, readDraft, saveDraft } from './drafts';

const placeOfKey = (draftKey: string): string => `${draftKey}:sending`;

/** Kept beside the draft, so that sending it again after a lost reply or a restart saves it once. */
export function idempotencyKeyFor(draftKey: string): string {
  const key = readDraft<string>(placeOfKey(draftKey)) ?? randomId();
  saveDraft(placeOfKey(draftKey), key);
  return key;
}

export function discardSentDraft(draftKey: string): void {
  discardDraft(draftKey);
  discardDraft(placeOfKey(draftKey));
}
