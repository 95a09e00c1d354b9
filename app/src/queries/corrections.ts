import type { Case } from '@couple-verdict/contract';
import { api } from '../services/api';
import { queryKeys } from '../sync/keys';
import { rememberCase } from './cases';
import { useWording } from './makingUp';
import { useWrite, type Write } from './useWrite';

/** Refusals of the words themselves, which belong beside the field. */
export const REFUSED_WORDS = ['nothingNew', 'otherLanguage'] as const;

export function useAmendCase(id: string, onSent: () => void): Write<{ text: string }, Case> {
  return useWrite({
    send: (body: { text: string }) => api('POST /cases/{id}/amend', { path: { id }, body }),
    refreshes: [queryKeys.case(id), queryKeys.cases, queryKeys.me],
    quiet: REFUSED_WORDS,
    onSuccess: (courtCase) => {
      onSent();
      rememberCase(courtCase);
    },
  });
}

export function useNoteFact(
  id: string,
  position: number,
  onSaved: () => void,
): Write<{ text: string | null }, Case> {
  return useWording(
    id,
    (body: { text: string | null }) =>
      api('PUT /cases/{id}/notes/{position}', { path: { id, position }, body }),
    onSaved,
  );
}
