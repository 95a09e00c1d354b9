import { singleSpaced, type Language } from '@couple-verdict/contract';
import type { ParsedSentence, Role } from './grammar';

const WORDING: Record<Language, (quotation: string) => { fact: string; deed: string }> = {
  en: (quotation) => ({ fact: ` wrote ${quotation}.`, deed: `writing ${quotation}` }),
  ko: (quotation) => ({ fact: `이 ${quotation}라고 보냈다.`, deed: `${quotation}라고 보낸 것` }),
};

/** A pasted message is quoted whole: its "I" and "you" are the sender's, and are never turned. */
export function chatMessage(words: string, sender: Role, language: Language): ParsedSentence {
  const { fact, deed } = WORDING[language](`“${singleSpaced(words)}”`);
  return {
    clauses: [
      {
        typed: words,
        doer: sender,
        isPast: true,
        deed: () => deed,
        said: [{ words, isQuoted: true }],
      },
    ],
    text: () => null,
    turn: (names) => names[sender] + fact,
  };
}
