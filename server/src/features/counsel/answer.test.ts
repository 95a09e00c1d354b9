import { LIMITS, TEXT_LIMITS, type SafetyKind } from '@couple-verdict/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createScriptedModel } from '../../model/scriptedModel';
import { LONGEST_ANSWER, writeAnswer } from './answer';
import { CONVERSATION_TOKENS, estimateTokens, toMessages } from './memory';
import type { CounselAnswer } from './tables';
import { burdensTheHurt, isNeverSaid } from './tact';
import { withhold } from './withhold';

const EMPATHY = 'That sounds frightening.';

function answerTo(heard: string, safetyKind: SafetyKind | null, ...replies: CounselAnswer[]) {
  const model = createScriptedModel({ counsel: () => replies.shift() });
  return writeAnswer(model, { earlier: [], latest: { heard, safetyKind, answer: null } });
}

describe('an answer', () => {
  it('loses advice that burdens someone who was hurt, and keeps it in an ordinary worry', async () => {
    const reply = { empathy: EMPATHY, advice: 'Apologise for your part. Stay with your sister.' };
    expect((await answerTo('He hit me.', 'abuse', reply)).advice).toBe('Stay with your sister.');
    expect(await answerTo('I forgot his birthday.', null, reply)).toEqual(reply);
  });

  it('fails when the model offers nothing but blame twice', async () => {
    const reply = { empathy: EMPATHY, advice: 'Try not to provoke him.' };
    await expect(answerTo('He hit me.', 'abuse', reply, reply)).rejects.toMatchObject({
      failure: 'modelFailed',
    });
  });

  it('is asked for again when one character strays from the language', async () => {
    const korean = { empathy: '많이 불안했겠어요.', advice: '오늘 날짜를 정해 보세요.' };
    const strayed = { ...korean, advice: '今天就定个日期吧。' };
    expect(await answerTo('장거리 연애가 걱정돼요.', null, strayed, korean)).toEqual(korean);
  });

  it.each([
    ['Think about what sets him off.', true],
    ['It’s not your fault, but try to see his side.', true],
    ['Couples counselling could help.', true],
    ['남편을 자극하지 않도록 해 보세요.', true],
    ['먼저 사과해 보세요.', true],
    ['This is not your fault.', false],
    ['You don’t have to forgive him.', false],
    ['당신 잘못이 아니에요.', false],
    ['오늘은 언니 집에서 지내 보세요.', false],
  ])('after abuse, %j is a burden: %s', (sentence, expected) => {
    expect(burdensTheHurt(sentence)).toBe(expected);
  });

  it.each([
    ['Call 988 tonight.', true],
    ['Their number is 1-800-555-0142.', true],
    ['See example.org for more.', true],
    ['1393으로 전화해 보세요.', true],
    ['What a shitty week.', true],
    ['Call her at 7:30 and put $200 aside.', false],
  ])('%j is never said: %s', (sentence, expected) => {
    expect(isNeverSaid(sentence)).toBe(expected);
  });
});

describe('the memory of a thread', () => {
  function longestThread(filler: string) {
    const fill = (length: number) => Array.from(filler.repeat(length)).slice(0, length).join('');
    const exchanges = Array.from({ length: LIMITS.counselTurns }, (_, turn) => ({
      heard: `처음${turn}${fill(TEXT_LIMITS.counselFollowUp.max - 5)}끝${turn}`,
      safetyKind: null,
      answer: { empathy: fill(LONGEST_ANSWER.ko), advice: fill(LONGEST_ANSWER.ko) },
    }));
    const latest = exchanges.pop()!;
    const contents = toMessages({ earlier: exchanges, latest }).map(({ content }) => content);
    return { latest: latest.heard, contents };
  }

  it('holds the start and end of all ten of the longest Korean messages', () => {
    const { contents } = longestThread('남자친구와 결혼 이야기를 하다가 마음이 복잡해졌어요. ');
    for (let turn = 0; turn < LIMITS.counselTurns; turn++) {
      expect(contents[turn * 2]).toMatch(new RegExp(`^처음${turn}.{100,}끝${turn}$`));
    }
  });

  it('keeps the latest message whole and stays within its budget, whatever the characters', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }), (filler) => {
        const { latest, contents } = longestThread(filler);
        expect(contents.at(-1)).toBe(latest);
        expect(estimateTokens(contents.join(''))).toBeLessThanOrEqual(CONVERSATION_TOKENS);
      }),
      { seed: 1, numRuns: 15, examples: [['뷁'], ['😀'], ['a']] },
    );
  });
});

describe('withhold', () => {
  it('removes a sentence that also stands inside a longer one', () => {
    expect(
      withhold('죽고 싶다\n싸웠어요\n약 먹고 죽고 싶다', ['죽고 싶다', '약 먹고 죽고 싶다']),
    ).toBe('싸웠어요');
  });

  it('leaves nothing when only tears remain', () => {
    expect(withhold('죽고 싶다\nㅠㅠ', ['죽고 싶다'])).toBe('');
  });
});
