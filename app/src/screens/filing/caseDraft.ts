import { cleanText, type NewCase } from '@couple-verdict/contract';
import { discardDraft, readDraft, saveDraft } from '../../services/drafts';
import { randomId } from '../../utils/randomId';

/** A case that is being filed anew has a draft of its own, so it never replaces another. */
export function caseDraftKey(fromCaseId = 'new'): string {
  return `case:${fromCaseId}`;
}

const filingKeyOf = (draftKey: string): string => `${draftKey}:filing`;

export function hasCaseDraft(): boolean {
  const { title = '', story = '' } = readDraft<Partial<NewCase>>(caseDraftKey()) ?? {};
  return cleanText(title + story) !== '';
}

/** Kept beside the draft, so that sending it again after a lost reply or a restart makes one case. */
export function idempotencyKeyFor(draftKey: string): string {
  const key = readDraft<string>(filingKeyOf(draftKey)) ?? randomId();
  saveDraft(filingKeyOf(draftKey), key);
  return key;
}

export function discardCaseDraft(draftKey: string): void {
  discardDraft(draftKey);
  discardDraft(filingKeyOf(draftKey));
}
