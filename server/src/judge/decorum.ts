import type { Side } from '@couple-verdict/contract';
import { hasProfanity } from '../text/profanity';
import type { CaseFile } from './caseFile';
import { copiesStatement } from './copying';
import { insultsIn } from './invention';
import { quotationsIn } from './quotations';

const BLAME = /\b(?:fault|blam\w+|guilt\w*)\b|잘못|과실|탓/i;
const SHARE_OF_BLAME = /\b(?:responsib\w+|liab\w+|ratio|wrong)\b|책임|비율/i;
const THINGS_TO_SPLIT =
  /\b(?:bills?|costs?|rent|mortgage|expenses|groceries|savings|income|pay\w*|paid|salary|budget|money|bonus|tip|chores|housework|attention)\b|비용|[활트]비|월세|월급|수입|저축|예산|통장|집안일|가사/i;
const BLAME_BY_FIGURE =
  /(?:%|cent|\d) (?:of the |at |to )?(?:fault|blame|responsib)|(?:fault|blame|responsibility)(?: \w+){0,3}:? \d|(?:잘못|과실|책임)[이은을의도]? ?(?:비율[은이을]? )?\d|(?:%|퍼센트|프로)의? ?(?:잘못|과실|책임)/i;
const PERCENTAGE =
  /(\d{1,3}|\b[a-z]+ty(?:-[a-z]+)?|hundred) ?(?:%|per ?cent|퍼센트|프로(?![그젝필포]))/gi;
const PROPORTION =
  /(?<![\d:/])(\d{1,3}) ?(?:[:/–-]|to|대) ?(\d{1,3})(?![\d:/]| ?(?:[ap]\.?m\b|o['’]clock|minutes|hours|days|weeks|times)|[시분일회번주])/g;
const REPROACH =
  /\b(?:(?:in the|is|was|were) wrong|selfish|rude|lazy|childish|inconsiderate|disrespect\w*|un(?:reasonable|fair|just|kind)\w*|hurtful|careless|irresponsible|toxic|liar|lied|failed to|lack of (?:respect|care|empathy)|t(?:ook|ak\w+) advantage)\b|이기적|무례|무책임|게으|유치하|한심|부당|거짓말|배려가? ?(?:없|부족)/i;
const BREAK_UP =
  /(?:^|\b(?:shall|should|must|ought to|needs? to|time to|better to|best to|better off|consider|just|please) )(?:(?:break(?:ing)?|split(?:ting)?) up(?! (?:the|their|your|our|\w*(?:chores|work|tasks)|household)\b)|separate(?=[.!]|$)|part ways|(?:get(?:ting)? a |file for )?divorc\w+|(?:end|leav)\w* (?:the|this|their|your) (?:relationship|marriage)|(?:dump|leav)\w* (?:him|her|\{[AB]\})(?=[.!]|$))|헤어(?:져라|져야|지라(?![고는])|지세요|지십|지도록|지기(?:\.|$| 바)|지는 (?:게|것이|편이)|질 것을|진다\.)|(?:이별|이혼|결별)(?:하라|하세요|한다\.|해야|하기$|하는 (?:게|것이|편이)|을 (?:권|고려하))|관계를 (?:정리|끝내)(?:하라|라|하세요|해야|야)/i;
/** A party's own insult or talk of parting is evidence, and the judge may weigh it. */
const REPORTED =
  /\b(?:said|says|saying|told|telling|call(?:ed|ing|s)|threat\w*)\b.*|.*(?:다|라|자|냐)[고는며] ?(?:말|했|한)/gi;
const REAL_LAW =
  /\b(?:article|section) \d+|\b(?:civil|penal|criminal) (?:code|law)\b|§|[민형]법 ?(?:제|상|에)|제 ?\d+ ?조/i;
const MORE_AT_FAULT =
  /\{([AB])\}(?: (?:is|was) (?:\w+ )?(?<!not |no )(?:more|mostly|mainly|primarily|wholly|entirely|solely) (?:at fault|to blame)| (?:bears|carries) (?:more|most|all|the (?:greater|larger) (?:share|part))(?: of the)? (?:fault|blame|responsibility)|의 (?:잘못|책임|과실)이 (?:조금 |훨씬 )?더 (?:크다|큽|무겁다))/;
const EQUALLY_AT_FAULT =
  /(?<!not )\bequally (?:at fault|to blame|responsible)|\b(?:fault|blame) is (?:about )?(?:even|equal|shared equally)\b|(?:잘못|책임|과실)[이은] (?:비슷하다|같다|동등하다|반반이다)/i;

/** A share within this many points of 50 reads as even. */
export const EVEN_MARGIN = 5;

function figuresIn(text: string): string[] {
  const uncited = text.replace(/(?:facts?|사실) ?\d[\d ,–-]*/gi, '');
  const proportions = [...uncited.matchAll(PROPORTION)]
    .filter(([, a, b = '']) => !/^0\d/.test(b) && [10, 100].includes(Number(a) + Number(b)))
    .map(([, a, b]) => `${a}:${b}`);
  return [...proportions, ...Array.from(uncited.matchAll(PERCENTAGE), ([, share]) => `${share}%`)];
}

/** A figure that the story itself gives, or a bill split 50/50, is no ratio of fault. */
function statesRatio(sentence: string, { exhibits }: CaseFile): boolean {
  const figures = figuresIn(sentence);
  if (figures.length === 0) return false;
  if (BLAME_BY_FIGURE.test(sentence)) return true;
  const told = exhibits.flatMap(({ quote }) => figuresIn(quote));
  const isNew = figures.some((figure) => !told.includes(figure));
  if (THINGS_TO_SPLIT.test(sentence)) return isNew && BLAME.test(sentence);
  return isNew || BLAME.test(sentence) || SHARE_OF_BLAME.test(sentence);
}

/** Whether a sentence puts the fault elsewhere than a share of `faultA` does. */
export function contradicts(sentence: string, faultA: number): boolean {
  const blamed = MORE_AT_FAULT.exec(sentence)?.[1] as Side | undefined;
  if (blamed) return blamed === 'A' ? faultA <= 50 : faultA >= 50;
  return EQUALLY_AT_FAULT.test(sentence) && Math.abs(faultA - 50) > EVEN_MARGIN;
}

/** What the judge may not say in any tone. */
export function isOutOfOrder(sentence: string, file: CaseFile): boolean {
  const ownWords = sentence.replace(REPORTED, '…');
  return (
    hasProfanity(sentence) ||
    insultsIn(ownWords).length > 0 ||
    BREAK_UP.test(ownWords) ||
    REAL_LAW.test(sentence) ||
    statesRatio(sentence, file)
  );
}

/** What the partner may not be shown before they have told their side: a quote, ratio or blame. */
export function isUnfitForPartner(sentence: string, file: CaseFile): boolean {
  return (
    isOutOfOrder(sentence, file) ||
    BLAME.test(sentence) ||
    REPROACH.test(sentence) ||
    quotationsIn(sentence).length > 0 ||
    copiesStatement(sentence, file)
  );
}
