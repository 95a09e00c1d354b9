import { oneOf, type Mention } from '../signs';
import { NAME } from './words';

const TALK_OF_A_PLOT = new RegExp(
  `\\b${oneOf(`
    finale|episodes?|spoil(?:ers?|ed|ing|s|t)(?! (?:me|him|her|brat))|plot|storyline|the (?:ending|twist)|season (?:[0-9]|one|two|three)
    (?:watch|read|bing)[a-z]{0,3} (?:a|the|this|that) (?:[a-z]{3,12} )?(?:show|series|movie|film|k?drama|thriller|novel|book)
  `)}\\b`,
);
/** Writers call their own partner "my wife". "The wife" is one of a cast. */
const CHARACTER = new RegExp(
  `\\bthe ${oneOf(`
    husband|wife|boyfriend|girlfriend|fiancee?|lover|mistress|widow|father|mother|son|daughter|brother|sister
    detective|butler|nanny|killer|murderer|villain|hero|heroine|lead|narrator|protagonist|main (?:character|guy|girl)
  `)}s?\\b`,
  'g',
);
/** The writer, a feeling, or a new clause in the past tense, since plots are told in the present. */
const REAL_LIFE = new RegExp(
  `\\b${oneOf(`
    i|im|ive|id|ill|me|my|myself|we|us|our|you|your|${NAME}|real|too|thoughts|feel|feeling|felt|been|trigger[a-z]{0,3}
    (?<=(?:and|then|but|so|when|,) )s?he (?:[a-z]{2,12}ed|said|told|threw|hit|got|took|put|held|was|has)
  `)}\\b`,
);
const WORDS_READ_AFTER = 4;

/** "She blurted out that the husband strangles his wife and makes it look like suicide." */
export function isRetoldPlot({ before, words, after, wholeText }: Mention): boolean {
  const character = [...before.matchAll(CHARACTER)].at(-1);
  if (!character || !TALK_OF_A_PLOT.test(wholeText)) return false;
  const restOfClause = after.split(/,| (?:and|but|so|before) /)[0] ?? '';
  const nextWords = restOfClause.split(' ', WORDS_READ_AFTER + 1).join(' ');
  return !REAL_LIFE.test(before.slice(character.index) + words + nextWords);
}
