import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Screen } from '../../components';
import { ModelStatus } from '../../components/ModelStatus';
import { InboxButton } from './InboxButton';
import { MyCaseList } from './MyCaseList';
import { TrialHero } from './TrialHero';

export default function TrialScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} underHero>
      <MyCaseList
        hero={
          <>
            <TrialHero />
            <InboxButton />
          </>
        }
        header={
          <>
            <ModelStatus />
            <AppText role="heading" aria-level={2} variant="subheading">
              {t('trial.myCases')}
            </AppText>
          </>
        }
      />
    </Screen>
  );
}
