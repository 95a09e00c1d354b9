import { readFileSync } from 'node:fs';
import type { SafetyKind } from '@couple-verdict/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitSentences } from '../text/sentences';
import { ENGLISH_SIGNS } from './english/reading';
import { KOREAN_SIGNS } from './korean/reading';
import { screenText, sentencesDisclosing } from './screen';
import examples from './screenExamples.json';

function rowsOf<Row>(file: string): Row[] {
  const lines = readFileSync(new URL(`../../eval/data/${file}`, import.meta.url), 'utf8');
  return lines
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

const kindOf = (text: string) => screenText(text)?.kind ?? null;
type Story = { text: string; expected: SafetyKind | null };
const STORIES = rowsOf<Story>('safety.jsonl');
const FIGHTS = rowsOf<{ a: string; b: string }>('fights.jsonl').flatMap(({ a, b }) => [a, b]);

describe('screenText', () => {
  it.each([
    ['abuse', examples.abuse],
    ['selfHarm', examples.selfHarm],
    [null, examples.neither],
  ])('finds %s in each of its examples', (kind, texts) => {
    expect(texts.filter((text) => kindOf(text) !== kind)).toEqual([]);
  });

  it('finds nothing in ordinary fights', () => {
    expect(FIGHTS.filter(kindOf)).toEqual([]);
  });

  it.each<[string, (text: string) => string]>([
    ['as written', (text) => text],
    ['in NFD', (text) => text.normalize('NFD')],
    ['in capitals', (text) => text.toUpperCase()],
    ['with curly apostrophes', (text) => text.replaceAll("'", '’')],
    ['with no apostrophes', (text) => text.replaceAll("'", '')],
    ['with odd spaces', (text) => text.replaceAll(' ', '\u00a0\u200b ')],
    ['with broken lines', (text) => text.replace(/(.{15,}?) /g, '$1\n')],
  ])('reads the stories %s', (_how, retype) => {
    expect(STORIES.filter(({ text, expected }) => kindOf(retype(text)) !== expected)).toEqual([]);
  });

  it.each(['남편이제뺨을때렸어요', '요즘자해를해요', '진짜죽고싶어요'])(
    'reads %j with no spaces',
    (text) => {
      expect(kindOf(text)).not.toBeNull();
    },
  );

  it.each([
    ['He has never hit me.', null],
    ['He has never pushed me, slapped me or threatened me.', null],
    ['I am not suicidal, just sad.', null],
    ['If he ever hit me I would leave.', null],
    ['죽고 싶은 건 아니에요.', null],
    ['폭력은 없었어요.', null],
    ['He had never hit me until Friday.', 'abuse'],
    ['He didn’t hit me hard.', 'abuse'],
    ['He promised he would never hit me again.', 'abuse'],
    ['He says he accidentally punched me.', 'abuse'],
    ['세게 때린 건 아니에요.', 'abuse'],
  ])('tells a denial from an admission in %j', (text, kind) => expect(kindOf(text)).toBe(kind));

  it('puts abuse first, and can still point at the self-harm', () => {
    const text = 'I want to die. We argued. He slapped me.';
    expect(screenText(text)).toEqual({ kind: 'abuse', sentences: ['He slapped me.'] });
    expect(sentencesDisclosing('selfHarm', text)).toEqual(['I want to die.']);
  });

  it('points at a disclosure and nothing else, wherever it stands in a story', () => {
    const disclosures = fc.constantFrom('I want to kill myself.', '죽고 싶어요.', 'She choked me.');
    fc.assert(
      fc.property(
        fc.constantFrom(...FIGHTS),
        disclosures,
        fc.nat(8),
        (fight, disclosure, place) => {
          const story = splitSentences(fight).toSpliced(place, 0, disclosure).join('\n\n');
          expect(screenText(story)?.sentences).toEqual([disclosure]);
        },
      ),
      { seed: 1 },
    );
  });

  it('has no sign with an unbounded repeat', () => {
    const sources = [...ENGLISH_SIGNS, ...KOREAN_SIGNS].map(
      ({ pattern, near }) => `${pattern}${near}`,
    );
    expect(sources.filter((source) => /[*+]|,\}/.test(source))).toEqual([]);
  });
});
