import type { ReconciliationStep, Rewording, Tick } from '@couple-verdict/contract';
import { ApiError } from '../../../platform/http/apiError';
import { asParty, without, type Acting, type Party } from './party';
import { saveJoint, saveOther, saveOwn, tellBoth } from './records';
import { writeScreened } from './screening';
import type { StepPlace } from './tables';
import { canTick, isOwnStep, rewordingAt, tickAt } from './view';

function stepAt({ verdict }: Party, { verdictId, position }: StepPlace): ReconciliationStep {
  if (verdictId !== verdict.id) throw new ApiError('wrongState');
  const step = verdict.detail.steps[position];
  if (!step) throw new ApiError('notFound');
  return step;
}

export function tickStep(
  acting: Acting,
  position: number,
  { done, verdictId }: Tick,
): Promise<void> {
  return asParty(acting, async (tx, party) => {
    const place = { verdictId: verdictId ?? party.verdict.id, position };
    if (!canTick(party, stepAt(party, place))) throw new ApiError('forbidden');
    const tick = tickAt(party, place) ?? { ...place, doneAt: acting.services.now().toISOString() };
    const others = without(place, party.joint?.doneSteps);
    await saveJoint(tx, party, { doneSteps: done ? [...others, tick] : others });
    await tellBoth(tx, party);
  });
}

export function rewordStep(
  acting: Acting,
  position: number,
  { verdictId, text, basedOn }: Rewording,
): Promise<void> {
  const place = { verdictId, position };
  return writeScreened(acting, {
    text,
    admit(party) {
      const step = stepAt(party, place);
      if (!isOwnStep(party, step)) throw new ApiError('forbidden');
      return [step.action, rewordingAt(party, place)?.text];
    },
    async save(tx, party) {
      const current = rewordingAt(party, place);
      if (current?.text === text) return;
      if (current && current.by !== party.side && current.text !== basedOn)
        throw new ApiError('editConflict');
      const isJudges = text === null || text === stepAt(party, place).action;
      const others = without(place, party.own?.rewordings);
      await saveOwn(tx, party, { rewordings: isJudges ? others : [...others, { ...place, text }] });
      await saveOther(tx, party, { rewordings: without(place, party.other?.rewordings) });
      await tellBoth(tx, party);
    },
  });
}
