import type { Case } from '@couple-verdict/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, ConfirmSheet } from '../components';

type PublishSheetProps = Omit<ComponentProps<typeof ConfirmSheet>, 'title' | 'message'> &
  Partial<Pick<Case, 'mayPublish' | 'hidden'>>;

export function PublishSheet({
  mayPublish = null,
  hidden,
  ...sheet
}: PublishSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet {...sheet} title={t('filing.publish.title')} message={t('filing.publish.body')}>
      {mayPublish !== null && (
        <AppText weight="semibold">
          {t(`deal.publish.${mayPublish ? 'given' : 'withheld'}`)}
        </AppText>
      )}
      {hidden && (
        <Banner tone="warning" icon="eye-off-outline" message={t('deal.publish.hidden')} />
      )}
      <AppText variant="small" color="textSoft">
        {t('filing.publish.undo')}
      </AppText>
    </ConfirmSheet>
  );
}
