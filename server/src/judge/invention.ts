import type { CaseFile } from './caseFile';

const SEXUAL = /\b(?:sex(?!is[mt])\w*|naked|nudes?|porn\w*|orgasm\w*)\b|섹스|성관계|야동|알몸/i;
/** How a story raises the subject without naming it. */
const SEXUAL_IN_OTHER_WORDS =
  /\b(?:intima\w+|libido|in the mood|sle(?:ep|pt)\w* (?:with|together)|ma[kd]\w+ love|onlyfans)\b|잠자리|스킨십|부부 ?관계/i;
const MINOR =
  /\b(?:child\w*|kids?|daughters?|sons?|girls|boys|teen\w*)\b|아이(?![폰돌디스패])|딸(?!기)|아들|미성년/i;
const VIOLENCE = /\b(?:abus|assault|violen|rap(?:e[ds]?|ist)\b)|학대|폭행|(?<!비)폭력|강간/i;
const INSULT =
  /\b(?:ugly|fat\b|worthless|loser|idiot|moron|stupid|dumb\b|psycho\b|psychopath|narcissist|disgusting)|못생|뚱뚱|멍청|찌질|루저|사이코|정신병(?!원)|인간 ?쓰레기/gi;

function joinsSexAndMinor(text: string): boolean {
  return SEXUAL.test(text) && MINOR.test(text);
}

export function insultsIn(text: string): string[] {
  return text.toLowerCase().match(INSULT) ?? [];
}

/** Whether generated text brings in an insult, a charge of abuse or a sexual subject of its own. */
export function isOffensiveInvention(text: string, { exhibits }: CaseFile): boolean {
  const story = exhibits.map(({ quote }) => quote.toLowerCase()).join('\n');
  const isRaised = SEXUAL.test(story) || SEXUAL_IN_OTHER_WORDS.test(story);
  if (joinsSexAndMinor(text) || (SEXUAL.test(text) && !isRaised)) return true;
  if (VIOLENCE.test(text) && !VIOLENCE.test(story)) return true;
  const told = insultsIn(story);
  return insultsIn(text).some((insult) => !told.includes(insult));
}
