import type { Case, Fact, Language, Verdict, VerdictDraft } from '@couple-verdict/contract';
import type { TFunction } from 'i18next';
import { i18n } from '../../../locales';
import { courtNames, type PartyNames } from '../../../cases/partyNames';

export const PARTS = [
  ['I', 'issues'],
  ['II', 'facts'],
  ['III', 'considerations'],
  ['IV', 'judgment'],
  ['V', 'orders'],
] as const;
export type PartName = (typeof PARTS)[number][1];

/** The paper speaks the verdict's language, whatever the app's, and names the parties as its prose does. */
export interface PaperWords {
  t: TFunction;
  names: PartyNames;
}

export function paperWords(courtCase: Case, language: Language): PaperWords {
  const t = i18n.getFixedT(language);
  return { t, names: courtNames(courtCase, t) };
}

export function rulingName({ version }: Verdict): 'oneHeard' | 'bothHeard' {
  return version > 1 ? 'bothHeard' : 'oneHeard';
}

export function factMark(status: Fact['status'], { t, names }: PaperWords): string {
  return t(`verdict.paper.mark.${status}`, names);
}

/** The sum that leads from the issues' splits to the ratio. One issue needs none. */
function ratioSum({ splits = [], faultA }: VerdictDraft, { t, names }: PaperWords): string | null {
  if (splits.length < 2 || faultA === undefined) return null;
  const terms = splits.map((split) => `${split.faultA}\u00a0×\u00a0${split.weight}%`);
  const exact = splits.reduce((total, split) => total + split.faultA * split.weight, 0);
  const sum = `${terms.join(' + ')} ${exact === faultA * 100 ? '=' : '≈'}\u00a0${faultA}`;
  return t('verdict.paper.sum', { name: names.A, sum });
}

/** What stands under the splits, to explain how they became the ratio. */
export function ratioNotes(content: VerdictDraft, words: PaperWords): string[] {
  const count = Math.round(content.narratorCorrection ?? 0);
  const corrected = count > 0 ? words.t('verdict.paper.corrected', { count }) : null;
  return [ratioSum(content, words), corrected].filter((note) => note !== null);
}
