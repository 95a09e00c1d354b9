import type { ScreenshotMessage } from '@couple-verdict/contract';
import { heightOf, LINE_HEIGHT, widthOf, type Box, type Picture } from './picture';
import { findRegions, type Region } from './regions';
import { writingOn, type Writing } from './writing';

type Side = ScreenshotMessage['side'];

type Written = Box & { writing: Writing };
export type Bubble = Written & { side: Side };

/** Shares of the picture's width. A bubble on the left leaves room for an avatar. */
const WIDEST = 0.93;
const FURTHEST_FROM_EDGE = { left: 0.22, right: 0.16 };
const OFF_CENTRE = 0.03;
/** A tail sticks out less than this. */
const ALIGNED = 0.025;
/** A pill fills 0.79 of its box at the least. */
const LEAST_FILL = 0.75;
const KEYS_COVER = 0.6;

function isRoundedBox(region: Region): boolean {
  const area = region.rows.reduce((sum, row) => sum + row.right - row.left, 0);
  return area >= LEAST_FILL * widthOf(region) * heightOf(region);
}

/** The avatar and the round buttons in a phone's header. */
function isHeaderIcon(box: Box, { width, height }: Picture): boolean {
  return height > 1.7 * width && box.top < 0.2 * width && widthOf(box) < 1.2 * heightOf(box);
}

function shareARow(one: Box, other: Box): boolean {
  const overlap = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
  return overlap > Math.min(heightOf(one), heightOf(other)) / 2;
}

/** Keys are boxes of one height that fill most of a row. */
function keyboardTop(boxes: Box[], { width, height }: Picture): number {
  const keys = boxes.filter((box) => box.top > height / 2 && widthOf(box) < width / 3);
  const startsRow = (key: Box): boolean => {
    const covered = new Uint8Array(width);
    for (const { left, right, top, bottom } of keys)
      if (Math.abs(top - key.top) + Math.abs(bottom - key.bottom) < 8) covered.fill(1, left, right);
    return covered.reduce((sum, pixel) => sum + pixel, 0) > KEYS_COVER * width;
  };
  return Math.min(height, ...keys.filter(startsRow).map(({ top }) => top));
}

/** Of boxes side by side or inside one another, the others are avatars, buttons and quotations. */
function largestOfTheirRows(regions: Region[]): Region[] {
  const isAvatar = (box: Box): boolean =>
    widthOf(box) < 1.2 * heightOf(box) && box.left < 1.5 * LINE_HEIGHT;
  const rankOf = (box: Box): number => (widthOf(box) * heightOf(box)) / (isAvatar(box) ? 4 : 1);
  const kept: Region[] = [];
  for (const region of regions.toSorted((one, other) => rankOf(other) - rankOf(one)))
    if (!kept.some((other) => shareARow(region, other))) kept.push(region);
  return kept;
}

/** One person's bubbles all start from the same margin. Dates, notices and badges do not. */
function onSide(side: Side, regions: Written[], width: number): Bubble[] {
  const margins = (box: Box): [number, number] => {
    const [left, right] = [box.left / width, 1 - box.right / width];
    return side === 'left' ? [left, right] : [right, left];
  };
  const near = regions.filter((region) => margins(region)[0] < FURTHEST_FROM_EDGE[side]);
  const leaning = near.filter((region) => margins(region)[1] - margins(region)[0] > OFF_CENTRE);
  const alignedWith = (one: Box, among: Written[]): Written[] =>
    among.filter((other) => Math.abs(margins(one)[0] - margins(other)[0]) < ALIGNED);
  const backing = (region: Box): number =>
    alignedWith(region, leaning).reduce((sum, other) => sum + Math.sqrt(widthOf(other)), 0);
  const [typical] = leaning.toSorted((one, other) => backing(other) - backing(one));
  if (!typical) return [];
  const widest = Math.max(...alignedWith(typical, leaning).map(widthOf));
  return alignedWith(typical, near)
    .filter((region) => leaning.includes(region) || widthOf(region) < 1.1 * widest)
    .map((region) => ({ ...region, side }));
}

/** From the top down. */
export function findBubbles(picture: Picture): Bubble[] {
  const boxes = findRegions(picture).filter(
    (region) =>
      widthOf(region) < WIDEST * picture.width &&
      isRoundedBox(region) &&
      !isHeaderIcon(region, picture),
  );
  const end = keyboardTop(boxes, picture);
  const written = largestOfTheirRows(boxes.filter(({ top }) => top < end)).flatMap(
    (region): Written[] => {
      const writing = writingOn(picture, region);
      return writing ? [{ ...region, writing }] : [];
    },
  );
  const right = onSide('right', written, picture.width);
  const others = written.filter(({ top }) => !right.some((bubble) => bubble.top === top));
  return [...right, ...onSide('left', others, picture.width)].sort(
    (one, other) => one.top - other.top,
  );
}
