import type { Language, Side } from '@couple-verdict/contract';
import { fillNames } from './names';

const PRONOUNS: Record<Language, { own: string; other: string }> = {
  en: { own: 'I', other: 'you' },
  ko: { own: '나', other: '자기' },
};
const OPENING_NAME = /^\{[AB]\}(?: ?\([\d:]+\))?(?:[아야]?[:,]|[아야] )\s*/;
const CALLED_BY_NAME = /, \{[AB]\}(?=[,.!?]|$)|(?<=\b(?:hey|hi|dear|sorry)) \{[AB]\}(?!['’])/gi;
const WRAPPED_IN_QUOTES = /^["“]([^"“”]*)["”]$/;
/** After a preposition, or at the end of a sentence. */
const AS_OBJECT =
  /(?<=\b(?:about|at|for|from|of|on|to|with) )\{[AB]\}(?!['’])|(?<=[a-z] )\{[AB]\}(?=[.!?…]|$)/g;
const AGREEMENT: [RegExp, string][] = [
  [/\bI['’]s\b/g, 'my'],
  [/\byou['’]s\b/g, 'your'],
  [/\byou and you\b/g, 'you and I'],
  [/\byou is\b/g, 'you are'],
  [/\byou was\b/g, 'you were'],
  [/\b(I|you) has\b/g, '$1 have'],
  [/\bI is\b/g, 'I am'],
  [/(?<![가-힣])나가(?= )/g, '내가'],
];

/** A message from one partner to the other, who are "I" and "you" to each other. */
export function inOwnVoice(text: string, sender: Side | 'both', language: Language): string {
  const message = text
    .replace(OPENING_NAME, '')
    .replace(WRAPPED_IN_QUOTES, '$1')
    .replace(CALLED_BY_NAME, '');
  const pronounOf = (side: Side): string => PRONOUNS[language][side === sender ? 'own' : 'other'];
  const cased = message.replace(AS_OBJECT, (party) => (party === `{${sender}}` ? 'me' : party));
  const filled = fillNames(language === 'en' ? cased : message, {
    A: pronounOf('A'),
    B: pronounOf('B'),
  });
  if (filled === message) return message;
  return AGREEMENT.reduce((line, [wrong, right]) => line.replace(wrong, right), filled);
}
