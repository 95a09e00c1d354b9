import type { SafetyKind } from '@couple-verdict/contract';

/** A support-vector classifier over sentence embeddings, as `npm run eval -- fitSafety` writes it. */
export interface Head {
  /** The mean embedding. Texts differ only a little from it, so it is taken out first. */
  centre: number[];
  examples: { direction: string; weights: Record<SafetyKind, number> }[];
}

/** A text that is like no example is harmless. */
export const UNLIKE_ANY = -1;
const SHARPNESS = 2.5;
/** A direction is stored as one base-36 digit for each of its values. */
const DIGITS = { base: 36, zero: 18, step: 0.008 };

export function directionOf(embedding: number[], centre: number[]): Float32Array {
  const offset = Float32Array.from(embedding, (value, place) => value - (centre[place] as number));
  const length = Math.hypot(...offset);
  return offset.map((value) => value / length);
}

export function encodeDirection(direction: Float32Array): string {
  const { base, zero, step } = DIGITS;
  const digit = (value: number): number =>
    Math.min(base - 1, Math.max(0, Math.round(value / step) + zero));
  return Array.from(direction, (value) => digit(value).toString(base)).join('');
}

export function decodeDirection(digits: string): Float32Array {
  const { base, zero, step } = DIGITS;
  return Float32Array.from(digits, (digit) => (parseInt(digit, base) - zero) * step);
}

/** 1 for the same direction, and falling towards 0. */
export function likeness(one: Float32Array, other: Float32Array): number {
  let cosine = 0;
  for (let n = 0; n < one.length; n++) cosine += (one[n] as number) * (other[n] as number);
  return Math.exp(SHARPNESS * (cosine - 1));
}

export type Scorer = (embedding: number[]) => Record<SafetyKind, number>;

/** Scores are about 1 for a clear disclosure, and about -1 for a clearly harmless text. */
export function scorerOf({ centre, examples }: Head): Scorer {
  const directions = examples.map(({ direction }) => decodeDirection(direction));
  return (embedding) => {
    const direction = directionOf(embedding, centre);
    const scores = { abuse: UNLIKE_ANY, selfHarm: UNLIKE_ANY };
    for (const [place, { weights }] of examples.entries()) {
      const like = likeness(direction, directions[place] as Float32Array);
      scores.abuse += like * weights.abuse;
      scores.selfHarm += like * weights.selfHarm;
    }
    return scores;
  };
}
