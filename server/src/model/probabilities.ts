/** Keeps every log of odds finite. */
const LEAST_PROBABILITY = 1e-6;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Scales weights to add to 1, with none under `least`. Null when they hold no weight at all. */
export function toOdds(weights: number[], least = LEAST_PROBABILITY): number[] | null {
  const total = sum(weights);
  if (!Number.isFinite(total) || total <= 0) return null;
  const raised = weights.map((weight) => Math.max(weight / total, least));
  return raised.map((probability) => probability / sum(raised));
}
