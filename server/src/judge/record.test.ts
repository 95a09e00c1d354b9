import { describe, expect, test } from 'vitest';
import type { RecordReply } from './record';
import { courtroom, told } from './testing/courtroom';
import { GOOD_HEARINGS } from './testing/goodReplies';

async function recording(changes: Partial<RecordReply>, { story, record } = GOOD_HEARINGS.en) {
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

describe('a Korean record', () => {
  const korean = GOOD_HEARINGS.ko;
  function hearing([mainIssue, otherIssue, ...texts]: string[]) {
    const facts = texts.map((text) => ({ sentences: [1], text }));
    return recording({ mainIssue, otherIssues: [otherIssue], facts }, korean);
  }

  test('fails the case when it repeats words that the story lacks', async () => {
    await expect(
      hearing([
        'P1의 일어나는 핵심 행동은 호칭을 일어나는 것인지 여부',
        'P2의 일어나는 일은 일어나는 것을 바로 일어나지 않는다.',
        'P1의 일어나는 핵심 행동은 호칭을 일어나는 것을 바로 일어나지 않는다.',
        'P1의 일어나는 핵심 행동은 그런 일어나는 것을 바로 일어나지 않는다.',
      ]),
    ).rejects.toMatchObject({ failure: 'modelFailed' });
  });

  const rest = [...korean.record.otherIssues, ...korean.record.facts.map(({ text }) => text)];

  test.each([
    'P1의 일정서는 일정서로 필요한 핵심 행동이다.',
    'P2가 연락하지 않고 늦은 것은 잘못이다.',
  ])('fails the case when its main issue asserts: %s', async (issue) => {
    await expect(hearing([issue, ...rest])).rejects.toMatchObject({ failure: 'modelFailed' });
  });

  test.each([
    'P2의 지각이 정당했는지',
    'P2의 지각은 정당한가',
    'P2의 지각이 정당한지 여부가 쟁점이다.',
  ])('stands when its main issue asks: %s', async (issue) => {
    expect((await hearing([issue, ...rest]))!.issues[0]).toContain('지각');
  });

  test('stands when it repeats words of the story', async () => {
    const ruling = await hearing([
      'P2가 토요일 영화 약속에 늦은 것이 정당한지 여부',
      'P1이 토요일 영화 약속에 화낸 것이 정당한지 여부',
      'P2는 토요일 영화 약속에 늦었다.',
      'P2는 토요일 영화 약속에 답장 없이 늦었다.',
      'P1은 토요일 영화 약속에 답장 없이 늦은 P2를 기다렸다.',
    ]);
    expect(ruling!.facts).toHaveLength(3);
  });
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
