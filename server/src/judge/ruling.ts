import type { Ratio, Side, VerdictDetail } from '@couple-verdict/contract';

/** A verdict as it is stored. Its prose names the parties by placeholder and states no ratio. */
export interface Ruling extends VerdictDetail {
  /** The neutral account for the partner. Empty when the model wrote none that is fit to show. */
  summary: string;
  /** The places, in each statement's `splitSentences`, of those that feed no generated text. */
  withheld: Record<Side, number[]>;
  /** The same, of each exhibit. Here and in the facts a message has its number as filed. */
  withheldMessages?: Record<Side, number[]>;
}

export const SIDES = ['A', 'B'] as const satisfies Side[];
export const OTHER_SIDE: Record<Side, Side> = { A: 'B', B: 'A' };

export function placeholderOf(side: Side): string {
  return `{${side}}`;
}

/** A half goes toward 50, so that rounding favours neither side. */
export function roundShare(share: number): number {
  return 50 + Math.sign(share - 50) * Math.ceil(Math.abs(share - 50) - 0.5);
}

export function isClose(faultA: number): boolean {
  return Math.abs(faultA - 50) <= 7;
}

/** The weighted mean of the splits exactly as they are shown. */
export function ratioOf({ splits }: Pick<Ruling, 'splits'>): Ratio {
  const points = splits.reduce((sum, { faultA, weight }) => sum + faultA * weight, 0);
  const faultA = roundShare(points / 100);
  return { faultA, faultB: 100 - faultA };
}
