import { LIMITS } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasCaseDraft } from '../../cases/caseDraft';
import { leadingCase } from '../../cases/nextMove';
import { NextMoveCard } from '../../cases/NextMoveCard';
import { Button, Hero, HeroFigure } from '../../components';
import { jurorName } from '../../locales/jurors';
import { useCases } from '../../queries/cases';
import { useMe } from '../../queries/me';
import { useKeepFresh } from '../../queries/useKeepFresh';
import { useNow } from '../../utils/useNow';

/** While a case is open, making up comes before filing another. */
export function TrialHero(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: me, refetch } = useMe();
  useKeepFresh(refetch);
  const hasDraft = useHasCaseDraft();
  const now = useNow();
  const open = leadingCase(useCases('mine').data?.pages[0]?.items ?? [], now);

  return (
    <Hero
      eyebrow={me && jurorName(me)}
      title={t(open ? 'makingUp.home' : 'trial.title')}
      subtitle={open && t('makingUp.homeCase', { title: open.courtCase.title })}
    >
      {open && (
        <NextMoveCard
          move={open.move}
          now={now}
          onPress={() =>
            navigation.navigate('Verdict', { caseId: open.courtCase.id, view: 'makeUp' })
          }
        />
      )}
      <Button
        variant={open ? 'glass' : 'accent'}
        icon={hasDraft ? 'create-outline' : 'add'}
        label={t(hasDraft ? 'trial.continueDraft' : 'trial.file')}
        onPress={() => navigation.navigate('NewCase')}
      />
      {me && (
        <HeroFigure
          quiet={Boolean(open)}
          label={t(me.aiRequestsLeft > 0 ? 'trial.requestsLeft' : 'trial.requestsSpent')}
          value={`${me.aiRequestsLeft} / ${LIMITS.aiRequestsPerDay}`}
        />
      )}
    </Hero>
  );
}
