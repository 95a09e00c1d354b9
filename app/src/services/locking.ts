import { AppState } from 'react-native';
import { i18n } from '../locales';
import { closeLock, removeLock, useLock } from '../stores/lock';
import { accountId, useSession, type Session } from '../stores/session';
import { toast } from './toast';

const ERRAND_MS = 3 * 60_000;
/** Android's share call returns before its sheet has covered the app. */
const HANDOVER_MS = 2000;

let errand: { leaveBy: number; backBy: number } | null = null;

/**
 * For a call that opens a picker, a share sheet or another of the system's windows. Leaving the app
 * for it does not lock the app, if the user is back within a few minutes.
 */
export async function asErrand<Result>(call: () => Promise<Result>): Promise<Result> {
  const backBy = Date.now() + ERRAND_MS;
  const started = (errand = { leaveBy: backBy, backBy });
  try {
    return await call();
  } finally {
    started.leaveBy = Date.now() + HANDOVER_MS;
  }
}

function followSession(next: Session, previous: Session): void {
  const { setting } = useLock.getState();
  if (!setting) return;
  if (accountId(next) !== accountId(previous)) return removeLock();
  if (setting.triesLeft > 0 || !next.tokens || previous.tokens) return;
  removeLock();
  toast.info(i18n.t('lock.removed'));
}

/** Closes the lock as the app goes out of sight, so that nothing shows for a moment on return. */
export function watchLock(): () => void {
  if (!accountId() && useLock.getState().setting) removeLock();
  let isAway = false;
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      isAway = true;
      if (!errand || Date.now() > errand.leaveBy) closeLock();
    } else if (state === 'active' && isAway) {
      if (errand && Date.now() > errand.backBy) closeLock();
      [isAway, errand] = [false, null];
    }
  });
  const stopSession = useSession.subscribe(followSession);
  return () => {
    appState.remove();
    stopSession();
  };
}
