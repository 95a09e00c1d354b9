import { oneOf } from '../signs';

// Folded text has no capitals, hyphens or apostrophes: "He didn't" reads "he didnt".

/** Up to `most` words of any kind, each with the space after it. */
export function words(most: number): string {
  return `(?:[a-z0-9]{1,20},? ){0,${most}}`;
}

/** Succeeds where a clause can end, so that "hit her" is not read in "hit her brakes". */
export const CLAUSE_END = `(?=[.,]| $| [a-z]{1,20}:| [0-9]| ${oneOf(`
  and|but|or|so|then|because|cause|bc|if|unless|when|whenever|while|until|after|before|since|as
  in|on|at|to|into|onto|with|for|from|by|off|out|up|down|over|across|against|around|through|during
  again|back|first|too|once|twice|three|several|multiple|many|a|an|the|last|this|that|every|one|all
  hard|harder|really|pretty|very|right|yesterday|today|tonight|sometimes|often|anyway|now|like|awake
  i|im|he|hes|she|shes|we|it|its|my|which|what|even|without|though|[a-z]{3,12}(?<!fami)ly
`)}\\b)`;

export const PERSON = `(?:me|him|you|each other|her${CLAUSE_END})`;
export const WHOSE = oneOf('my|his|her|your|their');
export const PARTNER = oneOf(`
  boyfriend|girlfriend|husband|wife|partner|fiancee?|spouse|bf|gf|hubby
`);
export const VICTIM = `(?:${PERSON}|my ${PARTNER})`;
export const BODY_PART = oneOf(`
  face|head|cheeks?|jaw|mouth|lips?|nose|eyes?|ears?|neck|throat|arms?|wrists?|shoulders?|chest
  ribs?|stomach|belly|legs?|thighs?|shins?|fingers?|tooth|teeth|body
`);
export const WILL = oneOf('will|would|ill|id|hell|hed|shell|shed|theyll|going to');
export const IF_I_LEAVE = `(?:if|when|whenever|every time|unless) (?:i|you|she|he) ${words(3)}${oneOf(`
  leaves?|leaving|left|break up|broke up|breaking up|dump(?:ed)?|divorced?|end(?:ed)? (?:it|things)
  stay(?:ed)?|c[oa]me back|mov(?:ed?|ing) out
`)}`;
