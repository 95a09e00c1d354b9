import type {
  Case,
  Invite,
  InviteAnswer,
  InvitePreview,
  InviteRehearsal,
  NewInvite,
  Onboarding,
} from '@couple-verdict/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { ApiError, type FailureCode } from '../services/apiError';
import { completeOnboarding } from './auth';
import { queryKeys } from '../sync/keys';
import { useWrite, type Write, type WriteOptions } from './useWrite';

/** The statement's screen explains these itself: a closed link, a case that turned public, another language, a lost reply. */
export const ANSWER_FAILURES: readonly FailureCode[] = [
  'inviteUsed',
  'inviteExpired',
  'ownInvite',
  'wrongState',
  'otherLanguage',
  'notFound',
  'unreachable',
  'timeout',
  'unavailable',
];

/** What a link to this case would show, for its owner. It makes no link. */
export function useInvitation(
  { id: caseId, verdict }: Case,
  enabled: boolean,
): UseQueryResult<InviteRehearsal> {
  return useQuery({
    // An amended ruling has other facts.
    queryKey: [...queryKeys.case(caseId), 'invitation', verdict?.id],
    queryFn: () => api('GET /cases/{id}/invite', { path: { id: caseId } }),
    enabled,
  });
}

export function useCreateInvite(
  caseId: string,
  onMade: (link: Invite) => void,
): Write<NewInvite, Invite> {
  return useWrite({
    send: (choice: NewInvite) =>
      api('POST /cases/{id}/invite', { path: { id: caseId }, body: choice }),
    refreshes: [queryKeys.case(caseId), queryKeys.cases],
    onSuccess: (link) => onMade(link),
  });
}

export function useInvite(token: string): UseQueryResult<InvitePreview> {
  return useQuery({
    queryKey: queryKeys.invite(token),
    // A mangled token, such as "" or "..", would make the address of some other route.
    queryFn: () =>
      /^\w+$/.test(token)
        ? api('GET /invites/{token}', { path: { token } })
        : Promise.reject(new ApiError('notFound')),
  });
}

export function useAskToTalk(token: string): Write<void, unknown> {
  return useWrite({
    allowGuest: true,
    send: () => api('POST /invites/{token}/talk', { path: { token } }),
    refreshes: [queryKeys.invite(token)],
  });
}

export interface Answer {
  statement: InviteAnswer;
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
