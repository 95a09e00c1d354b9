import type { Case } from '@couple-verdict/contract';
import { discardDraft } from '../../../sync/drafts';

export function amendmentDraftKey(caseId: string): string {
  return `amendment:${caseId}`;
}

export function noteDraftKey(caseId: string, position: number): string {
  return `note:${caseId}:${position}`;
}

/** For a case that leaves this device. */
export function discardCorrectionDrafts({ id, verdict }: Case): void {
  discardDraft(amendmentDraftKey(id));
  verdict?.detail.facts.forEach((_fact, position) => discardDraft(noteDraftKey(id, position)));
}
