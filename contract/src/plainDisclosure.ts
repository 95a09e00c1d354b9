import { LIMITS } from './limits';
import { ENGLISH } from './plainEnglish';
import { KOREAN } from './plainKorean';
import { ABUSE_IN_A_MESSAGE, isMessage, withSender } from './plainMessages';
import { plainlyTyped } from './plainTyping';
import { gravest, safetyKindSchema, type SafetyKind } from './safety';
import { cleanText } from './text';

function patternsOf(kind: SafetyKind): { en: RegExp; ko: RegExp } {
  const sent = kind === 'abuse' ? ABUSE_IN_A_MESSAGE : { en: [], ko: [] };
  return {
    en: new RegExp(`\\b(?:${ENGLISH[kind].concat(sent.en).join('|')})\\b`),
    ko: new RegExp(KOREAN[kind].concat(sent.ko).join('|')),
  };
}
const PATTERNS = { abuse: patternsOf('abuse'), selfHarm: patternsOf('selfHarm') };

/** Whether a text says this in the plainest words. It serves when no model can be asked. */
export function plainlyDiscloses(kind: SafetyKind, written: string): boolean {
  const text = plainlyTyped(cleanText(written.slice(0, LIMITS.bodyBytes))).toLowerCase();
  const words = text.replaceAll("'", '').replace(/[^a-z.?!]+/g, ' ');
  return PATTERNS[kind].en.test(words) || PATTERNS[kind].ko.test(text.replaceAll(' ', ''));
}

/** Every text within a form or a request's body, as one. */
export function textsIn(written: unknown): string {
  const texts: string[] = [];
  // A list, since a body can be nested deeper than the stack.
  const values = [written];
  for (const value of values) {
    if (typeof value === 'string') texts.push(value);
    else if (typeof value === 'object' && value !== null)
      values.push(...(isMessage(value) ? [withSender(value)] : Object.values(value)));
  }
  return texts.join('.\n');
}

export function plainDisclosure(written: unknown): SafetyKind | null {
  const text = textsIn(written);
  return gravest(...safetyKindSchema.options.filter((kind) => plainlyDiscloses(kind, text)));
}
