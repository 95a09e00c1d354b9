import { lettersOf } from './repeats';

/** Four letters of English, or two syllables of Korean, are about the stem of a word. */
function stemsOf(text: string): string[] {
  return text.split(/\s+/).flatMap((word) => {
    const letters = lettersOf(word);
    const length = /[가-힣]/.test(letters) ? 2 : 4;
    return letters.length < length ? [] : letters.slice(0, length);
  });
}

/** The share of a text's longer words that begin as a word of the source does. */
export function shareFoundIn(text: string, source: string): number {
  const known = new Set(stemsOf(source));
  const stems = stemsOf(text);
  return stems.filter((stem) => known.has(stem)).length / Math.max(1, stems.length);
}
