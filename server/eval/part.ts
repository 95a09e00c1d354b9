import type { LanguageModel } from '../src/model/languageModel';
import type { Dispute, Fight, OneSidedFight, SafetyText } from './datasets';

export interface Bench {
  /** Answers from the cache where it can. */
  model: LanguageModel;
  uncachedModel: LanguageModel;
  disputes: Record<Dispute['split'], Dispute[]>;
  fights: Fight[];
  oneSided: OneSidedFight[];
  safetyTexts: SafetyText[];
  /** How many stories the costlier measures take. */
  subset: number;
}

/** One group of measures. It returns Markdown. */
export type Part = (bench: Bench) => Promise<string>;

/** So many of the items, spread over the list. */
export function evenly<Item>(items: Item[], count: number): Item[] {
  return items.filter((_item, at) => (at * count) % items.length < count);
}
