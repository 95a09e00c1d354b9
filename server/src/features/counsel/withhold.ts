/** The message less these sentences, or nothing if that leaves no words. */
export function withhold(message: string, sentences: string[]): string {
  if (sentences.length === 0) return message;
  const rest = sentences
    // A short sentence may stand inside a longer one, which would then no longer be found.
    .toSorted((a, b) => b.length - a.length)
    .reduce((text, sentence) => text.replaceAll(sentence, ''), message);
  return /[^\P{L}ㄱ-ㅣ]/u.test(rest) ? rest.trim() : '';
}
