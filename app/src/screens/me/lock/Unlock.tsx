import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button } from '../../../components';
import { unlockWithPhone } from '../../../services/phoneLock';

export function Unlock(): ReactNode {
  const { t } = useTranslation();
  // Asked unprompted only once: closing the phone's own prompt also brings the app to the front.
  useEffect(() => {
    if (AppState.currentState === 'active') return void unlockWithPhone();
    const waiting = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      waiting.remove();
      void unlockWithPhone();
    });
    return () => waiting.remove();
  }, []);
  return <Button icon="lock-open-outline" label={t('lock.unlock')} onPress={unlockWithPhone} />;
}
