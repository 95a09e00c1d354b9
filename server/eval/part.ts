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
