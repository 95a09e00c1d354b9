import type { ScreenshotMessage } from '@couple-verdict/contract';
import { distance } from 'fastest-levenshtein';

const NO_SCORE = {
  messages: 0,
  /** Found, and on the side that they were drawn on. */
  rightSide: 0,
  characters: 0,
  wrongCharacters: 0,
  times: 0,
  rightTimes: 0,
  /** Read where no message was drawn. */
  extra: 0,
};
export type Score = typeof NO_SCORE;

export function sum(scores: Partial<Score>[]): Score {
  const total = { ...NO_SCORE };
  for (const score of scores)
    for (const key of Object.keys(total) as (keyof Score)[]) total[key] += score[key] ?? 0;
  return total;
}

/** Emoji are not read, and a line break counts as a space. */
const plain = ({ text }: ScreenshotMessage): string =>
  text.replace(/[\p{Extended_Pictographic}\ufe0f\s]+/gu, ' ').trim();

function scorePair(drawn: ScreenshotMessage, read?: ScreenshotMessage): Partial<Score> {
  return {
    messages: 1,
    rightSide: Number(drawn.side === read?.side),
    characters: plain(drawn).length,
    wrongCharacters: distance(plain(drawn), read ? plain(read) : ''),
    times: Number(drawn.time !== null),
    rightTimes: Number(drawn.time !== null && drawn.time === read?.time),
  };
}

/**
 * Pairs the messages in order, so that the fewest characters are wrong. All of a missed or an extra
 * message counts as wrong, but for a bubble that the screen's top or bottom cuts.
 */
export function score(
  drawn: ScreenshotMessage[],
  read: ScreenshotMessage[],
  isCut: { top: boolean; bottom: boolean },
): Score {
  const known = new Map<string, Score>();
  function from(one: number, other: number): Score {
    const [expected, found] = [drawn[one], read[other]];
    const key = `${one} ${other}`;
    const remembered = known.get(key);
    if (remembered) return remembered;
    const ways: Score[] = [];
    if (expected && found) ways.push(sum([scorePair(expected, found), from(one + 1, other + 1)]));
    if (expected) ways.push(sum([scorePair(expected), from(one + 1, other)]));
    if (found) {
      const isExcused =
        (isCut.top && one + other === 0) ||
        (isCut.bottom && !expected && other === read.length - 1);
      const extra = isExcused ? {} : { extra: 1, wrongCharacters: plain(found).length };
      ways.push(sum([extra, from(one, other + 1)]));
    }
    const [best = NO_SCORE] = ways.sort((a, b) => a.wrongCharacters - b.wrongCharacters);
    known.set(key, best);
    return best;
  }
  return from(0, 0);
}
