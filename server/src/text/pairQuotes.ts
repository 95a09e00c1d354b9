import { WRAP_WIDTH } from './sentences';

const MARKS = '"“”„＂';
const WORDS = String.raw`(?:[^${MARKS}\n]|(?<=.{${WRAP_WIDTH}})\n)+`;
/** A mark opens or closes by where it stands, since keyboards often turn it the wrong way. */
const PAIR = new RegExp(String.raw`(?<![^\s(])[${MARKS}](?=\S)(${WORDS})(?<=\S)[${MARKS}]`, 'g');

/**
 * Gives each quotation matching marks, and undoes a hard wrap inside it. The length stays the
 * same, so a place in the result is the same place in the text.
 */
export function pairQuotes(text: string): string {
  return text.replace(PAIR, (pair, words: string) =>
    /^".*"$/.test(pair) ? pair : `“${words.replaceAll('\n', ' ')}”`,
  );
}
