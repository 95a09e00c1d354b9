import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components';
import type { ScreenProps } from '../../constants/routes';
import { useCase } from '../../queries/cases';
import { FilingForm } from './FilingForm';

export default function NewCaseScreen({ route }: ScreenProps<'NewCase'>): ReactNode {
  const { fromCaseId, repeats } = route.params ?? {};
  return fromCaseId ? (
    <Refiling key={fromCaseId} caseId={fromCaseId} />
  ) : (
    <FilingForm key={repeats} />
  );
}

function Refiling({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useCase(caseId)} title={t('filing.refileTitle')}>
      {(earlier) => <FilingForm earlier={earlier.role === 'owner' ? earlier : undefined} />}
    </QueryScreen>
  );
}
