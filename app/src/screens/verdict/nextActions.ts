import type { Case } from '@couple-verdict/contract';
import { caseStatus, isLinkExpired } from '../../cases/caseStatus';

export type CaseAction = 'retry' | 'refile' | 'erase' | 'invite' | 'vote' | 'makeUp';

/** What the reader would do next, best first. The first is the button at the screen's foot. */
export function nextActions(courtCase: Case): CaseAction[] {
  const { role, can, verdict, firstRatio, invite } = courtCase;
  const status = caseStatus(courtCase);
  if (role === 'juror') return ['vote'];
  if (courtCase.heldWords && !verdict) return [];
  if (role === 'partner' && courtCase.safety?.kind === 'abuse')
    return can.retry ? ['erase', 'retry'] : ['erase'];
  if (status === 'notHeard') return ['refile'];
  if (status === 'noDispute') return ['refile', 'retry'];
  if (status === 'otherLanguage') return ['refile'];
  if (can.retry) return firstRatio ? ['retry'] : ['retry', 'refile'];
  if (can.invite && (!invite || isLinkExpired(courtCase))) return ['invite'];
  return verdict && status !== 'madeUp' ? ['makeUp'] : [];
}
