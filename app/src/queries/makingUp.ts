import type { Case, Rewording, RuleOffer, Tick } from '@couple-verdict/contract';
import { i18n } from '../locales';
import { api } from '../services/api';
import { toast } from '../services/toast';
import { useHelplineOffer } from '../stores/helplines';
import { queryKeys } from '../sync/keys';
import { rememberCase } from './cases';
import { useWrite, type Write } from './useWrite';

/** A guest partner makes up like anyone else. */
function usePartyWrite<Input>(
  caseId: string,
  send: (input: Input) => Promise<Case>,
  onSaved?: (courtCase: Case, input: Input) => void,
): Write<Input, Case> {
  return useWrite({
    allowGuest: true,
    send,
    refreshes: [queryKeys.case(caseId), queryKeys.cases],
    quiet: ['editConflict'],
    onError: ({ code }) => code === 'editConflict' && toast.error(i18n.t('makingUp.justChanged')),
    onSuccess: (courtCase, input) => {
      rememberCase(courtCase);
      onSaved?.(courtCase, input);
    },
  });
}

export function useWording<Input extends { text: string | null }>(
  caseId: string,
  send: (input: Input) => Promise<Case>,
  onSaved?: () => void,
): Write<Input, Case> {
  return usePartyWrite(caseId, send, ({ heldWords, safety, verdict }, { text }) => {
    onSaved?.();
    // While the verdict still shows, the notice stands far above where the writer is.
    if (safety && verdict && text !== null && heldWords === text)
      useHelplineOffer.setState({ kind: safety.kind });
  });
}

export function useTickStep(id: string, position: number): Write<Tick, Case> {
  return usePartyWrite(id, (body: Tick) =>
    api('PUT /cases/{id}/ticks/{position}', { path: { id, position }, body }),
  );
}

export function useRewordStep(
  id: string,
  position: number,
  onSaved: () => void,
): Write<Rewording, Case> {
  const send = (body: Rewording): Promise<Case> =>
    api('PUT /cases/{id}/steps/{position}', { path: { id, position }, body });
  return useWording(id, send, onSaved);
}

export function useOfferRule(id: string, onSaved?: () => void): Write<RuleOffer, Case> {
  const send = (body: RuleOffer): Promise<Case> =>
    api('PUT /cases/{id}/rule', { path: { id }, body });
  return useWording(id, send, onSaved);
}

export function useWithdrawProposal(id: string): Write<void, Case> {
  return usePartyWrite(id, () => api('DELETE /cases/{id}/proposed-rule', { path: { id } }));
}

export function useAnswerCheckIn(
  id: string,
  onAnswered?: (helped: boolean) => void,
): Write<boolean, Case> {
  return usePartyWrite(
    id,
    (helped: boolean) => api('PUT /cases/{id}/check-in', { path: { id }, body: { helped } }),
    (_courtCase, helped) => onAnswered?.(helped),
  );
}

export function useEraseHeldWords(id: string): Write<void, Case> {
  return usePartyWrite(id, () => api('DELETE /cases/{id}/held-words', { path: { id } }));
}
