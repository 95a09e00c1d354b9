import { splitSentences } from './sentences';

/** Only the letters and digits, for comparing texts whatever their spacing and punctuation. */
export function lettersOf(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

/** Drops the items that say nothing, or the same as an earlier one. */
export function distinct<Item>(items: Item[], textOf: (item: Item) => string = String): Item[] {
  const keys = items.map((item) => lettersOf(textOf(item)));
  return items.filter((_item, place) => keys[place] && keys.indexOf(keys[place]) === place);
}

/** Drops each sentence that an earlier text already holds. A text may come back empty. */
export function saidOnce(texts: string[]): string[] {
  const sentences = texts.flatMap((text, place) =>
    splitSentences(text).map((sentence) => ({ sentence, place })),
  );
  const firstSaid = distinct(sentences, ({ sentence }) => sentence);
  return texts.map((_text, place) =>
    firstSaid.flatMap((said) => (said.place === place ? said.sentence : [])).join(' '),
  );
}
