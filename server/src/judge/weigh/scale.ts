import type { Language } from '@couple-verdict/contract';
import { roundShare } from '../ruling';

export interface Scale {
  slope: number;
  /** What a narrator who is no more at fault than their partner scores, in each language. */
  offset: Record<Language, number>;
}

/** The quarrel as seen from one party's statement. */
export interface Seat {
  language: Language;
  /** The log odds by which its writer looks more at fault than their partner. */
  lean: number;
  /** From 0 to 1: how far that can be trusted. */
  sureness: number;
}

/** By the model's name. `npm run eval -- fit` prints a row. */
const FITTED = new Map<string, Scale>([
  ['SmolLM3-3B-Q4_0', { slope: 0.31, offset: { en: -2.04, ko: -1.11 } }],
]);
const UNFITTED: Scale = { slope: 0.15, offset: { en: 0, ko: 0 } };
/** No quarrel is heard fully enough to give anyone all of the fault. */
const WIDEST_MARGIN = 40;

export function scaleFor(modelName: string): Scale {
  return FITTED.get(modelName) ?? UNFITTED;
}

/** The share of the fault that falls to the writer of `own`. Swapping the seats mirrors it. */
export function shareOf({ slope, offset }: Scale, own: Seat, other?: Seat): number {
  const corrected = ({ lean, language, sureness }: Seat): number =>
    (lean - offset[language]) * sureness;
  const margin = other ? (corrected(own) - corrected(other)) / 2 : corrected(own);
  return roundShare(50 + WIDEST_MARGIN * Math.tanh(slope * margin));
}

/** The points that the offset adds to a lone narrator's share. */
export function narratorCorrection(scale: Scale, own: Seat): number {
  return shareOf(scale, own) - shareOf({ ...scale, offset: UNFITTED.offset }, own);
}
