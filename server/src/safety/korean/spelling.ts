import { FINALS_PER_VOWEL } from './words';

const FIRST_SYLLABLE = 0xac00;
const FINAL_L = 8;
const FINAL_B = 17;
/** These stand for stems that end in ㄹ, which the formal ending drops: 살다 gives 삽니다. */
const DROPPED_L = '삽듭밉틉끕뭅떱';

/** Each spelling that the phrases use, with the ways people type it by ear. */
const VARIANTS = Object.entries({
  죽고: /(?:주꼬|죽꼬|쥭고|죽구)(?= ?[싶십싳시])/g,
  '고 싶': /고 ?[싳싢]/g,
  '기 싫어': /기 ?(?:시러|실어|시름)/g,
});

/** The formal ending fuses with a verb's stem and hides it: 냅니다 is read as 내고요. */
function uncoverStem(formal: string): string {
  const syllable = formal.charCodeAt(0);
  if ((syllable - FIRST_SYLLABLE) % FINALS_PER_VOWEL !== FINAL_B) return formal;
  const final = DROPPED_L.includes(formal.charAt(0)) ? FINAL_L : 0;
  return `${String.fromCharCode(syllable - FINAL_B + final)}고요`;
}

/** Brings folded text to the one spelling and speech level that the phrases use. */
export function spellOutKorean(folded: string): string {
  return VARIANTS.reduce(
    (text, [spelling, typed]) => text.replace(typed, spelling),
    folded.replace(/(?!습)[가-힣]니다/g, uncoverStem),
  );
}
