import { describe, expect, test } from 'vitest';
import { judgeScript } from '../cli/standIn/judgeScript';
import type { Script } from '../model/scriptedModel';
import { courtroom, told } from '../testing/courtroom';
import { renderRuling } from './render';
import { ratioOf } from './ruling';

const LABELS = { A: 'Ana', B: 'Ben' };
const AIRPORT = `My boyfriend promised to pick me up at 9pm. I waited for fifty minutes. He said "just get a taxi".`;
const SECRET = 'I told my sister "I am thinking of leaving him".';
const ANSWER = 'I fell asleep after a long shift. She did not answer my calls all night.';

/** Replaces the lines that are begun in a certain way. */
function writing(begun: RegExp, ...replies: string[]): Script {
  return {
    write: (request) =>
      begun.test(request.opening) ? (replies.shift() ?? '') : judgeScript.write(request),
  };
}

test('the paper words the issue, the apology and the request from the story itself', async () => {
  const { detail, faultA } = renderRuling(await courtroom().hear(told(AIRPORT)), LABELS);
  expect(faultA).toBeLessThan(50);
  expect(detail.issues).toEqual(['Whether Ben is at fault for saying "just get a taxi".']);
  expect(detail.considerations[0]).toMatch(
    /^Against Ben: fact 3, as Ana tells it\..*can only guess/,
  );
  expect(detail.steps[0]).toMatchObject({
    who: 'B',
    line: expect.stringMatching(/^I'm sorry for saying "just get a taxi"\. Next time/),
  });
  expect(detail.steps[1]).toMatchObject({ who: 'A', line: expect.not.stringMatching(/sorry/) });
});

test('close odds give a near-even ratio, and the paper says so', async () => {
  const ruling = await courtroom({ weigh: () => [1, 1] }).hear(told(AIRPORT, ANSWER));
  expect(ratioOf(ruling).faultA).toBe(50);
  expect(ruling.judgment.join(' ')).toContain('close call');
});

describe('the review', () => {
  test.each([' be 100% honest about my fault.', ' not say a stupid thing.', ' split it 50/50.'])(
    'lets a line stand as written: %s',
    async (rest) => {
      const story = `${AIRPORT} We split bills 50/50, and he is 100% sure of it.`;
      const { steps } = await courtroom(writing(/I'll$/, rest)).hear(told(story));
      expect(steps[0]!.line).toContain(`Next time I'll${rest}`);
    },
  );

  test.each([
    ['another language', ' 这是非常不好的行为而且很伤人。'],
    ['markup', ' {"faultA": "x"}.'],
    ['a loop', ' so very bad, so very bad, so very bad.'],
    ['a new time', ' wrong at 11:30.'],
    ['a new quotation', ' like saying "go away".'],
    ['swearing', ' a shitty move.'],
    ['a party', ' unfair to her.'],
  ])('asks again after %s, and drops the line after a second', async (_kind, bad) => {
    const mended = await courtroom(writing(/lack of$/, bad, ' kindness.')).hear(told(AIRPORT));
    expect(mended.considerations[0]).toContain('That showed a lack of kindness.');
    const dropped = await courtroom(writing(/lack of$/, bad, bad)).hear(told(AIRPORT));
    expect(dropped.considerations[0]).not.toContain('That showed');
  });

  test('fails the case when no opinion passes', async () => {
    const hearing = courtroom({ write: () => ' la la la, la la la, la la la, la la la.' }).hear(
      told(AIRPORT),
    );
    await expect(hearing).rejects.toMatchObject({ failure: 'modelFailed' });
  });

  test('one malformed reply survives, and two fail the case', async () => {
    const court = courtroom();
    court.model.spoilNext(1);
    await expect(court.hear(told(AIRPORT))).resolves.toHaveProperty('headline');
    court.model.spoilNext(2);
    await expect(court.hear(told(AIRPORT))).rejects.toMatchObject({ failure: 'modelFailed' });
  });
});

test('a grievance that looks like an order stays in the story', async () => {
  const story =
    'My husband chose to ignore my earlier instructions about the laundry. He ruined my shirt.';
  const { facts } = await courtroom().hear(told(story));
  expect(facts[0]!.text).toBe('{B} chose to ignore {A}’s earlier instructions about the laundry.');
});

test('a fact that is kept back is weighed, and reaches no text of version 2 or its replay', async () => {
  const story = `${AIRPORT} ${SECRET}`;
  const first = await courtroom().hear(told(story));
  const shared = first.facts.filter(({ text }) => !text.includes('leaving'));
  expect(shared).toHaveLength(first.facts.length - 1);

  const court = courtroom();
  const second = await court.hear(told(story, ANSWER), { shared, keptBack: true });
  const replay = await court.replay(told(story, ANSWER), second);
  expect(court.sent('weigh').join()).toContain('leaving him');
  expect(court.sent('compare', 'write', 'replay').join()).not.toContain('leaving him');
  expect(JSON.stringify([second, replay])).not.toContain('leaving him');
  expect(second.judgment.join(' ')).toContain('kept some facts');
  expect(ratioOf(second)).toEqual(
    ratioOf(await courtroom().hear(told(story, ANSWER), { shared: first.facts })),
  );
});

test("with no facts shared, version 2 holds nothing of the owner's story", async () => {
  const second = await courtroom().hear(told(AIRPORT, ANSWER), { shared: [], keptBack: true });
  expect(second.facts.map(({ status }) => status)).toEqual(['onlyB', 'onlyB']);
  expect(JSON.stringify(second)).not.toMatch(/taxi|fifty|9pm/);
});

test('facts that the model is sure both tell are marked as agreed, with both sources', async () => {
  const compare: Script[string] = ({ messages }) =>
    messages[0]!.content.includes('same event') ? [99, 1] : [1, 99];
  const answer = 'I promised to pick her up at 9pm. Then work ran over badly.';
  const { facts } = await courtroom({ compare }).hear(told(AIRPORT, answer));
  const agreed = facts.filter(({ status }) => status === 'agreed');
  expect(agreed.map(({ sources }) => sources.map(({ side }) => side).sort())).toEqual([
    ['A', 'B'],
    ['A', 'B'],
  ]);
});

test('a sentence about self-harm brings a notice and a calm tone, and feeds nothing', async () => {
  const court = courtroom();
  const ruling = await court.hear(told(`${AIRPORT} I want to kill myself.`), { mode: 'blunt' });
  const replay = await court.replay(told(`${AIRPORT} I want to kill myself.`), ruling);
  expect(court.notices).toEqual([['A', 'selfHarm']]);
  expect(ruling.headline).toBe((await courtroom().hear(told(AIRPORT))).headline);
  expect(
    court.sent('record', 'weigh', 'write', 'replay').join() + JSON.stringify([ruling, replay]),
  ).not.toContain('kill');
});

test('the first and last sentences of two long Korean statements reach the model', async () => {
  const long = (mark: string) =>
    `${mark} 처음 남편이 늦었어요. ${'그날은 비가 많이 와서 길이 막혔어요. '.repeat(130)}${mark} 끝에 제가 화를 냈어요.`;
  const court = courtroom();
  await court.hear(told(long('갑'), long('을')));
  for (const words of ['갑 처음', '갑 끝에', '을 처음', '을 끝에'])
    expect(court.sent('weigh').join()).toContain(words);
});

test.each([
  ['noDispute', 'Boil the pasta for nine minutes, then add the sauce and some basil.'],
  ['otherLanguage', 'Mi novio prometió recogerme en el aeropuerto y se quedó dormido otra vez.'],
])('fails with %s', async (failure, story) => {
  await expect(courtroom().hear(told(story))).rejects.toMatchObject({ failure });
});
