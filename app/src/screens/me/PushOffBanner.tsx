import type { PushPermission } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';

export function PushOffBanner({ permission }: { permission: PushPermission }): ReactNode {
  const { t } = useTranslation();
  if (permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={t('me.notifications.offTitle')}
      message={t('me.notifications.offBody')}
    />
  );
}
