import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmSheet } from '../../components';

interface SendSheetProps {
  isPublic: boolean;
  mayPublish: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Signed out, the owner looks like anyone else, and a test from them would spend the link. */
export function SendSheet({ isPublic, mayPublish, ...sheet }: SendSheetProps): ReactNode {
  const { t } = useTranslation();
  const audience = isPublic ? 'public' : 'private';
  return (
    <ConfirmSheet
      {...sheet}
      visible
      title={t('deal.send.title')}
      message={t('deal.send.body')}
      confirmLabel={t('deal.send.confirm')}
    >
      <Banner
        tone={isPublic && mayPublish ? 'warning' : 'brand'}
        icon={isPublic ? 'globe-outline' : 'eye-outline'}
        title={t(`deal.send.${audience}.title`)}
        message={t(`deal.send.${audience}.${mayPublish ? 'given' : 'withheld'}`)}
      />
    </ConfirmSheet>
  );
}
