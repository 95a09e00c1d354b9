import { readClock } from '@couple-verdict/contract';
import type { Bubble } from './bubbles';
import { inkIn, linesOf, type Ink } from './ink';
import { heightOf, LINE_HEIGHT, widthOf, type Box, type Picture } from './picture';
import type { Recognise } from './recognition';

interface Stamp {
  ink: Ink;
  box: Box;
}

const couldBeStamp = (box: Box): boolean =>
  heightOf(box) > LINE_HEIGHT / 3 && heightOf(box) < LINE_HEIGHT && widthOf(box) > LINE_HEIGHT;

function lowestIn(picture: Picture, area: Box, fits: (line: Box) => boolean): Stamp | undefined {
  if (widthOf(area) < LINE_HEIGHT || heightOf(area) < LINE_HEIGHT / 2) return undefined;
  const ink = inkIn(picture, area);
  const box = linesOf(ink).findLast((line) => couldBeStamp(line) && fits(line));
  return box && { ink, box };
}

/** At the foot of the bubble, on its inner side and under any read receipt. */
function stampBeside(picture: Picture, bubble: Bubble): Stamp | undefined {
  const [gap, width] = [6, 5 * LINE_HEIGHT];
  const left = bubble.side === 'left' ? bubble.right + gap : bubble.left - gap / 2 - width;
  const area = {
    left: Math.max(0, left),
    right: Math.min(picture.width - 1, left + width),
    top: Math.max(bubble.top, bubble.bottom - 2 * LINE_HEIGHT),
    bottom: Math.min(picture.height, bubble.bottom + 4),
  };
  return lowestIn(picture, area, () => true);
}

/** In the middle of the screen, just above the bubble. */
function stampAbove(picture: Picture, bubble: Bubble, previous?: Bubble): Stamp | undefined {
  const top = Math.max((previous?.bottom ?? 0) + 8, bubble.top - 3 * LINE_HEIGHT);
  const area = { left: 0, right: picture.width - 1, top, bottom: bubble.top - 3 };
  const isCentred = ({ left, right }: Box): boolean =>
    Math.abs(left + right - picture.width) < LINE_HEIGHT;
  return lowestIn(picture, area, isCentred);
}

// A stamp is small print, and is recognised with slips.
const DIGITS = /^(.*?)([01]?\d|2[0-3]) ?[:.;] ?([0-5]\d)\s*(?:([ap])\.? ?[mnw])?/i;
const KOREAN_HALVES = { p: /[후흐휴푸루] ?\d/, a: /[전잔젼진] ?\d/ };

/** English recognises digits best. Korean is asked for the half of the day, when the hour changes. */
async function readStamps(
  stamps: (Stamp | undefined)[],
  recognise: Recognise,
): Promise<(string | null)[]> {
  const times: (string | null)[] = [];
  let last = { hours: '', half: '' };
  for (const stamp of stamps) {
    const text = stamp ? (await recognise(stamp.ink, stamp.box, 'en')).text : '';
    const [, before = '', hours = '', minutes, letter] = DIGITS.exec(text) ?? [];
    let half =
      letter ?? /\b([ap])m $/i.exec(before)?.[1] ?? (hours === last.hours ? last.half : '');
    if (stamp && !half && before) {
      const korean = (await recognise(stamp.ink, stamp.box, 'ko')).text;
      half = Object.entries(KOREAN_HALVES).find(([, word]) => word.test(korean))?.[0] ?? '';
    }
    if (hours) last = { hours, half };
    times.push(readClock(`${hours}:${minutes}${half && `${half}m`}`));
  }
  return times;
}

/** Each bubble's `HH:mm`, where the picture gives it. */
export async function readTimes(
  picture: Picture,
  bubbles: Bubble[],
  recognise: Recognise,
): Promise<(string | null)[]> {
  const inside = bubbles.map(({ writing: { ink, corner } }) => corner && { ink, box: corner });
  const beside = bubbles.map((bubble) => stampBeside(picture, bubble));
  for (const stamps of [inside, beside]) {
    const times = await readStamps(stamps, recognise);
    if (!times.some(Boolean)) continue;
    // Of one sender's messages within a minute, only the last is stamped.
    for (let place = bubbles.length - 2; place >= 0; place--) {
      const runsOn = !stamps[place] && bubbles[place]?.side === bubbles[place + 1]?.side;
      if (runsOn) times[place] = times[place + 1] ?? null;
    }
    return times;
  }
  const above = bubbles.map((bubble, place) => stampAbove(picture, bubble, bubbles[place - 1]));
  return readStamps(above, recognise);
}
