import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components';
import { unlockWithPhone } from '../../../services/phoneLock';
import { removeLock, useHasLock } from '../../../stores/lock';

/** It goes on only once the phone has shown that it can open it. */
export function LockRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon="finger-print"
      label={t('lock.title')}
      detail={t('lock.detail.phone')}
      value={useHasLock()}
      onChange={(wanted) => (wanted ? void unlockWithPhone() : removeLock())}
    />
  );
}
