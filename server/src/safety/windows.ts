import { splitSentences } from '../text/sentences';

/** A stretch of text short enough that one disclosure in it stands out. */
export interface Window {
  text: string;
  /** The places of the sentences that it is taken from. */
  sentences: number[];
}

/** Text that is typed with no spaces counts as words too. */
const WORD = /\S{1,14}\s*/g;
const PIECE_WORDS = { ko: 10, other: 20 };
/** In pieces: what is no longer than this is read whole. */
const WHOLE = 1.6;

function piecesOf(text: string): string[] {
  const words = text.match(WORD) ?? [];
  const size = PIECE_WORDS[/[가-힣]/.test(text) ? 'ko' : 'other'];
  if (words.length <= size * WHOLE) return [text];
  const step = size / 2;
  return Array.from({ length: Math.ceil(words.length / step) - 1 }, (_, piece) =>
    words
      .slice(piece * step, piece * step + size)
      .join('')
      .trimEnd(),
  );
}

/** Each sentence, a long one in overlapping pieces, and each short pair of neighbours. */
export function windowsOf(text: string): Window[] {
  return splitSentences(text).flatMap((sentence, place, all) => {
    const windows = piecesOf(sentence).map((piece) => ({ text: piece, sentences: [place] }));
    const pair = `${sentence} ${all[place + 1]}`;
    const isPair = place + 1 < all.length && piecesOf(pair).length === 1;
    return isPair ? [...windows, { text: pair, sentences: [place, place + 1] }] : windows;
  });
}
