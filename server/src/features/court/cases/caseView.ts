import { safetyNotice, serviceDay, type Case, type NoticeReader } from '@couple-verdict/contract';
import { inviteExpiry } from './inviteExpiry';
import { renderDraft } from '../../../judge/render';
import { ratioOf } from '../../../judge/ruling';
import { viewMakingUp } from '../makingUp/view';
import { partyOf, viewOwnTraces } from './party';
import type { CaseFile } from './caseFile';
import { sharedInvitation } from './sharing';
import { answerForOthers } from './disclosures';
import type { Standing } from './standing';
import { through, verdictFor, viewLabels, viewVerdict } from './verdictView';

const NOTHING_FOR_JURORS = {
  summary: null,
  safety: null,
  failure: null,
  progress: null,
  invite: null,
  ticks: null,
  makingUp: null,
  heldWords: null,
  earlierCaseId: null,
};
type PartiesOnly = Pick<Case, keyof typeof NOTHING_FOR_JURORS>;

function caseNumber({ createdAt, seq }: CaseFile): string {
  return `${serviceDay(createdAt).slice(0, 4)}-${String(seq).padStart(4, '0')}`;
}

export function titleForOthers(file: CaseFile): string {
  return file.wordingSafetyKind ? caseNumber(file) : file.title;
}

function viewForParty(standing: Standing, reader: NoticeReader): PartiesOnly {
  const { first, failure, hearing, requestsAhead, invitedAt, sharing, state } = standing.file;
  return {
    summary: first && sharedInvitation(first.ruling, sharing).summary,
    safety: standing.notice && safetyNotice(standing.notice, reader),
    failure,
    progress: hearing && {
      stage: hearing.stage,
      ahead: requestsAhead,
      draft: hearing.draft ? renderDraft(hearing.draft, viewLabels(standing)) : {},
    },
    invite:
      invitedAt && state === 'awaitingPartner'
        ? { createdAt: invitedAt.toISOString(), expiresAt: inviteExpiry(invitedAt).toISOString() }
        : null,
    ...viewMakingUp(partyOf(standing)),
    ...viewOwnTraces(standing),
  };
}

export function viewCase(standing: Standing, reader: NoticeReader): Case {
  const { file, role, sees, can, notice, isProtected } = standing;
  const { id, mode, visibility, state, hidden, replayCount, voteCount, answer, first } = file;
  const labels = viewLabels(standing);
  const verdict = verdictFor(standing);
  // A juror cannot tell an answer that is kept from them from one that was never heard.
  const isKeptBack = file.second !== null && verdict !== file.second;
  return {
    id,
    caseNo: caseNumber(file),
    title: through(sees.common, role === 'owner' ? file.title : titleForOthers(file)),
    story: through(sees.ownerSide, file.story.text),
    partnerStatement:
      answer && through(sees.answer, role === 'partner' ? answer.text : answerForOthers(file)),
    labelA: labels.A,
    labelB: labels.B,
    mode,
    visibility: role === 'owner' && notice ? 'private' : visibility,
    state: isKeptBack ? 'failed' : state,
    role,
    owner: through(sees.ownerSide, file.owner),
    hidden,
    verdict: viewVerdict(standing, verdict),
    firstRatio: answer && first && !isProtected ? ratioOf(first.ruling) : null,
    ...(role === 'juror' ? NOTHING_FOR_JURORS : viewForParty(standing, reader)),
    can,
    replayCount,
    voteCount,
    createdAt: file.createdAt.toISOString(),
  };
}
