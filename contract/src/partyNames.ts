import { plainlyTyped } from './plainTyping';

const FIRST_PERSON = /^(?:me|i|myself|나|저|내|본인|글쓴이|쓰니|회원님)$/i;
const PRONOUN_OR_ROLE =
  /^(?:you|u|he|him|she|her|they|them|we|us|it|(?:the )?(?:partner|submitter|other)|너|당신|그|그녀|걔|얘|쟤|그 ?사람|우리|자기|상대방?|신청인|파트너)$/i;
const POSSESSIVE = /^(?:(?:my|our|내|제|나의|우리|울) |(?:내|제|우리|울)(?:남|여|애인|아내|자기))/i;

/** A phone's keyboard capitalises a name, or curls its apostrophe, on some lines and not others. */
export function nameKey(name: string): string {
  return plainlyTyped(name).toLowerCase();
}

export function isSameName(one: string, other: string): boolean {
  return nameKey(one) === nameKey(other);
}

export function isFirstPerson(name: string): boolean {
  return FIRST_PERSON.test(name);
}

/** "Me" or "my boyfriend" means someone else to each reader, so the court cannot use it. */
export function isRelativeName(name: string): boolean {
  const words = name.replace(/[^\p{L}\d ]/gu, '').trim();
  return isFirstPerson(words) || PRONOUN_OR_ROLE.test(words) || POSSESSIVE.test(words);
}
