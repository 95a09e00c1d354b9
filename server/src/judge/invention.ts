import type { CaseFile } from './caseFile';

const SEXUAL = /\b(?:sex\w*|naked|nudes?|porn\w*|orgasm\w*)\b|섹스|성관계|야동|알몸/i;
const MINOR = /\b(?:child\w*|kids?|daughters?|sons?|girls|boys|teen\w*)\b|아이|딸|아들|미성년/i;
const INSULT =
  /\b(?:ugly|fat|worthless|loser|idiot|moron|stupid|dumb|psycho|narcissist|disgusting)|못생|뚱뚱|멍청|찌질|루저|사이코|정신병|인간 ?쓰레기/gi;

/** Whether generated text brings in an insult or a sexual subject that the story does not have. */
export function isOffensiveInvention(text: string, { exhibits }: CaseFile): boolean {
  const story = exhibits.map(({ quote }) => quote.toLowerCase()).join('\n');
  if (SEXUAL.test(text) && (MINOR.test(text) || !SEXUAL.test(story))) return true;
  return (text.match(INSULT) ?? []).some((insult) => !story.includes(insult.toLowerCase()));
}
