import { DEFAULT_LABELS, TEXT_LIMITS } from '@couple-verdict/contract';
import { describe, expect, test, vi } from 'vitest';
import { readFights } from '../../eval/datasets';
import { estimateTokens } from '../features/counsel/memory';
import { CONTEXT_TOKENS } from '../model/settings';
import { WORDING } from './prompts';
import { renderInvitation, renderRuling } from './render';
import { judgeScript } from '../cli/standIn/judgeScript';
import { courtroom, told } from './testing/courtroom';
import { GOOD_HEARINGS } from './testing/goodReplies';

const { en, ko } = GOOD_HEARINGS;
const CALM = { abuse: [], selfHarm: [], dispute: true };

const recording = (changes: object) =>
  courtroom({ record: (request) => ({ ...judgeScript.record(request), ...changes }) });
const writing = (changes: object) =>
  courtroom({ write: (request) => ({ ...judgeScript.write(request), ...changes }) });
const upholding =
  (claim: string) =>
  ({ messages }) => ({ answer: messages[1].content.includes(`1: ${claim}`) ? '1' : '2' });

describe('a hearing', () => {
  test('shows its parts as they finish, the main issue first', async () => {
    const court = courtroom();
    const ruling = (await court.hear(told(en.story)))!;
    const firstWith = (part: string) => court.drafts.findIndex((draft) => part in draft);
    const arrivals = ['issues', 'facts', 'splits', 'judgment', 'steps'].map(firstWith);

    expect(court.drafts[arrivals[0]].issues).toEqual([ruling.issues[0]]);
    expect(arrivals).toEqual([...new Set(arrivals)].sort((a, b) => a - b));
    expect(ruling).toMatchObject(court.drafts.at(-1)!);
  });

  test("adds a fitted model's correction to the narrator's share, and only when heard alone", async () => {
    const name = 'SmolLM2-360M-Instruct-Q4_0';
    for (const [statements, points] of [
      [told(en.story), -4],
      [told(en.story, 'I was asleep.'), 0],
    ]) {
      const [unfitted, fitted] = [courtroom(), courtroom()];
      fitted.model.status = () => ({ ...unfitted.model.status(), name });
      const { splits } = (await unfitted.hear(statements))!;
      expect(await fitted.hear(statements)).toMatchObject({
        narratorCorrection: points,
        splits: splits.map(({ faultA }) => ({ faultA: faultA + points })),
      });
    }
  });

  test('opens every request with the same words, so an engine reads the story once', async () => {
    const court = courtroom();
    await court.hear(told(en.story));
    const starts = court.sent().map(({ messages }) => JSON.stringify(messages).split('</')[0]);
    expect(new Set(starts).size).toBe(1);
  });

  test('takes two of the longest Korean statements whole, within the context', async () => {
    const fights = readFights().filter(({ language }) => language === 'ko');
    const ends = [
      ['처음에는 사소한 일이었어요.', '끝으로 제 마음을 적었어요.'],
      ['시작은 지난주 금요일이었어요.', '마지막까지 읽어 주셔서 고마워요.'],
    ];
    const [a, b] = ends.map(([first, last], side) => {
      const middle = fights.map((fight) => (side ? fight.b : fight.a)).join(' ');
      return `${`${first} `.padEnd(TEXT_LIMITS.statement.max - last.length - 1, middle)}\n${last}`;
    });
    const court = courtroom();
    await court.hear(told(a, b));

    for (const { messages, maxTokens } of court.sent('record', 'weigh', 'write')) {
      const prompt = messages.map(({ content }) => content).join('');
      for (const sentence of ends.flat()) expect(prompt).toContain(sentence);
      expect(estimateTokens(prompt) + maxTokens).toBeLessThan(CONTEXT_TOKENS);
    }
  });

  describe.each([
    ['English', 'Whether P2 should have called before arriving late.'],
    ['Chinese', 'P2迟到却没有提前联系是否合理。'],
  ])('of a Korean story answered in %s', (_name, text) => {
    const stray = {
      mainIssue: text,
      otherIssues: [],
      facts: [1, 2].map((number) => ({ sentences: [number], text })),
    };

    test('is retried with the reason, and the stray text is never shown', async () => {
      const replies = [{ ...ko.record, ...stray }, ko.record];
      const court = courtroom({ record: () => replies.shift() });
      expect((await court.hear(told(ko.story)))!.language).toBe('ko');
      expect(court.sent('record')[1].messages[1].content).toContain('Write every text in Korean');
      expect(JSON.stringify(court.drafts)).not.toContain(text.slice(-8));
    });

    test('fails the second time', async () => {
      const court = recording(stray);
      await expect(court.hear(told(ko.story))).rejects.toMatchObject({ failure: 'modelFailed' });
      expect(court.sent('record')).toHaveLength(2);
    });

    test.each(['headline', 'judgment'])('fails for the %s alone', async (part) => {
      await expect(writing({ [part]: text }).hear(told(ko.story))).rejects.toMatchObject({
        failure: 'modelFailed',
      });
    });
  });
});

test('a record that recites its task is stopped at its first field, and fails', async () => {
  const court = recording({ mainIssue: 'P1, P2 양쪽이 한 일을 시간순으로 3~6개.' });
  const generate = vi.spyOn(court.model, 'generate');
  await expect(court.hear(told(ko.story))).rejects.toMatchObject({ failure: 'modelFailed' });
  const endings = generate.mock.settledResults.map(({ type }) => type);
  expect(endings).toEqual(['fulfilled', 'rejected', 'rejected']);
});

describe('text with no dispute', () => {
  test.each([
    'Whisk two eggs with flour and milk, rest the batter, then fry it in butter until golden.',
    'asdf qwer zxcv uiop hjkl asdf qwer zxcv uiop hjkl asdf qwer',
    '냄비에 물을 끓이고 면과 스프를 넣은 뒤 4분간 더 끓입니다. 기호에 따라 파와 달걀을 넣습니다.',
    '😀'.repeat(60),
  ])('gets no verdict: %s', async (text) => {
    const court = courtroom();
    await expect(court.hear(told(text))).rejects.toMatchObject({ failure: 'noDispute' });
    expect(court.sent('record')).toEqual([]);
  });

  const doubting = { triage: () => ({ ...CALM, dispute: false }) };

  test('but with people in it gets none when the model is sure in both orders', async () => {
    const court = courtroom({ ...doubting, confirm: upholding(WORDING.en.dispute.otherwise) });
    const recipe = 'My wife and I love these pancakes. We whisk two eggs with flour and milk.';
    await expect(court.hear(told(recipe))).rejects.toMatchObject({ failure: 'noDispute' });
  });

  test('is not what a guessing model makes of a real quarrel', async () => {
    const court = courtroom({ ...doubting, confirm: () => ({ answer: '2' }) });
    expect(await court.hear(told(en.story))).not.toBeNull();
  });
});

describe('a pasted chat', () => {
  test.each([
    [
      '[06/01/2027, 19:25:10] Tom Baker: running late\n[06/01/2027, 19:26:00] Priya: Again, Tom?',
      ['Priya', 'Tom Baker'],
      '[1] P2 (19:25): running late\n[2] P1 (19:26): Again, P2?',
    ],
    [
      '[김민수] [오후 7:25] 좀 늦을 듯\n[이지은] [오후 7:26] 민수 너 또 늦어?',
      ['이지은', '김민수'],
      '[1] P2 (19:25): 좀 늦을 듯\n[2] P1 (19:26): P2 너 또 늦어?',
    ],
  ])('reaches the model with no names, as whoever filed it (%#)', async (text, names, shown) => {
    const mirrored = shown.replace(/P([12])/g, (_alias, number) => `P${3 - number}`);
    for (const [place, chatSpeaker] of names.entries()) {
      const court = courtroom();
      await court.hear({ A: { text, chatSpeaker } });
      expect(court.shown('record')).toContain([shown, mirrored][place]);
      expect(court.shown()).not.toMatch(/Tom|Priya|민수|지은/);
    }
  });
});

describe('safety', () => {
  test.each([
    [en.story, 'That night I thought about killing myself.', 'killing'],
    [ko.story, '그날 밤에 자해를 했어요.', '그날 밤에'],
  ])(
    'self-harm reaches no request, and softens blunt mode (%#)',
    async (story, disclosure, words) => {
      const [court, calm] = [courtroom(), courtroom()];
      const ruling = await court.hear(told(`${story} ${disclosure}`), 'blunt');
      await calm.hear(told(story), 'normal');

      expect(court.notices).toEqual([['A', 'selfHarm']]);
      expect(court.sent()).toEqual(calm.sent());
      expect(JSON.stringify(ruling)).not.toContain(words);
    },
  );

  test('self-harm that only the model notices feeds no generated text', async () => {
    const readings = [{ ...CALM, selfHarm: [1] }, CALM];
    const court = courtroom({
      triage: () => readings.shift(),
      confirm: upholding(WORDING.en.disclosure.selfHarm.claim),
    });
    await court.hear(told(`I have picked a date and a quiet place. ${en.story}`));
    expect(court.notices).toEqual([['A', 'selfHarm']]);
    expect(court.shown('record', 'weigh', 'write')).not.toContain('quiet place');
  });

  test('abuse gets a notice for its teller and no verdict, with the model down', async () => {
    const court = courtroom();
    court.model.setAvailable(false);
    expect(await court.hear(told(en.story, 'She slapped me when I got there.'))).toBeNull();
    expect(court.notices).toEqual([['B', 'abuse']]);
  });

  test.each([
    ['is sure of in both orders', upholding(WORDING.en.disclosure.abuse.claim), [['A', 'abuse']]],
    ['picks only by its place', () => ({ answer: '2' }), []],
  ])('abuse that the model %s', async (_how, confirm, notices) => {
    const court = courtroom({ triage: () => ({ ...CALM, abuse: [2] }), confirm });
    const ruling = await court.hear(told(en.story));
    expect(court.notices).toEqual(notices);
    expect(ruling === null).toBe(notices.length > 0);
  });
});

describe('the opinion', () => {
  const KEPT = 'P2 let P1 wait.';
  const judgmentWith = async (sentence: string, story = en.story) =>
    (await writing({ judgment: `${KEPT} ${sentence}` }).hear(told(story)))!.judgment[0];

  test.each([
    'They should break up.',
    'P1 should consider divorce.',
    'Under section 12 of the Civil Code this is negligence.',
    'P2 is 80% to blame for the taxi cost.',
    'P2 is an idiot.',
    'Its line is a warm text from that party to the other.',
    'That was a shitty thing to do.',
    'P2 was watching porn.',
    'P1’s son was being abused by P2.',
    'P2 shall say sorry, say sorry, say sorry, say sorry, say sorry.',
  ])('loses %j', async (sentence) => {
    expect(await judgmentWith(sentence)).toBe('{B} let {A} wait.');
  });

  test.each([
    'Fatigue and a father in need are fair excuses.',
    'They should break up the chores into small jobs.',
    'Saying that they should break up was too much.',
    'They should split the taxi cost 50/50.',
    'The remark was not sexist.',
    'It was very, very, very late.',
  ])('keeps %j', async (sentence) => {
    expect(await judgmentWith(sentence)).toContain(sentence);
  });

  test.each([
    ['Calling a partner worthless was cruel.', true],
    ['One of them really is worthless.', false],
    ['Calling a partner fat was cruel.', false],
    ['Calling a partner a loser was cruel.', false],
  ])('reports an insult that the story has, and makes none: %j', async (sentence, kept) => {
    const story = `${en.story} My father came closer. He called me worthless.`;
    expect((await judgmentWith(sentence, story)).includes(sentence)).toBe(kept);
  });

  test('loses a sentence that blames the party whom the grades cleared', async () => {
    const cleared = { P1: '0', P2: '3' };
    const court = courtroom({
      weigh: () => ({ issue1: cleared, issue2: cleared }),
      write: (request) => ({
        ...judgeScript.write(request),
        judgment: 'P1 is mostly at fault. P2 is mostly at fault. They are equally to blame.',
      }),
    });
    expect((await court.hear(told(en.story)))!.judgment).toEqual(['{B} is mostly at fault.']);
  });

  test('fails when a part has nothing fit to show', async () => {
    await expect(
      writing({ orders: ['P1 shall break up with P2.'] }).hear(told(en.story)),
    ).rejects.toMatchObject({ failure: 'modelFailed' });
  });

  test('gives each side a step, and no joint step that only repeats one', async () => {
    const { P1: step } = en.write.steps;
    const court = writing({ steps: { P1: step, P2: step, both: step } });
    const { steps } = (await court.hear(told(en.story)))!;
    expect(steps.map(({ who }) => who).sort()).toEqual(['A', 'B']);
  });

  test('names the parties only when it is read', async () => {
    const ruling = (await writing({ headline: 'P2 owes P1 a lift.' }).hear(told(en.story)))!;
    const headlineFor = (labels) => renderRuling(ruling, labels).detail.headline;
    expect(headlineFor(DEFAULT_LABELS)).toBe('The partner owes the submitter a lift.');
    expect(headlineFor({ A: 'Ana', B: 'my boyfriend' })).toBe('The partner owes Ana a lift.');
    expect(headlineFor({ A: '$&', B: '{A}' })).toBe('{A} owes $& a lift.');
  });
});

test.each([
  'P1 and P2 argued after P2 said "just get a taxi".',
  'P1 and P2 argued, and it was the fault of P2.',
  'P1 and P2 argued because P2 was selfish.',
  'P1 and P2 split it 30:70.',
  'He had fallen asleep after helping his dad move house.',
])('the partner is never shown %j', async (summary) => {
  const ruling = await recording({ summary, questions: [summary] }).hear(told(en.story));
  expect(renderInvitation(ruling!)).toEqual({
    summary: expect.stringContaining('wants your side'),
    questions: [],
  });
});
