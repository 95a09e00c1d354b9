import type { Case } from '@couple-verdict/contract';
import { counselDraftKey } from '../../../queries/counsel';
import { discardDraft } from '../../../sync/drafts';

export function stepDraftKey(part: 'line' | 'step', verdictId: string, position: number): string {
  return `${part}:${verdictId}:${position}`;
}

export function ruleDraftKey(caseId: string): string {
  return `rule:${caseId}`;
}

/** For a case that leaves this device. */
export function discardMakingUpDrafts({ id, verdict }: Case): void {
  discardDraft(ruleDraftKey(id));
  discardDraft(counselDraftKey(id));
  verdict?.detail.steps.forEach((_step, position) => {
    discardDraft(stepDraftKey('line', verdict.id, position));
    discardDraft(stepDraftKey('step', verdict.id, position));
  });
}
