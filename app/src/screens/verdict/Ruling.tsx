import type { Case } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { Disclaimer, MenuGroup, SafetyNotice, type ButtonProps } from '../../components';
import { isBeforeJury } from '../../cases/caseStatus';
import type { OpenSheet } from './CaseSheets';
import { JuryRow } from './JuryRow';
import { OneSideHeard } from './OneSideHeard';
import { CourtPaper } from './paper/CourtPaper';
import { RatioCard } from '../../cases/RatioCard';
import { Statements } from './Statements';
import { AwaitingPartner } from './status/AwaitingPartner';
import { CaseNotices } from './status/CaseNotices';
import { Hearing } from './status/Hearing';
import { OwnStatement } from './status/OwnStatement';
import { Unfinished } from './status/Unfinished';
import { WhatChanged } from './WhatChanged';

interface RulingProps {
  courtCase: Case;
  openSheet: OpenSheet;
  otherAction?: ButtonProps;
}

/** All that stands above the steps to make up. The server's nulls decide what each reader gets. */
export function Ruling({ courtCase, openSheet, otherAction }: RulingProps): ReactNode {
  const { verdict, safety, invite, firstRatio, role, state, progress } = courtCase;
  return (
    <>
      {safety && <SafetyNotice notice={safety} />}
      {role === 'partner' && safety?.kind === 'abuse' && <OwnStatement courtCase={courtCase} />}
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
        </>
      )}
      <CaseNotices courtCase={courtCase} onReport={() => openSheet('reportCase')} />
      {invite && <AwaitingPartner invite={invite} onInvite={() => openSheet('invite')} />}
      {verdict?.version === 2 && firstRatio && (
        <WhatChanged courtCase={courtCase} before={firstRatio} after={verdict} />
      )}
      {(verdict || (progress && state === 'judging')) && (
        <CourtPaper courtCase={courtCase} verdict={verdict} />
      )}
      {verdict?.version === 1 && <OneSideHeard questions={verdict.detail.questions} />}
      <Statements courtCase={courtCase} />
      {role !== 'juror' && isBeforeJury(courtCase) && (
        <MenuGroup>
          <JuryRow courtCase={courtCase} />
        </MenuGroup>
      )}
    </>
  );
}
