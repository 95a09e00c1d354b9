import type { Case, MakingUp, ReconciliationStep } from '@couple-verdict/contract';
import { differenceInDays } from 'date-fns/differenceInDays';
import { isMadeUp } from './caseStatus';
import { OWN_SIDE } from './partyNames';

/** After this long, a case that nobody has closed no longer leads the home screen. */
const OPEN_DAYS = 14;

/** A step as the two have it: in their own words, if one of them reworded it. */
export type CouplesStep = ReconciliationStep &
  MakingUp['steps'][number] & { position: number; done: boolean; canTick: boolean };

export type NextMove =
  | { kind: 'own' | 'together'; step: CouplesStep }
  | { kind: 'rule'; text: string }
  | { kind: 'checkIn' | 'counsel' | 'theirTurn' | 'madeUp' };

export function couplesSteps({ verdict, ticks, makingUp }: Case): CouplesStep[] {
  return (verdict?.detail.steps ?? []).flatMap((step, position) => {
    const [tick, progress] = [ticks?.[position], makingUp?.steps[position]];
    if (!tick || !progress) return [];
    const action = progress.reworded?.text ?? step.action;
    return { ...step, ...tick, ...progress, position, action };
  });
}

export function isCheckInDue({ checkIn }: MakingUp, now: Date): boolean {
  return new Date(checkIn.dueAt) <= now;
}

/** What waits for the reader comes first, then their own step, then the one for the two together. */
export function nextMove(courtCase: Case, now: Date): NextMove | null {
  const { makingUp, role } = courtCase;
  if (!makingUp) return null;
  const { proposedRule, checkIn } = makingUp;
  const side = OWN_SIDE[role];
  if (proposedRule && proposedRule.by !== side) return { kind: 'rule', text: proposedRule.text };
  if (!checkIn.own && isCheckInDue(makingUp, now)) return { kind: 'checkIn' };
  if (checkIn.own?.helped === false) return { kind: 'counsel' };
  if (isMadeUp(courtCase)) return { kind: 'madeUp' };
  const open = couplesSteps(courtCase).filter(({ done }) => !done);
  const step = open.find(({ who }) => who === side) ?? open.find(({ who }) => who === 'both');
  return step ? { kind: step.who === side ? 'own' : 'together', step } : { kind: 'theirTurn' };
}

export interface OpenCase {
  courtCase: Case;
  move: NextMove;
}

/** Of cases listed newest first, the first that needs the reader, or else the first still open. */
export function leadingCase(cases: Case[], now: Date): OpenCase | undefined {
  const open = cases.flatMap((courtCase) => {
    const move = nextMove(courtCase, now);
    if (!move || !courtCase.verdict || move.kind === 'madeUp') return [];
    const isRecent = differenceInDays(now, courtCase.verdict.createdAt) < OPEN_DAYS;
    return isRecent || move.kind === 'rule' ? { courtCase, move } : [];
  });
  return open.find(({ move }) => move.kind !== 'theirTurn') ?? open[0];
}
