import type { Case, MakingUp } from '@couple-verdict/contract';
import { addDays } from 'date-fns/addDays';
import { finalCase, makingUp, sampleVerdict } from '../../testing/sampleCases';
import { caseStatus } from './caseStatus';
import { leadingCase, nextMove } from './nextMove';
import { doneLabel, dueLabel } from './stepDates';

const now = new Date();
const answer = (helped: boolean) => ({ helped, answeredAt: now.toISOString() });
const checkIn = (own: MakingUp['checkIn']['own']) => ({
  checkIn: { dueAt: now.toISOString(), own, other: null },
});

/** The steps are the partner's, the owner's and a joint one. */
function ownersCase(done: number[], changes: Partial<MakingUp> = {}, daysOld = 0): Case {
  return finalCase({
    verdict: sampleVerdict({ version: 2, createdAt: addDays(now, -daysOld).toISOString() }),
    ticks: [0, 1, 2].map((position) => ({ done: done.includes(position), canTick: true })),
    makingUp: makingUp('A', changes),
  });
}

test.each([
  ['own', ownersCase([])],
  ['together', ownersCase([1])],
  ['theirTurn', ownersCase([1, 2])],
  ['madeUp', ownersCase([0, 1, 2])],
  ['own', ownersCase([], { proposedRule: { text: 'We text first.', by: 'A' } })],
  ['rule', ownersCase([], { proposedRule: { text: 'We text first.', by: 'B' } })],
  ['checkIn', ownersCase([0, 1, 2], checkIn(null))],
  ['counsel', ownersCase([0, 1, 2], checkIn(answer(false)))],
  ['madeUp', ownersCase([], checkIn(answer(true)))],
])('the next move is %s', (kind, courtCase) => {
  expect(nextMove(courtCase, now)?.kind).toBe(kind);
});

test('a reader whom it did not help has not made up, whatever is ticked', () => {
  expect(caseStatus(ownersCase([0, 1, 2], checkIn(answer(false))))).toBe('final');
});

test('home leads with a case that needs the reader, and lets go of closed and old ones', () => {
  const [closed, waiting, open] = [ownersCase([0, 1, 2]), ownersCase([1, 2]), ownersCase([])];
  expect(leadingCase([closed, waiting, open], now)?.courtCase).toBe(open);
  expect(leadingCase([closed, waiting], now)?.courtCase).toBe(waiting);
  expect(leadingCase([closed, ownersCase([], checkIn(null), 30)], now)).toBeUndefined();
});

test('dates follow the reader’s calendar, and not the hours that have passed', () => {
  const lateOnWednesday = new Date(2027, 0, 13, 23, 50);
  const on = (day: number) => new Date(2027, 0, day, 0, 10).toISOString();
  expect([13, 14, 19, 20, 12, 11, 6].map((day) => dueLabel(on(day), lateOnWednesday))).toEqual([
    'Today',
    'Tomorrow',
    'By Tuesday',
    'By January 20',
    'From yesterday, and not too late',
    'From Monday, and not too late',
    'From January 6, and not too late',
  ]);
  expect(doneLabel(null, lateOnWednesday)).toBe('Done');
});
