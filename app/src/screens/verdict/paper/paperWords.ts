import {
  FIRST_PROMPT_VERSION,
  type Case,
  type Fact,
  type Language,
  type Side,
  type Verdict,
  type VerdictDraft,
} from '@couple-verdict/contract';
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

/** Where a message of an exhibit stands. Null for a sentence of a statement. */
export function citationOf(
  source: Fact['sources'][number] | undefined,
  { t, names }: PaperWords,
): string | null {
  if (!source?.message) return null;
  return t('exhibit.filed.citation', { number: source.message, name: names[source.side] });
}

/** What stands over one issue's consideration: one party's share, or else the split between them. */
export type IssueHead = { title: string } & ({ side: Side; share: string } | { faultA: number });

/** Two issues are each party's conduct. Drawn as 0:100, either would read as all of the blame. */
export function issueHeads(
  { splits = [], promptVersion }: VerdictDraft,
  { t, names }: PaperWords,
): IssueHead[] {
  return splits.map(({ faultA, weight }, place) => {
    const issue = place + 1;
    if (promptVersion === FIRST_PROMPT_VERSION)
      return { title: t('verdict.paper.weight', { issue, weight }), faultA };
    if (splits.length === 1) return { title: t('verdict.paper.issue', { issue }), faultA };
    const side = faultA > 50 ? 'A' : 'B';
    const title = t('verdict.paper.conduct', { issue, name: names[side] });
    return { title, side, share: t('verdict.paper.conductShare', { weight }) };
  });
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
  const { t } = words;
  const points = Math.round(content.narratorCorrection ?? 0);
  const count = Math.abs(points);
  const notes =
    content.promptVersion === FIRST_PROMPT_VERSION
      ? [ratioSum(content, words), points > 0 && t('verdict.paper.splitsCorrected', { count })]
      : [count > 0 && t(`verdict.paper.${points > 0 ? 'corrected' : 'eased'}`, { count })];
  return notes.filter((note) => typeof note === 'string');
}
