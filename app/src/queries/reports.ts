import type { ReportTarget } from '@couple-verdict/contract';
import type { QueryKey } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryKeys } from '../sync/keys';
import { useWrite, type Write } from './useWrite';

/** This report may be the one that hides its target. */
function placesThatShow({ targetType, targetId }: ReportTarget): QueryKey[] {
  if (targetType === 'case') return [queryKeys.case(targetId), queryKeys.cases];
  if (targetType === 'post') return [queryKeys.post(targetId), queryKeys.posts];
  return targetType === 'comment' ? [queryKeys.allComments] : [];
}

export function useReport(target: ReportTarget, onSent: () => void): Write<string, unknown> {
  return useWrite({
    // A guest may report the case that they are the partner in. The server sends others to sign in.
    allowGuest: target.targetType === 'case',
    send: (reason: string) => api('POST /reports', { body: { ...target, reason } }),
    refreshes: placesThatShow(target),
    onSuccess: onSent,
  });
}
