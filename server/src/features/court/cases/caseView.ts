import { safetyNotice, serviceDay, type Case, type NoticeReader } from '@couple-verdict/contract';
import { inviteExpiry } from './inviteExpiry';
import { renderDraft } from '../../../judge/render';
import { ratioOf } from '../../../judge/ruling';
import { viewFactNotes } from '../makingUp/factNotes';
import { viewMakingUp } from '../makingUp/view';
import { partyOf, viewOwnTraces } from './party';
import type { CaseFile } from './caseFile';
import { sharedInvitation } from './sharing';
import { answerForOthers } from './disclosures';
import { partnerAgrees, type Standing } from './standing';
import { viewExhibits } from './exhibitView';
import { through, verdictFor, viewLabels, viewVerdict } from './verdictView';

const NOTHING_FOR_JURORS = {
  summary: null,
  mayPublish: null,
  safety: null,
  failure: null,
  progress: null,
  invite: null,
  ticks: null,
  makingUp: null,
  heldWords: null,
  earlierCaseId: null,
  amendment: null,
  factNotes: null,
};
type PartiesOnly = Pick<Case, keyof typeof NOTHING_FOR_JURORS>;

function caseNumber({ createdAt, seq }: CaseFile): string {
  return `${serviceDay(createdAt).slice(0, 4)}-${String(seq).padStart(4, '0')}`;
}

export function titleForOthers(file: CaseFile): string {
  return file.wordingSafetyKind ? caseNumber(file) : file.title;
}

function viewInvite({ invitedAt, state, partnerWantsToTalk }: CaseFile): Case['invite'] {
  if (!invitedAt || state !== 'awaitingPartner') return null;
  return {
    createdAt: invitedAt.toISOString(),
    expiresAt: inviteExpiry(invitedAt).toISOString(),
    wantsToTalk: partnerWantsToTalk,
  };
}

function viewForParty(standing: Standing, reader: NoticeReader): PartiesOnly {
  const { first, failure, hearing, requestsAhead, sharing, amendment } = standing.file;
  const party = partyOf(standing);
  return {
    summary: first && sharedInvitation(first.ruling, sharing).summary,
    // Told sooner, the owner would see it turn when the hearing finds a disclosure.
    mayPublish: standing.sees.answer === 'none' ? null : partnerAgrees(standing.file),
    safety: standing.notice && safetyNotice(standing.notice, reader),
    failure,
    progress: hearing && {
      stage: hearing.stage,
      ahead: requestsAhead,
      draft: hearing.draft ? renderDraft(hearing.draft, viewLabels(standing)) : {},
    },
    invite: viewInvite(standing.file),
    amendment: standing.role === 'owner' ? amendment : null,
    factNotes: viewFactNotes(party),
    ...viewMakingUp(party),
    ...viewOwnTraces(standing),
  };
}

export function viewCase(standing: Standing, reader: NoticeReader): Case {
  const { file, role, sees, can, notice, isProtected } = standing;
  const { id, mode, visibility, state, hidden, replayCount, voteCount, answer, first } = file;
  const labels = viewLabels(standing);
  const verdict = verdictFor(standing);
  // Whatever keeps the answer from a juror, they get a case with version 1 alone.
  const isOneSided = role === 'juror' && answer !== null && sees.answer === 'none';
  return {
    id,
    caseNo: caseNumber(file),
    title: through(sees.common, role === 'owner' ? file.title : titleForOthers(file)),
    story: through(sees.ownerSide, file.story.text),
    partnerStatement:
      answer && through(sees.answer, role === 'partner' ? answer.text : answerForOthers(file)),
    ...viewExhibits(standing),
    labelA: labels.A,
    labelB: labels.B,
    mode,
    visibility: role === 'owner' && notice ? 'private' : visibility,
    state: isOneSided && state !== 'rejudging' ? 'judged' : state,
    role,
    owner: through(sees.ownerSide, file.owner),
    hidden,
    verdict: viewVerdict(standing, verdict),
    firstRatio: answer && first && !isProtected && !isOneSided ? ratioOf(first.ruling) : null,
    ...(role === 'juror' ? NOTHING_FOR_JURORS : viewForParty(standing, reader)),
    can,
    replayCount: isOneSided ? file.firstReplayCount : replayCount,
    voteCount,
    createdAt: file.createdAt.toISOString(),
  };
}
