import { LIMITS } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Hero, HeroFigure, Screen } from '../../components';
import type { TabProps } from '../../constants/routes';
import { useMe } from '../../queries/me';
import { useKeepFresh } from '../../queries/useKeepFresh';
import { jurorName } from '../../locales/jurors';
import { useHasCaseDraft } from '../../cases/caseDraft';
import { ModelStatus } from '../../components/ModelStatus';
import { MyCaseList } from './MyCaseList';

export default function TrialScreen({ navigation }: TabProps<'Trial'>): ReactNode {
  const { t } = useTranslation();
  const { data: me, refetch } = useMe();
  useKeepFresh(refetch);
  const hasDraft = useHasCaseDraft();

  return (
    <Screen scroll={false} underHero>
      <MyCaseList
        hero={
          <Hero eyebrow={me && jurorName(me)} title={t('trial.title')}>
            <Button
              variant="accent"
              icon={hasDraft ? 'create-outline' : 'add'}
              label={t(hasDraft ? 'trial.continueDraft' : 'trial.file')}
              onPress={() => navigation.navigate('NewCase')}
            />
            {me && (
              <HeroFigure
                label={t(me.aiRequestsLeft > 0 ? 'trial.requestsLeft' : 'trial.requestsSpent')}
                value={`${me.aiRequestsLeft} / ${LIMITS.aiRequestsPerDay}`}
              />
            )}
          </Hero>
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
