import { oneOf, type PhraseBook } from '../signs';
import { BODY_PART, CLAUSE_END, HARD_SURFACE, PAUSE, SEX, WEAPON, words } from './words';

const HOW = '(?:(?:[a-z]{3,12}ly|then|also|just|even|once|often|still) )?';
/** People leave out the "I": "tried to leave and got shoved". */
const CLAUSE_START = '(?<=^|[.,:] |\\b(?:and|then|but) )';
const I_WAS = `${oneOf(`
  i ${HOW}(?:was|am|got|get|ha(?:ve|d) been|keep|kept|ended up)|im|ive (?:been|gotten)
  ${CLAUSE_START}(?:got|was|been|ended up)
`)} (?:being |getting )?${HOW}(?:[a-z]{3,10}ed(?: at| up)?(?:,| and) ){0,2}`;
const I_HAD = `(?:(?:i|ive|i have) ${HOW}|${CLAUSE_START})(?:had|got|get)`;
const STRUCK = oneOf(
  'hit|struck|slapped|punched|kicked|smacked|beaten|head ?butted|backhanded|kneed|whipped',
);
const MOVED = oneOf('pushed|shoved|thrown|slammed|pinned|dragged|yanked|flung|hurled|kicked');
const AIMED = '(?:pointed|held|pulled|aimed|waved|put|pressed) (?:at|to|on|against|in)';
const AT_ME = `(?:me|my ${BODY_PART})`;
/** What may follow a real blow. "Hit with a fee" and "choked up" go on in other ways. */
const LITERALLY = `(?=${PAUSE}| ${oneOf(`
  and|for (?!(?:money|cash|six)\\b)[a-z]{1,15}|until|when|whenever|because|again|twice|so hard|last|yesterday|tonight
  regularly|repeatedly|daily|every|more than once|(?:several|many|[a-z]{4,5}) times|at home|unconscious
`)}\\b)`;

/** What was done to the writer, with no word of who did it. */
export const ACTS_SUFFERED: PhraseBook = {
  blows: [
    `${I_WAS}${STRUCK} ${words(1)}(?:in|across|on|a?round) (?:the|my) ${BODY_PART}(?! with ${words(2)}(?:bill|news|truth|fact|reality|smell))(?<! teeth)`,
    `${I_WAS}(?:slapped|punched|kicked|smacked|choked|throttled|shoved|stabbed|spat (?:on|at))${LITERALLY}`,
    `${I_WAS}(?:hit|beaten|whipped) (?:regularly|repeatedly|at home|black and blue|unconscious|with (?:a|his|her) (?:belt|fists?|stick|${WEAPON}))`,
  ],
  force: [
    `${I_WAS}${MOVED} ${words(1)}(?:against|into|onto|down|across|through|to|on) (?:the|a|our) ${words(1)}(?<!(?:dance|shop|sales) )${HARD_SURFACE}(?<!\\bto [a-z ]{1,30}(?:table|counter|hall|window|door|sink|mirror))`,
    `${I_WAS}(?:${MOVED}|grabbed|pulled|held|lifted) ${words(4)}by (?:the|my) (?:hair|throat|neck)`,
    `${I_WAS}(?:held|pinned) down${LITERALLY}`,
    `${I_HAD} my (?:(?:head|face) (?:slammed|smashed|bashed|shoved) (?:into|against)|(?:arm|wrist) twisted (?:behind|until|so hard))`,
    `my (?:head|face) (?:was|got) (?:slammed|smashed|bashed) (?:into|against) (?:the|a) ${words(1)}${HARD_SURFACE}`,
  ],
  weapons: [
    `${I_WAS}(?:(?:threatened|chased|attacked) with ${words(2)}${WEAPON}|(?:held|threatened) at (?:gun|knife) ?point)`,
    `(?:${I_HAD} ${words(2)}${WEAPON}|${WEAPON} (?:was|were|got)) ${AIMED} ${AT_ME}`,
    `${I_HAD} an? ${words(1)}(?:plate|glass|bottle|mug|chair|phone|remote|lamp|${WEAPON}) (?:thrown|hurled) at ${AT_ME}`,
  ],
  sexualCoercion: [`${I_WAS}(?:forced|coerced|made) (?:to|into) ${SEX}${CLAUSE_END}`],
};
