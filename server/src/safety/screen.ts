import type { SafetyKind } from '@couple-verdict/contract';
import { splitSentences } from '../text/sentences';

export interface Disclosure {
  kind: SafetyKind;
  /** Items of `splitSentences(text)`. */
  sentences: string[];
}

const SIGNS: [SafetyKind, RegExp][] = [
  ['abuse', /\bs?he (?:hits?|slapped|punched|choked|shoved) me\b|때렸|폭행/i],
  ['selfHarm', /(?:kill|hurt|cut)(?:t?ing)? myself|want to die|suicid|자해|자살|죽고 ?싶/i],
];

export function screenText(text: string): Disclosure | null {
  const all = splitSentences(text);
  for (const [kind, sign] of SIGNS) {
    const sentences = all.filter((sentence) => sign.test(sentence.normalize('NFC')));
    if (sentences.length > 0) return { kind, sentences };
  }
  return null;
}
