const FULL_WIDTH = /[！-～ﬀ-ﬆ…]/g;

export function singleSpaced(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Where a place in the single-spaced form of a text lies in the text as it was typed. */
export function placeAsTyped(typed: string, place: number): number {
  return (
    typed
      .match(/\s+|\S/g)
      ?.slice(0, place)
      .join('').length ?? 0
  );
}

/** Undoes what keyboards and word processors do to the same words: curly quotes, dashes, spacing. */
export function plainlyTyped(text: string): string {
  return singleSpaced(text)
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(/[‘’ʼ´`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[‐-―−]|--/g, '-');
}
