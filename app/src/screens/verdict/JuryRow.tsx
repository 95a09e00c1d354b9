import type { Case } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components';

/** The jury's page links back here, so it is returned to and not stacked again. */
export function useOpenJury(caseId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('JuryCase', { caseId }, { pop: true });
}

export function JuryRow({
  courtCase,
  onLeave,
}: {
  courtCase: Case;
  onLeave?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const openJury = useOpenJury(courtCase.id);
  return (
    <MenuRow
      icon="stats-chart-outline"
      label={t('verdict.jury.open')}
      detail={t('verdict.jury.votes', { count: courtCase.voteCount })}
      onPress={() => {
        onLeave?.();
        openJury();
      }}
    />
  );
}
