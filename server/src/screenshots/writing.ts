import { inkOn, linesOf, strengthOf, tightened, wordsOf, type Ink } from './ink';
import { heightOf, LINE_HEIGHT, widthOf, type Box, type Picture } from './picture';
import type { Region } from './regions';

/** What is written in a bubble. The boxes are places in `ink`. */
export interface Writing {
  ink: Ink;
  lines: Box[];
  /** Faint words in the lower right corner, where many messengers put the time. */
  corner?: Box;
}

/** Names, quotations, stamps and placeholders are written at less than this share of full ink. */
const FAINT = 0.78;
const LEAST_CONTRAST = 70;
const SPACE = LINE_HEIGHT / 4;
const TICKS_WIDTH = 1.7 * LINE_HEIGHT;

const isFaint = (ink: Ink, box: Box): boolean => strengthOf(ink, box) < FAINT * ink.strongest;

/** A line that the screen's edge or a bar slices through would be read as nonsense. */
const isWhole = (ink: Ink, line: Box): boolean => line.top > 3 && line.bottom < ink.height - 1;

/** The bar beside a quotation joins all its lines into one tall one. */
const isLineOfText = (line: Box): boolean =>
  heightOf(line) > LINE_HEIGHT / 10 && heightOf(line) < 2 * LINE_HEIGHT;

/** Where the faint words at the end of a line begin. Ticks may follow them in any colour. */
function cornerStart(ink: Ink, line: Box): number {
  const words = wordsOf(ink, line, SPACE);
  const lastFaint = words.findLast((word) => isFaint(ink, word));
  if (!lastFaint || line.right - lastFaint.right > TICKS_WIDTH) return line.right;
  const lastStrong = words.findLast((word) => word.left < lastFaint.left && !isFaint(ink, word));
  const start = lastStrong?.right ?? line.left;
  const isInCorner = ink.width - line.right < 1.5 * LINE_HEIGHT && line.right - start > LINE_HEIGHT;
  return isInCorner ? start : line.right;
}

/** A bubble is drawn close around its words, and the input box is not. */
function isInputBox({ ink, lines: [line, second], corner }: Writing): boolean {
  if (!line || second || ink.height > 4 * LINE_HEIGHT) return false;
  const whole = { ...line, right: corner?.right ?? line.right };
  const written = wordsOf(ink, whole, LINE_HEIGHT).reduce((sum, word) => sum + widthOf(word), 0);
  return ink.width - written > 6 * LINE_HEIGHT;
}

/** Null unless the region holds a message's words. */
export function writingOn(picture: Picture, region: Region): Writing | null {
  const ink = inkOn(picture, region);
  if (ink.strongest < LEAST_CONTRAST) return null;
  const lines = linesOf(ink).filter((line) => isWhole(ink, line) && isLineOfText(line));
  const last = lines.pop();
  if (!last) return null;
  const split = cornerStart(ink, last);
  const corner = tightened(ink, { ...last, left: split });
  lines.push(...[tightened(ink, { ...last, right: split }) ?? []].flat());

  // A sender's name, "Forwarded" or a quotation stands above the message, in two lines at the most.
  const heading = lines.slice(0, -1).findLastIndex((line, row) => row < 2 && isFaint(ink, line));
  const writing = { ink, lines: lines.slice(heading + 1), corner };
  return writing.lines.length === 0 || isInputBox(writing) ? null : writing;
}
