import { inQuotes, TEXT_LIMITS, textLength, type Case } from '@couple-verdict/contract';
import { couplesSteps } from '../../cases/nextMove';
import { courtNames, OWN_SIDE } from '../../cases/partyNames';
import { i18n } from '../../locales';

/**
 * What the counsellors are told, in the verdict's language. It is made on the device, from the case
 * as this reader was sent it, so it can hold nothing that they may not see.
 */
export function caseContext(courtCase: Case): string {
  const { verdict, title, role, makingUp } = courtCase;
  const side = OWN_SIDE[role];
  if (!verdict || !side) return '';
  const { language, facts, headline } = verdict.detail;
  const t = i18n.getFixedT(language);
  const name = courtNames(courtCase, t)[side];
  const rule = makingUp?.rule?.text;
  const opening = [t('makingUp.counsel.about', { title: inQuotes(title), name })];
  const told = facts.map(({ text }) => text);
  const since = [
    t('makingUp.counsel.ruled', { headline }),
    ...(rule ? [t('makingUp.counsel.rule', { rule })] : []),
    ...couplesSteps(courtCase)
      .filter(({ done }) => done)
      .map(({ action }) => t('makingUp.counsel.did', { action })),
  ];

  // Whole lines give way, from the longer part, so that no sentence is cut.
  const joined = (): string => [...opening, told.join(' '), ...since].filter(Boolean).join('\n');
  while (textLength(joined()) > TEXT_LIMITS.counselContext.max)
    (told.join('').length > since.join('').length ? told : since).pop();
  return joined();
}
