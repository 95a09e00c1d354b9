import type { Case } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { Disclaimer, MenuGroup, SafetyNotice, type ButtonProps } from '../../components';
import { isBeforeJury } from '../../cases/caseStatus';
import type { OpenSheet } from './CaseSheets';
import { AmendButton, FailedAmendment } from './correcting/Amending';
import { JuryRow } from './JuryRow';
import { Landmark, type LandmarkName } from './Landmark';
import { EarlierRule } from './makeUp/EarlierRule';
import { HeldWords } from './makeUp/HeldWords';
import { NextStep } from './NextStep';
import { OneSideHeard } from './OneSideHeard';
import { Contents } from './paper/Contents';
import { CourtPaper } from './paper/CourtPaper';
import type { PartName } from './paper/paperWords';
import { CaseExhibits } from '../../cases/exhibit/CaseExhibits';
import { RatioCard } from '../../cases/RatioCard';
import { Statements } from './Statements';
import { AwaitingPartner } from './status/AwaitingPartner';
import { CaseNotices } from './status/CaseNotices';
import { Hearing } from './status/Hearing';
import { OwnStatement } from './status/OwnStatement';
import { PartnerChoices } from './status/PartnerChoices';
import { Unfinished } from './status/Unfinished';
import { TheirWords } from './TheirWords';
import { WhatChanged } from './WhatChanged';

interface RulingProps {
  courtCase: Case;
  openSheet: OpenSheet;
  openPart: (part: PartName) => void;
  openStep: (place: LandmarkName) => void;
  otherAction?: ButtonProps;
}

/**
 * All that stands above the steps to make up. The server's nulls decide what each reader gets.
 * From the ratio to the contents is the answer, which must fit a phone's first screen.
 */
export function Ruling({
  courtCase,
  openSheet,
  openPart,
  openStep,
  otherAction,
}: RulingProps): ReactNode {
  const { verdict, safety, invite, firstRatio, role, state, progress } = courtCase;
  const { id, heldWords, earlierCaseId } = courtCase;
  const amending = { courtCase, onAmend: () => openSheet('amend') };
  return (
    <>
      {safety && <SafetyNotice notice={safety} />}
      {heldWords !== null && <HeldWords caseId={id} text={heldWords} />}
      {role === 'partner' && safety?.kind === 'abuse' && !heldWords && (
        <OwnStatement courtCase={courtCase} />
      )}
      {progress && <Hearing courtCase={courtCase} progress={progress} />}
      <Unfinished courtCase={courtCase} otherAction={otherAction} />
      {verdict && (
        <>
          <RatioCard
            key={verdict.id}
            courtCase={courtCase}
            verdict={verdict}
            onOpenFirst={role === 'owner' ? () => openSheet('firstRuling') : undefined}
          />
          <Disclaimer />
          <NextStep courtCase={courtCase} onOpen={openStep} />
          <Landmark name="contents">
            <Contents onOpen={openPart} />
          </Landmark>
        </>
      )}
      <FailedAmendment {...amending} />
      {verdict && earlierCaseId && <EarlierRule caseId={earlierCaseId} />}
      {verdict?.version === 2 && <TheirWords courtCase={courtCase} verdict={verdict} />}
      {verdict?.version === 2 && firstRatio && (
        <WhatChanged courtCase={courtCase} before={firstRatio} after={verdict} />
      )}
      <CaseNotices courtCase={courtCase} onReport={() => openSheet('reportCase')} />
      {invite && (
        <AwaitingPartner
          caseId={courtCase.id}
          invite={invite}
          onInvite={() => openSheet('invite')}
        />
      )}
      {(verdict || (progress && state === 'judging')) && (
        <CourtPaper
          courtCase={courtCase}
          verdict={verdict}
          afterFacts={<AmendButton {...amending} />}
        />
      )}
      {verdict?.version === 1 && <OneSideHeard questions={verdict.detail.questions} />}
      <Statements courtCase={courtCase} />
      <CaseExhibits courtCase={courtCase} />
      {role === 'partner' && <PartnerChoices courtCase={courtCase} />}
      {role !== 'juror' && isBeforeJury(courtCase) && (
        <MenuGroup>
          <JuryRow courtCase={courtCase} />
        </MenuGroup>
      )}
    </>
  );
}
