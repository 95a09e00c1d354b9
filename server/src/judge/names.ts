import { isRelativeName, type Language, type Side } from '@couple-verdict/contract';
import { fitParticle } from '../text/particles';

export const COURT_NAMES: Record<Language, Record<Side, string>> = {
  en: { A: 'the submitter', B: 'the partner' },
  ko: { A: '신청인', B: '상대방' },
};

const PLACEHOLDER_AND_ENDING = /\{([AB])\}([가-힣]*(?:\([가-힣]\)[가-힣]*)?)/g;
const SENTENCE_START = /(?:^|[.!?]["”)]?\s+)["“(]?$/;

export function namesFor(labels: Record<Side, string>, language: Language): Record<Side, string> {
  const nameOf = (side: Side): string =>
    isRelativeName(labels[side]) ? COURT_NAMES[language][side] : labels[side];
  return { A: nameOf('A'), B: nameOf('B') };
}

/** Works in one pass, so a name that looks like a placeholder stays as it was typed. */
export function fillNames(text: string, names: Record<Side, string>): string {
  return text.replace(PLACEHOLDER_AND_ENDING, (_match, side: Side, ending: string, at: number) => {
    const name = names[side];
    const needsCapital = name === COURT_NAMES.en[side] && SENTENCE_START.test(text.slice(0, at));
    return (needsCapital ? `T${name.slice(1)}` : name) + fitParticle(name, ending);
  });
}
