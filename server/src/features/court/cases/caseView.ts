import { serviceDay, type Case } from '@couple-verdict/contract';
import { inviteExpiry } from './inviteExpiry';
import { renderDraft } from '../../../judge/render';
import { ratioOf } from '../../../judge/ruling';
import { safetyNotice, type NoticeReader } from '../../../safety/helplines';
import { latestVerdict, type CaseFile } from './caseFile';
import { sharedInvitation } from './sharing';
import { canTick, disclosesAbuse, type Standing } from './standing';
import { through, viewLabels, viewVerdict } from './verdictView';

const NOTHING_FOR_JURORS = {
  summary: null,
  safety: null,
  failure: null,
  progress: null,
  invite: null,
  ticks: null,
};
type PartiesOnly = Pick<Case, keyof typeof NOTHING_FOR_JURORS>;

function caseNumber({ createdAt, seq }: CaseFile): string {
  return `${serviceDay(createdAt).slice(0, 4)}-${String(seq).padStart(4, '0')}`;
}

function viewTicks(standing: Standing): Case['ticks'] {
  const { file, role, ownStatement } = standing;
  const verdict = role === 'owner' ? latestVerdict(file) : file.second;
  if (!verdict || disclosesAbuse(ownStatement)) return null;
  return verdict.ruling.steps.map((step, position) => ({
    done: verdict.doneSteps.includes(position),
    canTick: canTick(standing, step),
  }));
}

function viewForParty(standing: Standing, reader: NoticeReader): PartiesOnly {
  const { first, failure, hearing, requestsAhead, invitedAt, sharing, state } = standing.file;
  const safetyKind = standing.ownStatement?.safetyKind;
  return {
    summary: first && sharedInvitation(first.ruling, sharing).summary,
    safety: safetyKind ? safetyNotice(safetyKind, reader) : null,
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
    ticks: viewTicks(standing),
  };
}

export function viewCase(standing: Standing, reader: NoticeReader): Case {
  const { file, role, sees, can, ownStatement } = standing;
  const { id, mode, visibility, state, hidden, replayCount, voteCount, answer, first } = file;
  const labels = viewLabels(standing);
  return {
    id,
    caseNo: caseNumber(file),
    title: through(sees.common, file.title),
    story: through(sees.ownerSide, file.story.text),
    partnerStatement: answer && through(sees.answer, answer.text),
    labelA: labels.A,
    labelB: labels.B,
    mode,
    visibility,
    state,
    role,
    owner: through(sees.ownerSide, file.owner),
    hidden,
    verdict: viewVerdict(standing, latestVerdict(file)),
    firstRatio: answer && first && !disclosesAbuse(ownStatement) ? ratioOf(first.ruling) : null,
    ...(role === 'juror' ? NOTHING_FOR_JURORS : viewForParty(standing, reader)),
    can,
    replayCount,
    voteCount,
    createdAt: file.createdAt.toISOString(),
  };
}
