import {
  amendmentLimit,
  nextCaseState,
  type Case,
  type CaseRole,
  type SafetyKind,
} from '@couple-verdict/contract';
import type { Db } from '../../../platform/database/database';
import { ApiError } from '../../../platform/http/apiError';
import { findCaseFile, lockCaseFileAs, type CaseFile } from './caseFile';
import { disclosureOf, noticeFor } from './disclosures';

/** `masked` hides phone numbers, addresses and handles. */
export type Sight = 'whole' | 'masked' | 'none';

/** What one user may see of a case and do with it. Routes and the socket all ask here. */
export interface Standing {
  file: CaseFile;
  role: CaseRole;
  /** The notice for their own words. */
  notice: SafetyKind | null;
  /** They told of abuse, so they see no share of fault. */
  isProtected: boolean;
  sees: {
    /** The story, its quotes, the owner's juror number, and all that was made from it alone. */
    ownerSide: Sight;
    answer: Sight;
    /** The title, the labels, and all that was made from both statements. */
    common: Exclude<Sight, 'none'>;
  };
  can: Case['can'];
}

/** A case steps out of view while an amendment is heard, so no vote falls on a ruling that is going. */
export function isInPublicView({ visibility, hidden, first, state }: CaseFile): boolean {
  return visibility === 'public' && !hidden && first !== null && state !== 'judging';
}

function isOpenToAmendment({ state, first, voteCount, amendment, story }: CaseFile): boolean {
  if (state !== 'judged' || !first || voteCount > 0 || amendment?.state === 'added') return false;
  const { min, max } = amendmentLimit(story.text);
  return min <= max;
}

/** A disclosure in their words counts as consent withheld, and nobody else can tell the two apart. */
export function partnerAgrees({ answer }: CaseFile): boolean {
  return answer !== null && answer.mayPublish && !answer.safetyKind;
}

/** Whether jurors get the partner's words, and all that was drawn from them, with the case. */
export function isAnswerForJurors(file: CaseFile): boolean {
  return file.second !== null && partnerAgrees(file);
}

function roleOf(file: CaseFile, userId: string): CaseRole | null {
  if (userId === file.ownerId) return 'owner';
  if (userId === file.answer?.authorId) return 'partner';
  return isInPublicView(file) ? 'juror' : null;
}

function sightsOf(file: CaseFile, role: CaseRole): Standing['sees'] {
  switch (role) {
    case 'owner':
      return { ownerSide: 'whole', answer: file.second ? 'whole' : 'none', common: 'whole' };
    case 'partner':
      return {
        ownerSide: isInPublicView(file) ? 'masked' : 'none',
        answer: 'whole',
        common: 'whole',
      };
    case 'juror':
      return {
        ownerSide: 'masked',
        answer: isAnswerForJurors(file) ? 'masked' : 'none',
        common: 'masked',
      };
  }
}

/** Null when the case does not exist for this user. */
export function standingOf(file: CaseFile | undefined, userId: string): Standing | null {
  const role = file && roleOf(file, userId);
  if (!role) return null;
  const { answer, first, second, state } = file;
  const side = ({ owner: 'A', partner: 'B', juror: null } as const)[role];
  const notice = side && noticeFor(file, side);
  // Only one's own disclosure changes what one can do. The other's must not show.
  const takesPart = side !== null && disclosureOf(file, side) !== 'abuse';
  const isOwner = role === 'owner';
  return {
    file,
    role,
    notice,
    isProtected: notice === 'abuse',
    sees: sightsOf(file, role),
    can: {
      retry: takesPart && state === 'failed',
      amend: takesPart && isOwner && isOpenToAmendment(file),
      invite: takesPart && isOwner && nextCaseState(state, 'invited') !== null,
      replay: takesPart && state !== 'judging' && (isOwner ? first : second) !== null,
      vote: role === 'juror' && userId !== answer?.formerAuthorId,
      publish: isOwner && !notice && (!answer || second !== null),
    },
  };
}

export function requireStanding(file: CaseFile | undefined, userId: string): Standing {
  const standing = standingOf(file, userId);
  if (!standing) throw new ApiError('notFound');
  return standing;
}

export async function openCase(db: Db, caseId: string, userId: string): Promise<Standing> {
  return requireStanding(await findCaseFile(db, caseId), userId);
}

/** Opens a case to change it, and holds its lock until the transaction ends. */
export async function lockCase(
  tx: Db,
  caseId: string,
  userId: string,
  allowed: CaseRole[],
): Promise<Standing> {
  const standing = requireStanding(await lockCaseFileAs(tx, caseId, userId), userId);
  if (!allowed.includes(standing.role)) throw new ApiError('forbidden');
  return standing;
}
