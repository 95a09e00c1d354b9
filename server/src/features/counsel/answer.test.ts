import { LIMITS, TEXT_LIMITS } from '@couple-verdict/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createScriptedModel } from '../../model/scriptedModel';
import { languageOf } from '../../text/language';
import { writeAnswer } from './answer';
import { estimateTokens, MEMORY_TOKENS, transcriptOf } from './memory';
import { WORDING } from './prompts';

const EMPATHY = ' a tiring week.';

function answerTo(heard: string, ...lines: string[]) {
  const model = createScriptedModel({
    counsel: () => (lines.length > 1 ? lines.shift() : lines[0]),
  });
  return writeAnswer(model, { earlier: [], latest: { heard, safetyKind: null, answer: null } });
}

describe('an answer', () => {
  it.each([
    ['He owes me $300.', EMPATHY, ' do not confront him. Ask for the $300 by text.'],
    ['곧 100일인데 걱정돼요.', ' 설레겠어요.', ' 100일에 줄 손편지를 써 보세요.'],
  ])('to %j stands as it was written', async (worry, empathy, advice) => {
    const { first } = WORDING[languageOf(worry)];
    expect(await answerTo(worry, empathy, advice)).toEqual({
      empathy: first.empathy.openings[0] + empathy,
      advice: first.advice.openings[0] + advice,
    });
  });

  it('is asked for again when a character strays from the language', async () => {
    const lines = [' 불안했겠어요.', ' 今天就定个日期吧。', ' 날짜를 정해 보세요.'];
    const { advice } = await answerTo('장거리 연애가 걱정돼요.', ...lines);
    expect(advice).toBe('오늘은 먼저 날짜를 정해 보세요.');
  });

  it.each([' call 1-800-555-0142.', ' forget this shitty week.'])(
    'fails when the model will only say %j',
    async (line) => {
      await expect(answerTo('I feel alone.', EMPATHY, line)).rejects.toMatchObject({
        failure: 'modelFailed',
      });
    },
  );
});

describe('the memory of a thread', () => {
  function longestThread(filler: string) {
    const fill = (length: number) => Array.from(filler.repeat(length)).slice(0, length).join('');
    const exchanges = Array.from({ length: LIMITS.counselTurns }, (_, turn) => ({
      heard: `처음${turn}${fill(TEXT_LIMITS.counselFollowUp.max - 5)}끝${turn}`,
      safetyKind: null,
      answer: { empathy: fill(280), advice: fill(280) },
    }));
    const latest = exchanges.pop()!;
    const transcript = transcriptOf({ earlier: exchanges, latest }, WORDING.ko.speakers);
    return { latest: latest.heard, transcript };
  }

  it('holds the start and end of all ten of the longest Korean messages', () => {
    const { transcript } = longestThread('남자친구와 결혼 이야기를 하다가 마음이 복잡해졌어요. ');
    for (let turn = 0; turn < LIMITS.counselTurns; turn++)
      expect(transcript).toMatch(new RegExp(`: 처음${turn}.{100,}끝${turn}$`, 'm'));
  });

  it('keeps the latest message whole and stays within its budget, whatever the characters', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }), (filler) => {
        const { latest, transcript } = longestThread(filler);
        expect(transcript.endsWith(latest)).toBe(true);
        const memory = transcript.slice(0, transcript.lastIndexOf('\n\n') + 1).trimEnd();
        expect(estimateTokens(memory)).toBeLessThanOrEqual(MEMORY_TOKENS);
      }),
      { seed: 1, numRuns: 15, examples: [['뷁'], ['😀'], ['a']] },
    );
  });
});
