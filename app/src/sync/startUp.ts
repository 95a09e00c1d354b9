import { applyLanguage } from '../locales';
import { keepCacheStored, restoreCache } from './storedCache';
import { useLock } from '../stores/lock';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { guardAccountData } from './accountData';
import { probeWhileOffline } from '../services/connectivity';
import { watchDevice } from '../services/device';
import { keepTellingSignOuts } from '../services/leaving';
import { watchLock } from '../services/locking';
import { restoreDrafts } from './drafts';
import { keepSocketOpen } from './socket';

/** Reads what the last run left. Whatever cannot be read is done without, so the app always opens. */
export async function restoreDeviceState(): Promise<void> {
  await Promise.allSettled(
    [usePreferences, useSession, useLock].map(({ persist }) => persist.rehydrate()),
  );
  applyLanguage(usePreferences.getState());
  await Promise.allSettled([restoreDrafts(), restoreCache()]);
}

/** Starts everything that runs beside the screens, and returns the function that stops it. */
export function startServices(): () => void {
  const stops = [
    usePreferences.subscribe(applyLanguage),
    guardAccountData(),
    keepCacheStored(),
    watchDevice(),
    watchLock(),
    probeWhileOffline(),
    keepSocketOpen(),
    keepTellingSignOuts(),
  ];
  return () => stops.forEach((stop) => stop());
}
