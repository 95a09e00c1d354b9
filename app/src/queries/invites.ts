import type {
  Case,
  Invite,
  InvitePreview,
  InviteRehearsal,
  NewInvite,
  Onboarding,
  PartnerStatement,
} from '@couple-verdict/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import type { FailureCode } from '../services/apiError';
import { completeOnboarding } from './auth';
import { queryKeys } from '../sync/keys';
import { useWrite, type Write, type WriteOptions } from './useWrite';

/** The statement's screen explains these itself: a closed link, another language, a lost reply. */
export const ANSWER_FAILURES: readonly FailureCode[] = [
  'inviteUsed',
  'inviteExpired',
  'ownInvite',
  'otherLanguage',
  'notFound',
  'unreachable',
  'timeout',
  'unavailable',
];

/** What a link to this case would show, for its owner. It makes no link. */
export function useInvitation(caseId: string, enabled: boolean): UseQueryResult<InviteRehearsal> {
  return useQuery({
    queryKey: [...queryKeys.case(caseId), 'invitation'],
    queryFn: () => api('GET /cases/{id}/invite', { path: { id: caseId } }),
    enabled,
  });
}

export function useCreateInvite(caseId: string): Write<NewInvite, Invite> {
  return useWrite({
    send: (choice: NewInvite) =>
      api('POST /cases/{id}/invite', { path: { id: caseId }, body: choice }),
    refreshes: [queryKeys.case(caseId), queryKeys.cases],
  });
}

export function useInvite(token: string): UseQueryResult<InvitePreview> {
  return useQuery({
    queryKey: queryKeys.invite(token),
    queryFn: () => api('GET /invites/{token}', { path: { token } }),
  });
}

export interface Answer {
  statement: PartnerStatement;
  /** From someone who has not been through onboarding. */
  profile?: Onboarding;
}

export function useAnswerInvite(
  token: string,
  outcomes: Pick<WriteOptions<Answer, Case>, 'onSuccess' | 'onError'>,
): Write<Answer, Case> {
  return useWrite({
    ...outcomes,
    allowGuest: true,
    send: async ({ statement, profile }: Answer) => {
      if (profile) await completeOnboarding(profile);
      return api('POST /invites/{token}', { path: { token }, body: statement });
    },
    refreshes: [queryKeys.invite(token), queryKeys.cases],
    quiet: ANSWER_FAILURES,
  });
}
