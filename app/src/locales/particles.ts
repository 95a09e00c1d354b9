/** A Korean particle's form after a consonant, and after a vowel. */
export const PARTICLES = {
  topic: ['은', '는'],
  subject: ['이', '가'],
  object: ['을', '를'],
  with: ['과', '와'],
} as const;

const FINALS_PER_SYLLABLE = 28;

export function attachParticle(
  word: string,
  [afterConsonant, afterVowel]: readonly [string, string],
): string {
  if (!/[가-힣]$/.test(word)) return `${word}${afterConsonant}(${afterVowel})`;
  const syllable = word.charCodeAt(word.length - 1) - '가'.charCodeAt(0);
  return word + (syllable % FINALS_PER_SYLLABLE === 0 ? afterVowel : afterConsonant);
}
