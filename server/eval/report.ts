import type { Estimate } from './statistics';

export interface Compared<Value> {
  ours: Value;
  baseline: Value;
}

export interface Row extends Partial<Compared<Estimate>> {
  measure: string;
  unit: keyof typeof UNITS;
  target?: Target;
}

interface Target {
  words: string;
  isMet(ours: number, baseline: number): boolean;
}

const UNITS = {
  share: { scale: 100, digits: 0, sign: '%' },
  points: { scale: 1, digits: 1, sign: '' },
  score: { scale: 1, digits: 2, sign: '' },
  seconds: { scale: 1, digits: 1, sign: ' s' },
  times: { scale: 1, digits: 2, sign: '×' },
};
const BAR_WIDTH = 24;

export function atMost(limit: number, unit: Row['unit']): Target {
  const { scale, sign } = UNITS[unit];
  return { words: `≤ ${limit * scale}${sign}`, isMet: (ours) => ours <= limit };
}

export function atLeastAndAbove(limit: number, unit: Row['unit']): Target {
  const { words, isMet } = atLeast(limit, unit);
  return {
    words: `${words}, and above the baseline`,
    isMet: (ours, baseline) => isMet(ours, baseline) && ours > baseline,
  };
}

export function atLeast(limit: number, unit: Row['unit']): Target {
  const { scale, sign } = UNITS[unit];
  return { words: `≥ ${limit * scale}${sign}`, isMet: (ours) => ours >= limit };
}

/** Works out one figure for each of the two judges. */
export function forBoth(figure: (judge: keyof Compared<never>) => Estimate): Compared<Estimate> {
  return { ours: figure('ours'), baseline: figure('baseline') };
}

export function markdownTable(headings: string[], rows: string[][]): string {
  const lines = [headings, headings.map(() => '---'), ...rows];
  return lines.map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function cell(estimate: Estimate | undefined, unit: Row['unit']): string {
  if (!estimate) return '';
  if (Number.isNaN(estimate.value)) return `none, n=${estimate.n}`;
  const { scale, digits, sign } = UNITS[unit];
  const show = (value: number): string => (value * scale).toFixed(digits);
  const { value, low, high, n } = estimate;
  return `${show(value)}${sign} (${show(low)}–${show(high)}), n=${n}`;
}

function outcome({ target, ours, baseline }: Row): string {
  if (!target || !ours || Number.isNaN(ours.value)) return '';
  return target.isMet(ours.value, baseline?.value ?? NaN) ? 'met' : '**missed**';
}

export function resultsTable(rows: Row[]): string {
  return markdownTable(
    ['Measure', 'This judge', 'One prompt', 'Target', 'Result'],
    rows.map((row) => [
      row.measure,
      cell(row.ours, row.unit),
      cell(row.baseline, row.unit),
      row.target?.words ?? '',
      outcome(row),
    ]),
  );
}

/** Works through the items one at a time, with a progress bar on the standard error stream. */
export async function withProgress<Item, Result>(
  label: string,
  items: Item[],
  work: (item: Item, place: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  function draw(): void {
    const bar = '█'.repeat((BAR_WIDTH * results.length) / items.length).padEnd(BAR_WIDTH, '░');
    const redraws = process.stderr.isTTY && results.length < items.length;
    process.stderr.write(
      `${bar} ${results.length}/${items.length} ${label}${redraws ? '\r' : '\n'}`,
    );
  }
  draw();
  for (const [place, item] of items.entries()) {
    results.push(await work(item, place));
    draw();
  }
  return results;
}
