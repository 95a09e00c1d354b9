export interface Estimate {
  value: number;
  /** The ends of its 95% interval. */
  low: number;
  high: number;
  n: number;
}

/** A narrator's share of the fault, and whether the crowd blamed them. */
export interface Scored {
  share: number;
  blamed: boolean;
}

const Z_95 = 1.96;
const RESAMPLES = 2000;

export function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function quantile(values: number[], fraction: number): number {
  const sorted = values.toSorted((a, b) => a - b);
  const place = (sorted.length - 1) * fraction;
  return mean([sorted[Math.floor(place)] ?? NaN, sorted[Math.ceil(place)] ?? NaN]);
}

/** The share of true outcomes, with Wilson's interval. */
export function proportion(outcomes: boolean[]): Estimate {
  const n = outcomes.length;
  const value = mean(outcomes.map(Number));
  const pull = Z_95 ** 2 / n;
  const centre = (value + pull / 2) / (1 + pull);
  const reach = Math.sqrt(pull * value * (1 - value) + pull ** 2 / 4) / (1 + pull);
  return { value, low: Math.max(0, centre - reach), high: centre + reach, n };
}

/** Draws items at random, in the same order on every run. */
export function seededDraws<Item>(items: Item[]): () => Item {
  let state = 20_270_106;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length] as Item;
  };
}

/** Any statistic, with a percentile interval. The same data gives the same table. */
export function bootstrap<Item>(items: Item[], statistic: (sample: Item[]) => number): Estimate {
  const draw = seededDraws(items);
  const values = Array.from({ length: RESAMPLES }, () => statistic(items.map(draw)));
  const defined = values.filter(Number.isFinite);
  return {
    value: statistic(items),
    low: quantile(defined, 0.025),
    high: quantile(defined, 0.975),
    n: items.length,
  };
}

export function sharesOf(cases: Scored[], blamed: boolean): number[] {
  return cases.filter((scored) => scored.blamed === blamed).map(({ share }) => share);
}

/** A tie earns half. */
function exceeds(one: number, other: number): number {
  return (Math.sign(one - other) + 1) / 2;
}

export function balancedAccuracy(cases: Scored[]): number {
  return mean([
    mean(sharesOf(cases, true).map((share) => exceeds(share, 50))),
    mean(sharesOf(cases, false).map((share) => exceeds(50, share))),
  ]);
}

/** The chance that a blamed narrator gets a greater share than one who was not. */
export function areaUnderCurve(cases: Scored[]): number {
  const others = sharesOf(cases, false);
  return mean(sharesOf(cases, true).flatMap((share) => others.map((o) => exceeds(share, o))));
}
