import type { Case } from '@couple-verdict/contract';
import { renderRuling } from '../../../judge/render';
import type { Party } from '../makingUp/party';
import type { Standing } from './standing';
import { verdictFor, viewLabels, viewVerdict } from './verdictView';

function earlierVerdict(standing: Standing): Party['earlier'] {
  const { file, role } = standing;
  const { first, second, joint } = file;
  if (!first || !second || !joint) return null;
  const steps =
    role === 'owner'
      ? renderRuling(first.ruling, viewLabels(standing)).detail.steps
      : first.ruling.steps.map(({ who }) => ({ who, action: null }));
  return { id: first.id, steps };
}

/** The owner makes up from version 1 and the partner from version 2, while they can read it. */
export function partyOf(standing: Standing): Party | null {
  const { file, role } = standing;
  const { ownerId, second, joint, ownerRecord, partnerRecord } = file;
  const partnerId = (second && file.answer?.authorId) ?? null;
  const id = { owner: ownerId, partner: partnerId, juror: null }[role];
  const verdict = id && viewVerdict(standing, verdictFor(standing));
  if (!verdict) return null;
  const shared = { id, verdict, earlier: earlierVerdict(standing), joint };
  return role === 'owner'
    ? { ...shared, side: 'A', otherId: partnerId, own: ownerRecord, other: partnerRecord }
    : { ...shared, side: 'B', otherId: ownerId, own: partnerRecord, other: ownerRecord };
}

/** What one party reads and the other does not, with a verdict or without. */
export function viewOwnTraces({ file, role }: Standing): Pick<Case, 'heldWords' | 'earlierCaseId'> {
  return role === 'owner'
    ? { heldWords: file.ownerRecord?.heldWords ?? null, earlierCaseId: file.earlierCaseId }
    : { heldWords: file.partnerRecord?.heldWords ?? null, earlierCaseId: null };
}
