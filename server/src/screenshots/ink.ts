import { at, heightOf, LINE_HEIGHT, quantile, widthOf, type Box, type Picture } from './picture';
import type { Region, Span } from './regions';

/** How far a pixel's brightness lies from the ground's, towards the text's. */
export interface Ink {
  width: number;
  height: number;
  values: Uint8Array;
  /** What the fullest strokes reach. */
  strongest: number;
}

/** Less than this is JPEG's noise, a wallpaper's pattern or a tinted panel. */
const LEAST_INK = 36;
/** No stroke of a letter is this thick, so what is must be an emoji or a photo. */
const BLOT = Math.round(LINE_HEIGHT / 3);
const BLOT_RIM = 3;
/** Around a print. */
export const MARGIN = Math.round(LINE_HEIGHT / 4);

const brightness = (rgb: ArrayLike<number>, pixel: number): number =>
  0.299 * at(rgb, pixel) + 0.587 * at(rgb, pixel + 1) + 0.114 * at(rgb, pixel + 2);

/** The median colour of a row's two ends, where a bubble has only padding. */
export function groundOf({ width, rgb }: Picture, y: number, { left, right }: Span): number[] {
  const ends = [1, 3, 5, 7].flatMap((step) => [left + step, right - step]);
  return [0, 1, 2].map((channel) =>
    quantile(
      ends.map((x) => at(rgb, (y * width + x) * 3 + channel)),
      0.5,
    ),
  );
}

/** The boxes around the shapes in `marks` that hold a solid square. It uses `marks` up. */
function blotsIn(marks: Uint8Array, width: number): Box[] {
  const squares = new Uint8Array(marks.length);
  for (let pixel = width + 1; pixel < marks.length; pixel++) {
    if (!marks[pixel]) continue;
    const above = pixel - width;
    const side = 1 + Math.min(at(squares, pixel - 1), at(squares, above), at(squares, above - 1));
    squares[pixel] = Math.min(side, BLOT);
  }
  const blots: Box[] = [];
  for (let seed = squares.indexOf(BLOT); seed >= 0; seed = squares.indexOf(BLOT, seed + 1)) {
    if (!marks[seed]) continue;
    const blot = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
    const stack = [seed];
    for (let pixel = stack.pop(); pixel !== undefined; pixel = stack.pop()) {
      if (!marks[pixel]) continue;
      marks[pixel] = 0;
      const [x, y] = [pixel % width, Math.floor(pixel / width)];
      blot.left = Math.min(blot.left, x);
      blot.top = Math.min(blot.top, y);
      blot.right = Math.max(blot.right, x + 1);
      blot.bottom = Math.max(blot.bottom, y + 1);
      stack.push(pixel - 1, pixel + 1, pixel - width, pixel + width);
    }
    blots.push(blot);
  }
  return blots;
}

/** The writing on a region, whatever its colours, without emoji and photos. */
export function inkOn(picture: Picture, region: Region): Ink {
  const { rgb } = picture;
  const [width, height] = [widthOf(region), heightOf(region)];
  const contrast = new Int16Array(width * height);
  const marks = new Uint8Array(width * height);
  for (const [row, span] of region.rows.entries()) {
    const y = region.top + row;
    const ground = groundOf(picture, y, span);
    const groundBrightness = brightness(ground, 0);
    for (let x = span.left; x < span.right; x++) {
      const [from, to] = [(y * picture.width + x) * 3, row * width + x - region.left];
      contrast[to] = brightness(rgb, from) - groundBrightness;
      const distance =
        Math.abs(at(rgb, from) - at(ground, 0)) +
        Math.abs(at(rgb, from + 1) - at(ground, 1)) +
        Math.abs(at(rgb, from + 2) - at(ground, 2));
      marks[to] = Number(distance > 3 * LEAST_INK);
    }
  }
  for (const { left, top, right, bottom } of blotsIn(marks, width)) {
    const [start, end] = [Math.max(0, left - BLOT_RIM), Math.min(width, right + BLOT_RIM)];
    for (let y = Math.max(0, top - BLOT_RIM); y < bottom + BLOT_RIM; y++)
      contrast.fill(0, y * width + start, y * width + end);
  }

  const strokes = contrast.filter((value) => Math.abs(value) > LEAST_INK);
  const isLight = strokes.reduce((sum, value) => sum + value, 0) > 0;
  const sizes = strokes.map(Math.abs).sort();
  return {
    width,
    height,
    values: Uint8Array.from(contrast.map((value) => Math.max(0, isLight ? value : -value))),
    strongest: at(sizes, Math.floor(0.98 * sizes.length)),
  };
}

export function inkIn(picture: Picture, box: Box): Ink {
  return inkOn(picture, { ...box, rows: Array.from({ length: heightOf(box) }, () => box) });
}

/** The strongest ink of each row or column of a box. */
function peaks({ width, values }: Ink, box: Box, of: 'rows' | 'columns'): number[] {
  const found = new Array<number>(of === 'rows' ? heightOf(box) : widthOf(box)).fill(0);
  for (let y = box.top; y < box.bottom; y++) {
    for (let x = box.left; x < box.right; x++) {
      const place = of === 'rows' ? y - box.top : x - box.left;
      found[place] = Math.max(at(found, place), at(values, y * width + x));
    }
  }
  return found;
}

const floorOf = ({ strongest }: Ink): number => Math.max(LEAST_INK, strongest / 4);

/** The inked stretches of a box, one way, that at least `gap` empty pixels set apart. */
function cut(ink: Ink, box: Box, into: 'rows' | 'columns', gap: number): Box[] {
  const [start, end] =
    into === 'rows' ? (['top', 'bottom'] as const) : (['left', 'right'] as const);
  const pieces: Box[] = [];
  for (const [offset, peak] of peaks(ink, box, into).entries()) {
    if (peak <= floorOf(ink)) continue;
    const [place, last] = [box[start] + offset, pieces.at(-1)];
    if (last && place - last[end] < gap) last[end] = place + 1;
    else pieces.push({ ...box, [start]: place, [end]: place + 1 });
  }
  return pieces;
}

/** The box drawn close around its ink, if it has any. */
export function tightened(ink: Ink, box: Box): Box | undefined {
  return cut(ink, box, 'rows', Infinity).flatMap((row) => cut(ink, row, 'columns', Infinity))[0];
}

/** A lone "i" or "응" has empty rows within it, so pieces that fit in one line's height are one. */
export function linesOf(ink: Ink): Box[] {
  const whole = { left: 0, top: 0, right: ink.width, bottom: ink.height };
  const lines: Box[] = [];
  for (const row of cut(ink, whole, 'rows', 1)) {
    const last = lines.at(-1);
    const isSameLine =
      last && row.top - last.bottom < LINE_HEIGHT / 5 && row.bottom - last.top < 1.15 * LINE_HEIGHT;
    if (isSameLine) last.bottom = row.bottom;
    else lines.push(row);
  }
  return lines.flatMap((line) => tightened(ink, line) ?? []);
}

export function wordsOf(ink: Ink, line: Box, gap: number): Box[] {
  return cut(ink, line, 'columns', gap);
}

/** What the strokes in a box commonly reach. */
export function strengthOf(ink: Ink, box: Box): number {
  return quantile(
    peaks(ink, box, 'columns').filter((peak) => peak > floorOf(ink)),
    0.75,
  );
}

/** A box as black on white with a margin, in the PGM format. */
export function printOf(ink: Ink, box: Box): Buffer {
  const [width, height] = [widthOf(box) + 2 * MARGIN, heightOf(box) + 2 * MARGIN];
  const full = strengthOf(ink, box);
  const pixels = new Uint8ClampedArray(width * height).fill(255);
  for (let y = Math.max(0, box.top - 1); y < Math.min(ink.height, box.bottom + 1); y++) {
    for (let x = Math.max(0, box.left - 1); x < Math.min(ink.width, box.right + 1); x++) {
      const share = at(ink.values, y * ink.width + x) / full;
      // The first tenth is noise.
      pixels[(y - box.top + MARGIN) * width + x - box.left + MARGIN] = (255 * (1 - share)) / 0.9;
    }
  }
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), Buffer.from(pixels.buffer)]);
}
