import { describe, expect, test } from 'vitest';
import type { RecordReply } from './record';
import { courtroom, told } from './testing/courtroom';
import { GOOD_HEARINGS } from './testing/goodReplies';

const { story, record } = GOOD_HEARINGS.en;

async function recording(changes: Partial<RecordReply>) {
  return (await courtroom({ record: () => ({ ...record, ...changes }) }).hear(told(story)))!;
}

test('a sentence stands in one fact only, and each fact keeps its own source', async () => {
  const { facts } = await recording({
    facts: [
      { sentences: [1], text: 'P2 promised a lift. P1 waited.' },
      { sentences: [2], text: 'P1 waited.' },
      { sentences: [3], text: 'P1 waited. P2 was asleep.' },
    ],
  });
  expect(facts).toMatchObject([
    { text: '{B} promised a lift. {A} waited.' },
    { text: '{B} was asleep.', sources: [{ quote: expect.stringContaining('fallen asleep') }] },
  ]);
});

describe("the partner's summary", () => {
  test('stops after one sentence', async () => {
    const summary = 'P1 and P2 disagreed over a lift. P1 then slept elsewhere.';
    expect((await recording({ summary })).summary).toBe('{A} and {B} disagreed over a lift.');
  });

  test.each([
    'P1 and P2 quarrelled because P2 was unfair.',
    "P1 and P2 fell out over P2's lack of respect.",
    'P1 and P2 argued after P2 lied about a lift.',
    'P1 and P2 disagreed, as P2 has taken advantage of P1.',
  ])('is withheld when it says %j', async (summary) => {
    expect((await recording({ summary })).summary).toBe('');
  });
});
