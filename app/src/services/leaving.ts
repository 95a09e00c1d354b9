import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { i18n } from '../locales';
import { setTriesLeft } from '../stores/lock';
import { usePreferences } from '../stores/preferences';
import { expireSession, forgetSession, useSession } from '../stores/session';
import { toApiError } from './apiError';
import { sendRequest } from './http';
import { toast } from './toast';

/** Followed by an access token, which soon expires for every use but ending its own sign-in. */
const UNTOLD = 'signedOut:';
const RETELL_MS = 30_000;

async function tellServer(): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (!key.startsWith(UNTOLD)) continue;
    const accessToken = key.slice(UNTOLD.length);
    const ended = await sendRequest('POST /auth/sign-out', {}, { accessToken }).then(
      () => true,
      (error: unknown) => toApiError(error).code === 'unauthenticated',
    );
    if (ended) await AsyncStorage.removeItem(key);
  }
}

/** Needs no connection, so a shared phone can always be cleared. The server is told when it can be. */
function endSignIn(onDevice: () => void): void {
  const { tokens } = useSession.getState();
  onDevice();
  if (tokens) void AsyncStorage.setItem(UNTOLD + tokens.accessToken, '').then(tellServer);
}

export function signOut(): void {
  endSignIn(forgetSession);
}

/** From here only a new sign-in opens the app. The account's drafts wait for it. */
export function giveUpOnLock(): void {
  setTriesLeft(0);
  endSignIn(expireSession);
}

export function keepTellingSignOuts(): () => void {
  const tell = (): void => void (onlineManager.isOnline() && tellServer());
  const timer = setInterval(tell, RETELL_MS);
  const stopOnline = onlineManager.subscribe(tell);
  tell();
  return () => {
    clearInterval(timer);
    stopOnline();
  };
}

export function forgetDeletedAccount(): void {
  forgetSession();
  // Worded before the language is forgotten.
  toast.success(i18n.t('me.deletion.done'));
  usePreferences.setState(usePreferences.getInitialState());
  usePreferences.persist.clearStorage();
}
