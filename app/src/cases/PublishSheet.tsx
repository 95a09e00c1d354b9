import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ConfirmSheet } from '../components';

interface PublishSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'title' | 'message'> {
  hasPartnerStatement?: boolean;
}

export function PublishSheet({ hasPartnerStatement, ...sheet }: PublishSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet {...sheet} title={t('filing.publish.title')} message={t('filing.publish.body')}>
      {hasPartnerStatement && <AppText weight="semibold">{t('filing.publish.statement')}</AppText>}
      <AppText variant="small" color="textSoft">
        {t('filing.publish.undo')}
      </AppText>
    </ConfirmSheet>
  );
}
