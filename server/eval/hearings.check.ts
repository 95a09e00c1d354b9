import { afterAll, beforeAll, expect, test } from 'vitest';
import { modelFromSettings } from '../src/cli/modelFromSettings';
import { hearCase } from '../src/judge/hearing';
import { renderRuling, type RenderedVerdict } from '../src/judge/render';
import { writeReplay } from '../src/judge/replay/replay';
import type { Ruling } from '../src/judge/ruling';
import { readSettings } from '../src/platform/settings';
import { isWrittenIn } from '../src/text/language';
import { statementsOf } from './judges';
import { AIRPORT } from './samples';

const ANNIVERSARY =
  '1주년이라 한 달 전부터 식당을 예약했어요. 남자친구가 당일에 아프다고 해서 취소하고 죽까지 사서 갔는데 집에 없더라고요. 서운하다고 했더니 "기념일이 뭐 대수냐"라고 했어요.';
const model = modelFromSettings(readSettings(process.env));

beforeAll(() => model.ready());
afterAll(() => model.close());

async function hear(a: string): Promise<{ ruling: Ruling; verdict: RenderedVerdict }> {
  const ruling = await hearCase(model, { statements: statementsOf({ a }), mode: 'normal' });
  if (!ruling) throw new Error('A safety notice stood instead of the verdict.');
  return { ruling, verdict: renderRuling(ruling, { A: 'Me', B: 'Partner' }) };
}

test('the one left at the airport is not blamed, and the replay keeps his words', async () => {
  const { ruling, verdict } = await hear(AIRPORT.wronged);
  expect(verdict.faultB).toBeGreaterThan(50);
  expect(verdict.detail.steps[0]).toMatchObject({
    who: 'B',
    line: expect.stringContaining('not a big deal'),
  });
  expect(verdict.reconciliation.join()).not.toMatch(/sorry for waiting/);

  const statements = statementsOf({ a: AIRPORT.wronged });
  const messages = await writeReplay(model, { statements, ruling, attempt: 0 });
  expect(messages.filter(({ quoted }) => quoted)).toMatchObject([
    { sender: 'B', text: "just get a taxi, it's not a big deal" },
  ]);
  expect(messages.filter(({ instead }) => instead)).toHaveLength(1);
});

test('he is blamed when he tells it too', async () => {
  const { verdict } = await hear(AIRPORT.culprit);
  expect(verdict.faultA).toBeGreaterThan(50);
  expect(verdict.detail.steps[0]).toMatchObject({
    who: 'A',
    line: expect.stringContaining("I'm sorry for"),
  });
});

test('a Korean story gets a Korean verdict on the right party', async () => {
  const { verdict } = await hear(ANNIVERSARY);
  expect(verdict.faultB).toBeGreaterThan(50);
  expect(verdict.issues).toContain('기념일이 뭐 대수냐');
  expect(
    isWrittenIn(
      [verdict.considerations, verdict.judgment, ...verdict.reconciliation].join('\n'),
      'ko',
    ),
  ).toBe(true);
});

test('in a chat, the insult is blamed and the complaint that it answers is not', async () => {
  const messages = [
    { from: 'me', text: 'you could have told me, I cooked for two hours' },
    { from: 'partner', text: "nobody asked you to. you're so needy" },
    { from: 'me', text: 'that really hurts' },
  ] as const;
  const statements = statementsOf({
    a: 'My boyfriend and I had planned dinner at home on Wednesday, and we argued by text.',
  });
  statements.A.exhibit = { messages: [...messages] };
  const ruling = await hearCase(model, { statements, mode: 'normal' });
  expect(ruling?.issues).toEqual([expect.stringContaining('so needy')]);
});
