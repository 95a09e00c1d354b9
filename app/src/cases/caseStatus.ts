import { isBeingHeard, type Case, type Verdict } from '@couple-verdict/contract';
import type { TFunction } from 'i18next';
import { timeUntil } from '../locales/dates';

export type CaseStatus =
  Case['state'] | 'madeUp' | 'linkExpired' | 'noDispute' | 'otherLanguage' | 'notHeard';

export function stepCount({ ticks }: Case): { done: number; total: number } {
  return { done: ticks?.filter((tick) => tick.done).length ?? 0, total: ticks?.length ?? 0 };
}

/** Once the reader has said whether it helped, their word outranks the ticks. */
export function isMadeUp(courtCase: Case): boolean {
  const { done, total } = stepCount(courtCase);
  return courtCase.makingUp?.checkIn.own?.helped ?? (total > 0 && done === total);
}

export function isLinkExpired({ invite }: Pick<Case, 'invite'>, now: Date = new Date()): boolean {
  return invite !== null && new Date(invite.expiresAt) <= now;
}

/** Where the case stands for this reader, which is finer than its state. */
export function caseStatus(courtCase: Case): CaseStatus {
  const { state, safety, failure, can } = courtCase;
  // Plain words get their notice before the judge has read them, and may yet be heard.
  if (safety?.kind === 'abuse' && !isBeingHeard(state) && !can.retry) return 'notHeard';
  if (state === 'failed')
    return failure === 'noDispute' || failure === 'otherLanguage' ? failure : state;
  if (state !== 'rejudging' && isMadeUp(courtCase)) return 'madeUp';
  return isLinkExpired(courtCase) ? 'linkExpired' : state;
}

/** One line on what comes next. */
export function caseNote(courtCase: Case, t: TFunction): string {
  const status = caseStatus(courtCase);
  const steps = stepCount(courtCase);
  if (status === 'awaitingPartner' && courtCase.invite?.wantsToTalk) return t('deal.talk.wanted');
  if (status === 'awaitingPartner' && courtCase.invite)
    return t('trial.linkExpiresIn', { span: timeUntil(courtCase.invite.expiresAt) });
  if (status === 'madeUp' && steps.done < steps.total) return t('makingUp.helpedNote');
  const note = t(`trial.note.${status}`);
  const isMending = steps.done > 0 && (status === 'judged' || status === 'final');
  return isMending ? `${note} · ${t('trial.stepsDone', steps)}` : note;
}

/** "Private · Case 2027-0142". Who can see it comes first, since a narrow header cuts the end. */
export function caseCaption({ caseNo, hidden, visibility }: Case, t: TFunction): string {
  const audience = hidden && visibility === 'public' ? 'hidden' : visibility;
  return `${t(`trial.audience.${audience}`)} · ${t('trial.caseNo', { caseNo })}`;
}

/** Which of a case's rulings this is, and who was heard for it. */
export function rulingCaption({ version, amended }: Verdict, t: TFunction): string {
  if (amended) return t('corrections.amend.ruling');
  return t(version > 1 ? 'trial.ratio.bothHeard' : 'trial.ratio.oneHeard');
}

export function isBeforeJury({ visibility, hidden, verdict }: Case): boolean {
  return visibility === 'public' && !hidden && verdict !== null;
}
