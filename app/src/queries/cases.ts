import {
  isBeingHeard,
  type Case,
  type CaseChanges,
  type CaseListQuery,
  type NewCase,
  type PartnerStatement,
  type Verdict,
} from '@couple-verdict/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../services/api';
import { dropFromLists, queryClient } from '../sync/client';
import { discardDraft, sendKeyOf } from '../sync/drafts';
import { queryKeys } from '../sync/keys';
import { findInLists, listedItems } from '../sync/listedItems';
import { usePages, type PagedQuery } from './usePages';
import { useWrite, type Write } from './useWrite';

/** The socket tells of each stage, but not of a move up the queue. */
const HEARING_POLL_MS = 4000;
const RETRY_POLL_MS = 1000;

function caseQuery(caseId: string): UseQueryOptions<Case> {
  return {
    queryKey: queryKeys.case(caseId),
    queryFn: () => api('GET /cases/{id}', { path: { id: caseId } }),
  };
}

export function rememberCase(courtCase: Case): void {
  queryClient.setQueryData(queryKeys.case(courtCase.id), courtCase);
}

/** Takes a deleted case off the device too, without waiting for the network. */
function forgetCase(caseId: string): void {
  queryClient.removeQueries({ queryKey: queryKeys.case(caseId) });
  dropFromLists(queryKeys.cases, caseId);
}

/** A list holds whole cases, so any listed case opens at once, offline too. */
export function useCase(caseId: string): UseQueryResult<Case> {
  return useQuery({
    ...caseQuery(caseId),
    initialData: () => findInLists<Case>(queryKeys.cases, caseId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state: { data } }) =>
      data && isBeingHeard(data.state) ? HEARING_POLL_MS : false,
  });
}

export function useCases(
  scope: CaseListQuery['scope'],
  sort: CaseListQuery['sort'] = 'newest',
): PagedQuery<Case> {
  return usePages(queryKeys.caseList(scope, sort), (cursor) =>
    api('GET /cases', { query: { scope, sort, cursor } }),
  );
}

/** As the device last saw it, so it follows the account to any phone, and leaves with it. */
export function latestOwnCase(): Case | undefined {
  return listedItems<Case>(queryKeys.caseList('mine')).find(({ role }) => role === 'owner');
}

export function cachedCase(caseId: string): Case | undefined {
  return queryClient.getQueryData(queryKeys.case(caseId)) ?? findInLists(queryKeys.cases, caseId);
}

export function useFirstVerdict(caseId: string): UseQueryResult<Verdict> {
  return useQuery({
    queryKey: queryKeys.verdict(caseId, 1),
    queryFn: () =>
      api('GET /cases/{id}/verdicts/{version}', { path: { id: caseId, version: '1' } }),
  });
}

/**
 * A guest's story is sent too: the server refuses it, but its refusal may carry helplines.
 * `replaces` is a case with no verdict, which goes when this one is filed.
 */
export function useFileCase(
  { draftKey, replaces, repeats }: { draftKey: string; replaces?: string; repeats?: string },
  onFiled: (courtCase: Case) => void,
): Write<NewCase, Case> {
  return useWrite({
    allowGuest: true,
    send: (body: NewCase) =>
      api('POST /cases', { query: { replaces, repeats }, header: sendKeyOf(draftKey), body }),
    refreshes: [queryKeys.cases, queryKeys.me],
    quiet: ['dailyLimit'],
    onSuccess: (courtCase) => {
      discardDraft(draftKey);
      rememberCase(courtCase);
      onFiled(courtCase);
      if (replaces) forgetCase(replaces);
    },
  });
}

export function useChangeCase(
  caseId: string,
  onChanged?: (courtCase: Case) => void,
): Write<CaseChanges, Case> {
  return useWrite({
    send: (changes: CaseChanges) =>
      api('PATCH /cases/{id}', { path: { id: caseId }, body: changes }),
    refreshes: [queryKeys.case(caseId), queryKeys.cases],
    onSuccess: (courtCase) => {
      rememberCase(courtCase);
      onChanged?.(courtCase);
    },
  });
}

export function useDeleteCase(caseId: string, onDeleted: () => void): Write<void, unknown> {
  return useWrite({
    send: () => api('DELETE /cases/{id}', { path: { id: caseId } }),
    refreshes: [queryKeys.cases],
    onSuccess: () => {
      onDeleted();
      forgetCase(caseId);
    },
  });
}

export function useRewordStatement(
  caseId: string,
  onSent: () => void,
): Write<PartnerStatement, Case> {
  return useWrite({
    allowGuest: true,
    send: (statement: PartnerStatement) =>
      api('PUT /cases/{id}/statement', { path: { id: caseId }, body: statement }),
    refreshes: [queryKeys.case(caseId), queryKeys.cases],
    onSuccess: (courtCase) => {
      rememberCase(courtCase);
      onSent();
    },
  });
}

/** The partner leaves the case, with or without their statement, and it goes from their device. */
function useDeparture(
  caseId: string,
  route: 'POST /cases/{id}/leave' | 'DELETE /cases/{id}/statement',
  onLeft: () => void,
): Write<void, unknown> {
  return useWrite({
    allowGuest: true,
    send: () => api(route, { path: { id: caseId } }),
    refreshes: [queryKeys.cases],
    onSuccess: () => {
      onLeft();
      forgetCase(caseId);
      queryClient.removeQueries({ queryKey: queryKeys.invites });
    },
  });
}

export function useEraseStatement(caseId: string, onErased: () => void): Write<void, unknown> {
  return useDeparture(caseId, 'DELETE /cases/{id}/statement', onErased);
}

export function useLeaveCase(caseId: string, onLeft: () => void): Write<void, unknown> {
  return useDeparture(caseId, 'POST /cases/{id}/leave', onLeft);
}

export function useSetConsent(caseId: string): Write<boolean, Case> {
  return useWrite({
    allowGuest: true,
    send: (mayPublish: boolean) =>
      api('PUT /cases/{id}/consent', { path: { id: caseId }, body: { mayPublish } }),
    refreshes: [queryKeys.case(caseId), queryKeys.cases, queryKeys.allComments],
    onSuccess: rememberCase,
  });
}

export function useRetryHearing(caseId: string): Write<void, unknown> {
  const retry = useWrite({
    allowGuest: true,
    send: () => api('POST /cases/{id}/judge', { path: { id: caseId } }),
    refreshes: [queryKeys.case(caseId), queryKeys.cases, queryKeys.me],
  });
  // The reply waits for the whole hearing. Without a socket, only a read shows that it has begun.
  useQuery({ ...caseQuery(caseId), enabled: retry.isPending, refetchInterval: RETRY_POLL_MS });
  return retry;
}
