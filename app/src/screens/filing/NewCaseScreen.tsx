import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, QueryFallback, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useCase } from '../../queries/cases';
import { FilingForm } from './FilingForm';

export default function NewCaseScreen({ route }: ScreenProps<'NewCase'>): ReactNode {
  const fromCaseId = route.params?.fromCaseId;
  return fromCaseId ? <Refiling key={fromCaseId} caseId={fromCaseId} /> : <FilingForm />;
}

function Refiling({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCase(caseId);
  if (query.data)
    return <FilingForm earlier={query.data.role === 'owner' ? query.data : undefined} />;
  return (
    <Screen header={<DetailHeader title={t('filing.refileTitle')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
