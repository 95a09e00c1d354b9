import type { ScreenshotMessage } from '@couple-verdict/contract';
import { groundOf } from './ink';
import { at, heightOf, LINE_HEIGHT, quantile, widthOf, type Box, type Picture } from './picture';
import { findRegions, regionsColoured, SAME_COLOUR, type Region } from './regions';
import { writingOn, type Writing } from './writing';

type Side = ScreenshotMessage['side'];

type Written = Box & { writing: Writing; colour: number[] };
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
  // With avatars on both sides, the widest bubbles stand in the middle. Their colour tells.
  const own = alignedWith(typical, leaning);
  const hasOwnColour = ({ colour }: Written): boolean =>
    own.some((other) =>
      colour.every((value, channel) => Math.abs(value - at(other.colour, channel)) <= SAME_COLOUR),
    );
  return alignedWith(typical, near)
    .filter(hasOwnColour)
    .map((region) => ({ ...region, side }));
}

function onSides(written: Written[], width: number): Bubble[] {
  const right = onSide('right', written, width);
  const others = written.filter(({ top }) => !right.some((bubble) => bubble.top === top));
  const bubbles = [...right, ...onSide('left', others, width)];
  // One person's only bubble may stand in the middle, with no other to compare its colour with.
  const silent = (['left', 'right'] as const).filter(
    (side) => !bubbles.some((bubble) => bubble.side === side),
  );
  const [side] = silent;
  if (side && silent.length === 1) {
    const isLong = ({ writing, ...box }: Written): boolean =>
      writing.lines.length > 1 &&
      Math.max(box.left, width - box.right) < FURTHEST_FROM_EDGE.left * width;
    const unplaced = others.filter(({ top }) => !bubbles.some((bubble) => bubble.top === top));
    bubbles.push(...unplaced.filter(isLong).map((region) => ({ ...region, side })));
  }
  return bubbles.sort((one, other) => one.top - other.top);
}

function writtenAmong(picture: Picture, regions: Region[]): Written[] {
  return largestOfTheirRows(regions).flatMap((region) => {
    const writing = writingOn(picture, region);
    const middle = Math.floor(region.rows.length / 2);
    const colour = groundOf(picture, region.top + middle, region.rows[middle] ?? region);
    return writing ? { ...region, writing, colour } : [];
  });
}

/** From the top down. */
export function findBubbles(picture: Picture): Bubble[] {
  const hasBubbleShape = (region: Region): boolean =>
    widthOf(region) < WIDEST * picture.width &&
    isRoundedBox(region) &&
    !isHeaderIcon(region, picture);
  const boxes = findRegions(picture).filter(hasBubbleShape);
  const end = keyboardTop(boxes, picture);
  const crisp = onSides(
    writtenAmong(
      picture,
      boxes.filter(({ top }) => top < end),
    ),
    picture.width,
  );

  // In a compressed copy, some pale bubbles run into the wall. The others give their colour.
  const soft = (['left', 'right'] as const).flatMap((side) => {
    const own = crisp.filter((bubble) => bubble.side === side);
    const colour = [0, 1, 2].map((channel) =>
      quantile(
        own.map(({ colour }) => at(colour, channel)),
        0.5,
      ),
    );
    return own.length > 0 ? regionsColoured(picture, colour) : [];
  });
  const missed = soft.filter(
    (region) =>
      region.top < end &&
      hasBubbleShape(region) &&
      !crisp.some((found) => shareARow(region, found)),
  );
  return onSides([...crisp, ...writtenAmong(picture, missed)], picture.width);
}
