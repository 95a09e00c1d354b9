import type { Case, EarlierStep, SafetyKind, Side, Verdict } from '@couple-verdict/contract';
import type { Caller } from '../../accounts/access';
import type { Db } from '../../../platform/database/database';
import { ApiError } from '../../../platform/http/apiError';
import type { Services } from '../../services';
import type { JointRecord, PartyRecord, StepPlace } from './tables';

/** One of the two, with a verdict to act on. `cases/` decides who is one, and what they may read. */
export interface Party {
  id: string;
  side: Side;
  /** The other party, once both read this verdict and while both are in the case. */
  otherId: string | null;
  verdict: Verdict;
  /** Version 1, once version 2 stands. */
  earlier: { id: string; steps: Omit<EarlierStep, 'doneAt'>[] } | null;
  joint: JointRecord | null;
  own: PartyRecord | null;
  other: PartyRecord | null;
}

/** What making up needs of a case. It lies below `cases/`, so it is handed these. */
export interface Court {
  read(services: Services, caseId: string, caller: Caller): Promise<Case>;
  /** Holds the case's lock. It refuses all but the two, and gives null to one who has no verdict. */
  lock(tx: Db, caseId: string, userId: string): Promise<Party | null>;
  noteDisclosure(tx: Db, caseId: string, side: Side, kind: SafetyKind): Promise<void>;
}

export interface Acting {
  services: Services;
  court: Court;
  caseId: string;
  userId: string;
}

export function asParty<Result>(
  { services, court, caseId, userId }: Acting,
  work: (tx: Db, party: Party) => Promise<Result>,
): Promise<Result> {
  return services.db.transaction(async (tx) => {
    const party = await court.lock(tx, caseId, userId);
    if (!party) throw new ApiError('wrongState');
    return work(tx, party);
  });
}

export function isAt(place: StepPlace): (entry: StepPlace) => boolean {
  return ({ verdictId, position }) => verdictId === place.verdictId && position === place.position;
}

export function without<Entry extends StepPlace>(place: StepPlace, entries: Entry[] = []): Entry[] {
  return entries.filter((entry) => !isAt(place)(entry));
}
