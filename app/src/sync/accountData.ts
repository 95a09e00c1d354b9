import { refresh, queryClient } from './client';
import { queryKeys } from './keys';
import { eraseStoredCache } from './storedCache';
import { sessionStatus, useSession, type Session } from '../stores/session';
import { wipeDrafts } from './drafts';
import { discardSavedFiles } from '../services/saveFile';
import { toast } from '../services/toast';
import type { QueryFilters } from '@tanstack/react-query';

const PERSONAL: QueryFilters = { predicate: ({ queryKey }) => queryKey[0] !== queryKeys.health[0] };

function followSession(next: Session, previous: Session): void {
  if (!previous.account || previous.account.userId === next.account?.userId) {
    if (next.tokens && sessionStatus(next) !== sessionStatus(previous)) void refresh(queryKeys.all);
    return;
  }

  // A toast's retry button holds the last account's text.
  toast.dismiss();
  queryClient.getMutationCache().clear();
  // A query that is merely reset goes back to its first data. `PerAccount` makes each anew.
  queryClient.removeQueries(PERSONAL);
  void eraseStoredCache();
  discardSavedFiles();

  const guestSignedIn = previous.account.kind === 'guest' && next.account !== null;
  if (!guestSignedIn) void wipeDrafts();
}

/** The one place that decides what stays on the device when the account changes, in any tab. */
export function guardAccountData(): () => void {
  return useSession.subscribe(followSession);
}
