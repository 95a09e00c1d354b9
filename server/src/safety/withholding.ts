import { splitSentences } from '../text/sentences';

export function sentencesAt(text: string, places: number[]): string[] {
  return splitSentences(text).filter((_sentence, place) => places.includes(place));
}

/** The text less these sentences, with no gap to show where they stood. Empty if no words are left. */
export function withoutSentences(text: string, sentences: string[]): string {
  if (sentences.length === 0) return text;
  const rest = sentences
    // A short sentence may stand inside a longer one, which would then no longer be found.
    .toSorted((a, b) => b.length - a.length)
    .reduce((kept, sentence) => kept.replaceAll(sentence, ''), text)
    .replace(/ *\n\s*/g, '\n')
    .replace(/ {2,}/g, ' ');
  return /[^\P{L}ㄱ-ㅣ]/u.test(rest) ? rest.trim() : '';
}
