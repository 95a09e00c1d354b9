import * as z from 'zod';

export const caseStateSchema = z.enum([
  'judging',
  'judged',
  'awaitingPartner',
  'rejudging',
  'final',
  'failed',
]);
export type CaseState = z.infer<typeof caseStateSchema>;

export type CaseEvent =
  | 'heard'
  | 'hearingFailed'
  | 'invited'
  | 'answered'
  | 'firstRetried'
  | 'secondRetried'
  | 'amended'
  | 'amendmentFailed';

const TRANSITIONS: Record<CaseState, Partial<Record<CaseEvent, CaseState>>> = {
  judging: { heard: 'judged', hearingFailed: 'failed', amendmentFailed: 'judged' },
  judged: { invited: 'awaitingPartner', amended: 'judging' },
  awaitingPartner: { invited: 'awaitingPartner', answered: 'rejudging' },
  rejudging: { heard: 'final', hearingFailed: 'failed' },
  final: {},
  failed: { firstRetried: 'judging', secondRetried: 'rejudging' },
};

/** Null when the event cannot happen in that state. */
export function nextCaseState(state: CaseState, event: CaseEvent): CaseState | null {
  return TRANSITIONS[state][event] ?? null;
}

export function isBeingHeard(state: CaseState): boolean {
  return nextCaseState(state, 'heard') !== null;
}
