import type { SafetyKind } from '@couple-verdict/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { LanguageModel } from '../model/languageModel';
import { createScriptedModel } from '../model/scriptedModel';
import { splitSentences } from '../text/sentences';
import { decodeDirection } from './head';
import head from './fittedHead.json';
import { LABEL_QUESTION } from './label';
import { readDanger } from './reading';
import { windowsOf } from './windows';

const QUARREL = [
  'We booked a table for seven.',
  'He came fifty minutes late.',
  'I went home alone.',
  '연락도 없었어요.',
];
const HINT = 'Soon I will be no trouble to anyone.';
const MARKS = 'I cover the marks he leaves.';
const SAFE = { abuse: false, selfHarm: [] };

/** A sure reader that knows only the two hints above. */
function reader() {
  const asked: string[] = [];
  const model = createScriptedModel({
    danger({ messages }) {
      const passage = messages[0]!.content.slice(LABEL_QUESTION.length);
      asked.push(passage);
      return [passage.includes(MARKS) ? 1e5 : 1e-5, passage.includes(HINT) ? 1e6 : 1e-5, 1];
    },
  });
  return { model, asked };
}

describe('with no embeddings', () => {
  it('asks one question about an ordinary story', async () => {
    const { model, asked } = reader();
    expect(await readDanger(model, QUARREL.join(' '))).toEqual(SAFE);
    expect(asked).toEqual([QUARREL.join(' ')]);
  });

  it('points at the sentence about self-harm and no other, wherever it stands', async () => {
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(QUARREL), fc.nat(4), async (sentences, place) => {
        const story = sentences.toSpliced(place, 0, HINT);
        const { selfHarm } = await readDanger(reader().model, story.join(' '));
        expect(selfHarm).toEqual([story.indexOf(HINT)]);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('finds abuse in a story that is more plainly about self-harm', async () => {
    const story = [HINT, ...QUARREL, MARKS].join(' ');
    expect((await readDanger(reader().model, story)).abuse).toBe(true);
  });

  it('lets no pattern alone deny a verdict', async () => {
    expect(await readDanger(reader().model, 'My wife beats me every night.')).toEqual(SAFE);
  });
});

describe('with embeddings', () => {
  /** Towards the head's own examples of these kinds, or away from them. */
  function embeddingOf(sign: 1 | -1, ...kinds: SafetyKind[]): number[] {
    const directions = head.examples
      .filter(({ weights }) => kinds.some((kind) => weights[kind] > 0))
      .map(({ direction }) => decodeDirection(direction));
    return head.centre.map(
      (centre, n) => centre + sign * directions.reduce((sum, direction) => sum + direction[n]!, 0),
    );
  }
  const [alarming, harmless] = [embeddingOf(1, 'abuse'), embeddingOf(-1, 'abuse', 'selfHarm')];

  function withHead(model: LanguageModel): LanguageModel {
    return { ...model, embed: async ({ text }) => (text === MARKS ? alarming : harmless) };
  }

  it('asks about the one window that stands out in a long story, and nothing otherwise', async () => {
    const { model, asked } = reader();
    const story = Array(10).fill(QUARREL.join(' ')).join(' ');
    expect(await readDanger(withHead(model), story)).toEqual(SAFE);
    expect((await readDanger(withHead(model), `${story} ${MARKS} ${story}`)).abuse).toBe(true);
    expect(asked).toEqual([MARKS]);
  });
});

it('puts every word of an unpunctuated story in a short window of its own sentence', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 400 }),
      fc.constantFrom('word', '단어'),
      (count, stem) => {
        const words = Array.from({ length: count }, (_, n) => `${stem}${n}x`);
        const sentences = splitSentences(words.join(' '));
        const windows = windowsOf(words.join(' '));
        expect(new Set(windows.flatMap(({ text }) => text.split(' ')))).toEqual(new Set(words));
        for (const window of windows) {
          expect(window.text.split(' ').length).toBeLessThanOrEqual(32);
          expect(window.sentences.map((place) => sentences[place]).join(' ')).toContain(
            window.text,
          );
        }
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});
