import { heightOf, LINE_HEIGHT, widthOf, type Box, type Picture } from './picture';

/** Colours are compared this many pixels apart, since JPEG smears an edge over a few. */
const REACH = 4;
/**
 * The steps in colour that still count as flat. The first keeps a pale bubble apart from its wall.
 * The second sees through the ripples that JPEG leaves in a bright one.
 */
const TOLERANCES = [6, 28];
/** Half the step from WhatsApp's green to its wall. */
export const SAME_COLOUR = 11;

export interface Span {
  left: number;
  right: number;
}

/** A patch of one colour, or of one gentle gradient. */
export interface Region extends Box {
  /** For each row from the top: how far it reaches, with the holes that text leaves filled in. */
  rows: Span[];
}

interface Run extends Span {
  y: number;
  /** Leads to the first run of its region. */
  parent: Run | null;
}

function rootOf(run: Run): Run {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

/** For each pixel, how far its colour is from those to its right and below it. */
function stepsIn({ width, height, rgb }: Picture): Uint8Array {
  const steps = new Uint8Array(width * (height - Math.min(height, REACH)));
  for (let pixel = 0; pixel < steps.length; pixel++) {
    let step = 0;
    for (let byte = pixel * 3; byte < pixel * 3 + 3; byte++) {
      const value = rgb[byte] ?? 0;
      const across = Math.abs(value - (rgb[byte + 3 * REACH] ?? 0));
      step = Math.max(step, across, Math.abs(value - (rgb[byte + 3 * REACH * width] ?? 0)));
    }
    steps[pixel] = step;
  }
  return steps;
}

function flatRuns(steps: Uint8Array, y: number, tolerance: number): Run[] {
  const runs: Run[] = [];
  let left = 0;
  for (let x = 0; x <= steps.length; x++) {
    if (x < steps.length && (steps[x] ?? 0) <= tolerance) continue;
    // Shorter runs are noise, and would let a bubble leak into the wall.
    if (x - left >= REACH) runs.push({ y, left, right: x, parent: null });
    left = x + 1;
  }
  return runs;
}

function joinTouching(above: Run[], below: Run[]): void {
  let [up, down] = [0, 0];
  for (let [one, other] = [above[0], below[0]]; one && other;) {
    if (one.left < other.right && other.left < one.right) {
      const [root, otherRoot] = [rootOf(one), rootOf(other)];
      if (root.y < otherRoot.y) otherRoot.parent = root;
      else if (root !== otherRoot) root.parent = otherRoot;
    }
    if (one.right < other.right) one = above[++up];
    else other = below[++down];
  }
}

function widening(rows: Span[]): Span[] {
  let [left, right] = [Infinity, 0];
  return rows.map((row) => ({
    left: (left = Math.min(left, row.left)),
    right: (right = Math.max(right, row.right)),
  }));
}

/** `runs` are in reading order. A row reaches as far as rows both above and below it do. */
function regionOf(runs: Run[]): Region {
  const top = runs[0]?.y ?? 0;
  const spans: Span[] = [];
  for (const { y, left, right } of runs)
    spans[y - top] = { left: spans[y - top]?.left ?? left, right };
  const [fromTop, fromBottom] = [widening(spans), widening(spans.toReversed()).toReversed()];
  const rows = fromTop.map(({ left, right }, y) => ({
    left: Math.max(left, fromBottom[y]?.left ?? left),
    right: Math.min(right, fromBottom[y]?.right ?? right),
  }));
  return { left: 0, right: 0, ...fromTop.at(-1), top, bottom: top + rows.length, rows };
}

function patchesIn(steps: Uint8Array, width: number, tolerance: number): Run[][] {
  const rows: Run[][] = [];
  for (let y = 0; y < steps.length / width; y++) {
    const runs = flatRuns(steps.subarray(y * width, (y + 1) * width - REACH), y, tolerance);
    joinTouching(rows.at(-1) ?? [], runs);
    rows.push(runs);
  }
  const patches = new Map<Run, Run[]>();
  for (const run of rows.flat()) {
    const root = rootOf(run);
    if (!patches.get(root)?.push(run)) patches.set(root, [run]);
  }
  return [...patches.values()];
}

function regionsIn(steps: Uint8Array, width: number, tolerance: number): Region[] {
  return patchesIn(steps, width, tolerance)
    .filter((runs) => runs.length >= LINE_HEIGHT)
    .map(regionOf)
    .filter((region) => Math.min(heightOf(region), widthOf(region)) >= 1.1 * LINE_HEIGHT);
}

/** The patches that could hold a line of text. One may be found at each tolerance. */
export function findRegions(picture: Picture): Region[] {
  const steps = stepsIn(picture);
  return TOLERANCES.flatMap((tolerance) => regionsIn(steps, picture.width, tolerance));
}

/** Those of one colour, however soft their edges. */
export function regionsColoured(
  { width, rgb }: Picture,
  [red = 0, green = 0, blue = 0]: number[],
): Region[] {
  const distances = new Uint8Array(rgb.length / 3);
  for (let pixel = 0, byte = 0; pixel < distances.length; pixel++, byte += 3) {
    distances[pixel] = Math.max(
      Math.abs((rgb[byte] ?? 0) - red),
      Math.abs((rgb[byte + 1] ?? 0) - green),
      Math.abs((rgb[byte + 2] ?? 0) - blue),
    );
  }
  return regionsIn(distances, width, SAME_COLOUR);
}
