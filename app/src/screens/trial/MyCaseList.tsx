import type { Case } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components';
import { useCases } from '../../queries/cases';
import { CaseCard } from '../../cases/CaseCard';
import { CaseNews } from '../../cases/CaseNews';

const idOf = ({ id }: Case): string => id;

export function MyCaseList(top: { hero?: ReactNode; header?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cases = useCases('mine');
  return (
    <PagedList
      {...top}
      query={cases}
      keyOf={idOf}
      renderItem={(courtCase) => (
        <CaseCard
          courtCase={courtCase}
          onPress={() => navigation.navigate('Verdict', { caseId: courtCase.id })}
        >
          <CaseNews caseId={courtCase.id} />
        </CaseCard>
      )}
      empty={{
        icon: 'document-text-outline',
        title: t('trial.empty.title'),
        message: t('trial.empty.body'),
        action: { label: t('trial.empty.action'), onPress: () => navigation.navigate('NewCase') },
      }}
    />
  );
}
