import type { Wording } from '../sitting';

const NOUNS = /^[가-힣A-Za-z]+(?:,? [가-힣A-Za-z]+){0,2}(?<![다요])(?=\.?$)/;

/** A small model's Korean sentences ramble, but its nouns are apt. So code supplies the sentence. */
export function koreanNoun(
  question: string,
  label: string,
  sentence: (noun: string) => string,
): Wording {
  return {
    question: `${question} 명사 하나로만 쓰세요.`,
    label,
    opening: '',
    frame(line) {
      const [noun] = NOUNS.exec(line) ?? [];
      return noun ? sentence(noun) : null;
    },
  };
}
