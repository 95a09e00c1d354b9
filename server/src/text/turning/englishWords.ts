import nlp from 'compromise';
import { QUOTATION } from '../quotations';
import type { Role } from './grammar';

export type Form = 'subject' | 'object' | 'possessive' | 'own' | 'reflexive';

export interface Word {
  text: string;
  /** Lower case, with no apostrophe. */
  key: string;
  /** The spaces and punctuation before it. */
  gap: string;
  isQuotation: boolean;
  tags: string[];
  mention?: { who: Role | 'both' | 'other' | 'unsure'; form: Form };
}

const WORD = new RegExp(
  `(${QUOTATION.source})|[\\p{L}\\d]+(?:(?:['’]|-|(?<=\\d)[:.,](?=\\d))[\\p{L}\\d]+)*|$`,
  'giu',
);
const CONTRACTION = new RegExp(
  `${QUOTATION.source}|\\b(?:(I|we|s?he)['’](m|ve|ll|d|s|re)|(I)(m|ve)|(s?he)(s))\\b(?=(.*))`,
  'giu',
);
const SPELT_OUT: Record<string, string> = {
  m: 'am',
  ve: 'have',
  ll: 'will',
  re: 'are',
  d: 'would',
  s: 'is',
};
const PARTICIPLE_NEXT =
  /^(?: (?:\w+ly|never|always|just|already|even|not))* (?:been|got|gotten|had|done|gone|made|said|told|seen|left|spent|taken|given|forgotten|paid|bought|known|spoken|written|eaten|broken|thought|heard|(\w{3,}ed))\b/i;

/** A name cannot carry "'m", so each contraction after a pronoun is spelt out first. */
function spellOut(sentence: string): string {
  return sentence.replace(CONTRACTION, (whole, ...groups: (string | undefined)[]) => {
    const [pronoun, short = ''] = groups.slice(0, 6).filter(Boolean);
    if (!pronoun) return whole;
    const key = short.toLowerCase();
    const [participle, regular] = PARTICIPLE_NEXT.exec(groups[6] ?? '') ?? [];
    if (participle && key === 'd') return `${pronoun} had`;
    // "She's annoyed" is far more common than "she's decided".
    return `${pronoun} ${participle && !regular && key === 's' ? 'has' : SPELT_OUT[key]}`;
  });
}

/** The last word is empty, and its gap holds the closing punctuation. */
export function wordsOf(sentence: string): Word[] {
  const text = spellOut(sentence);
  const unquoted = text.replace(QUOTATION, (quotation) => 'that'.padEnd(quotation.length));
  const terms: { offset: { start: number }; tags: string[] }[] = nlp(unquoted)
    .json({ offset: true })
    .flatMap(({ terms }: { terms: unknown[] }) => terms);
  let end = 0;
  return Array.from(text.matchAll(WORD), ({ 0: word, 1: quotation, index }) => {
    const gap = text.slice(end, index);
    end = index + word.length;
    return {
      text: word,
      key: word.toLowerCase().replace(/['’]/g, ''),
      gap,
      isQuotation: quotation !== undefined,
      tags: terms.find(({ offset }) => offset.start === index)?.tags ?? [],
    };
  });
}

export function conjugate(
  verb: string,
  form: 'Infinitive' | 'PresentTense' | 'Gerund',
): string | undefined {
  const phrase = nlp(verb);
  phrase.tag('Verb');
  return (phrase.verbs().conjugate() as Record<string, string>[])[0]?.[form];
}

export function oneOf(words: string): (word: Word | undefined) => boolean {
  const keys = new Set(words.split(/\s+/));
  return (word) => word !== undefined && keys.has(word.key);
}

export const isConjunction = oneOf(
  'and but so then when whenever because until while after before since now which yet though although if once as',
);
export const isSpeech = oneOf(`say says said saying tell tells told telling ask asks asked asking
  text texts texted wrote replied replies responded responds answered shouted yelled screamed
  snapped called calls joked announced suggested insisted insists explained goes went like`);
export const isNot = oneOf('not never');
const isFiller = oneOf('just still also never always then even only really first kinda sometimes');

/** The place of the verb that follows a subject, past any adverbs. */
export function verbAfter(words: Word[], subject: number): number {
  return words.findIndex(
    (word, at) =>
      at > subject && !word.gap.includes('(') && !word.tags.includes('Adverb') && !isFiller(word),
  );
}
