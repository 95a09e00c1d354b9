import fc from 'fast-check';
import { expect, it } from 'vitest';
import { nextCaseState, type CaseEvent, type CaseState } from './caseStates';

it('gives at most two verdicts, the second only after an answer, whatever is tried', () => {
  const tries = fc.array(
    fc.constantFrom('heard', 'hearingFailed', 'invited', 'answered', 'retried'),
    { size: 'medium' },
  );
  fc.assert(
    fc.property(tries, (tried) => {
      let state: CaseState = 'judging';
      const happened: CaseEvent[] = [];
      for (const attempt of tried) {
        const retry = happened.includes('answered') ? 'secondRetried' : 'firstRetried';
        const event = attempt === 'retried' ? retry : attempt;
        const next = nextCaseState(state, event);
        if (next) happened.push(event);
        state = next ?? state;
      }
      const milestones = happened.filter((event) => event === 'heard' || event === 'answered');
      expect(milestones).toEqual(['heard', 'answered', 'heard'].slice(0, milestones.length));
      expect(state === 'final').toBe(milestones.length === 3);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('takes no invite in a final case', () => {
  expect(nextCaseState('final', 'invited')).toBeNull();
});
