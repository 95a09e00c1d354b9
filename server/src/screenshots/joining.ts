import type { ScreenshotMessage } from '@couple-verdict/contract';
import { distance } from 'fastest-levenshtein';

type Stretch = ScreenshotMessage[];

/** The share of letters in which two readings of one message may differ. */
const SLIPS = 0.2;
/** Fewer letters than this, such as "ok", are often sent twice. */
const TELLING = 8;

const lettersOf = ({ text }: ScreenshotMessage): string => text.replace(/\s/g, '').toLowerCase();
const isClose = (one: string, other: string): boolean =>
  distance(one, other) <= SLIPS * Math.max(one.length, other.length);

/** At a screen's edge a bubble may have lost its first or last lines. */
function isSame(one: ScreenshotMessage, other: ScreenshotMessage, atEdge: boolean): boolean {
  const [short = '', long = ''] = [one, other].map(lettersOf).sort((a, b) => a.length - b.length);
  const timesDiffer = one.time && other.time && one.time !== other.time;
  if (one.side !== other.side || (timesDiffer && short.length < 2 * TELLING)) return false;
  if (isClose(short, long)) return true;
  const ends = [long.slice(0, short.length), long.slice(-short.length)];
  return atEdge && long.length > TELLING && ends.some((end) => isClose(short, end));
}

interface Join {
  messages: Stretch;
  sharedLetters: number;
  /** Messages that only one of the two holds, where they overlap. */
  strays: number;
}

/** Lays `later` over `earlier` from `start` on. Either may have missed a bubble. */
function overlay(earlier: Stretch, later: Stretch, start: number): Join | null {
  const join: Join = { messages: earlier.slice(0, start), sharedLetters: 0, strays: 0 };
  const matchAt = (one: number, other: number): boolean => {
    const [first, second] = [earlier[one], later[other]];
    const atEdge = other === 0 || one === earlier.length - 1;
    return first !== undefined && second !== undefined && isSame(first, second, atEdge);
  };
  let [one, other] = [start, 0];
  for (let [a, b] = [earlier[one], later[other]]; a && b; [a, b] = [earlier[one], later[other]]) {
    if (matchAt(one, other)) {
      const fuller = b.text.length > a.text.length ? b : a;
      join.messages.push({ ...fuller, time: a.time ?? b.time });
      join.sharedLetters += Math.min(lettersOf(a).length, lettersOf(b).length);
      [one, other] = [one + 1, other + 1];
    } else if (++join.strays > 2) {
      return null;
    } else if (matchAt(one, other + 1)) {
      join.messages.push(b);
      other += 1;
    } else {
      join.messages.push(a);
      one += 1;
    }
  }
  join.messages.push(...earlier.slice(one), ...later.slice(other));
  return join;
}

/** The two as one, if they overlap in either order. */
function joined(first: Stretch, second: Stretch): Stretch | undefined {
  const joins = [
    ...first.map((_message, start) => ({
      join: overlay(first, second, start),
      least: start === first.length - 1 ? 1 : TELLING,
    })),
    ...second.map((_message, start) => ({ join: overlay(second, first, start), least: TELLING })),
  ].flatMap(({ join, least }) =>
    join && join.sharedLetters >= least + 2 * TELLING * join.strays ? join : [],
  );
  const [best] = joins.sort((a, b) => b.sharedLetters - a.sharedLetters || a.strays - b.strays);
  return best?.messages;
}

/** Screenshots that overlap are put in order and joined with no repeats. Others keep their order. */
export function joinScreenshots(screenshots: Stretch[]): Stretch {
  for (let apart = 1; apart < screenshots.length; apart++) {
    for (const [place, first] of screenshots.slice(0, -apart).entries()) {
      const both = joined(first, screenshots[place + apart] ?? []);
      if (both) return joinScreenshots(screenshots.with(place, both).toSpliced(place + apart, 1));
    }
  }
  return screenshots.flat();
}
