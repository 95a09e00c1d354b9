import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { i18n } from '../locales';
import { openLock } from '../stores/lock';
import { toast } from './toast';

/** Asks for the face, fingerprint or passcode, and with it opens the lock. */
export async function unlockWithPhone(): Promise<boolean> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
    toast.error(i18n.t('lock.noPhoneLock'));
    return false;
  }
  const { success } = await authenticateAsync({
    promptMessage: i18n.t('lock.prompt'),
    cancelLabel: i18n.t('common.cancel'),
  });
  if (success) openLock(null);
  return success;
}
