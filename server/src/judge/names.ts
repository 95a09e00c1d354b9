import type { Language, Side } from '@couple-verdict/contract';
import { fitParticle } from './particles';

export const COURT_NAMES: Record<Language, Record<Side, string>> = {
  en: { A: 'the submitter', B: 'the partner' },
  ko: { A: '신청인', B: '상대방' },
};

const FIRST_PERSON = /^(?:me|i|myself|나|저|내|본인|글쓴이|쓰니|회원님)$/i;
const PRONOUN_OR_ROLE =
  /^(?:you|u|he|him|she|her|they|them|we|us|it|(?:the )?(?:partner|submitter|other)|너|당신|그|그녀|걔|얘|쟤|그 ?사람|우리|자기|상대방?|신청인|파트너)$/i;
const POSSESSIVE = /^(?:(?:my|our|내|제|나의|우리|울) |(?:내|제|우리|울)(?:남|여|애인|아내|자기))/i;
const PLACEHOLDER_AND_ENDING = /\{([AB])\}([가-힣]*(?:\([가-힣]\)[가-힣]*)?)/g;
const SENTENCE_START = /(?:^|[.!?]["”)]?\s+)["“(]?$/;

export function isFirstPerson(name: string): boolean {
  return FIRST_PERSON.test(name);
}

/** "Me" or "my boyfriend" means someone else to each reader, so the court cannot use it. */
export function isRelativeName(name: string): boolean {
  const words = name.replace(/[^\p{L}\d ]/gu, '').trim();
  return isFirstPerson(words) || PRONOUN_OR_ROLE.test(words) || POSSESSIVE.test(words);
}

export function namesFor(labels: Record<Side, string>, language: Language): Record<Side, string> {
  const nameOf = (side: Side): string =>
    isRelativeName(labels[side]) ? COURT_NAMES[language][side] : labels[side];
  return { A: nameOf('A'), B: nameOf('B') };
}

/** Works in one pass, so a name that looks like a placeholder stays as it was typed. */
export function fillNames(text: string, names: Record<Side, string>): string {
  return text.replace(PLACEHOLDER_AND_ENDING, (_match, side: Side, ending: string, at: number) => {
    const name = names[side];
    const needsCapital = name === COURT_NAMES.en[side] && SENTENCE_START.test(text.slice(0, at));
    return (needsCapital ? `T${name.slice(1)}` : name) + fitParticle(name, ending);
  });
}
