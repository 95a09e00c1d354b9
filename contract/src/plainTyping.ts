const FULL_WIDTH = /[！-～ﬀ-ﬆ…]/g;

export function singleSpaced(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Undoes what keyboards and word processors do to the same words: curly quotes, dashes, spacing. */
export function plainlyTyped(text: string): string {
  return singleSpaced(text)
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(/[‘’ʼ´`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[‐-―−]|--/g, '-');
}
