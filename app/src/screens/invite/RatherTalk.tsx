import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useAskToTalk } from '../../queries/invites';
import { OfferRow } from './OfferRow';

export function RatherTalk({ token, isTold }: { token: string; isTold: boolean }): ReactNode {
  const { t } = useTranslation();
  const ask = useAskToTalk(token);
  if (isTold)
    return (
      <Banner
        tone="good"
        icon="chatbubbles-outline"
        title={t('deal.talk.toldTitle')}
        message={t('deal.talk.told')}
      />
    );
  return (
    <OfferRow
      note={t('deal.talk.note')}
      label={t('deal.talk.action')}
      busy={ask.isPending}
      onPress={ask.run}
    />
  );
}
