import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Screen } from '../../components';
import { MyCaseList } from './MyCaseList';

export default function MyCasesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} header={<DetailHeader title={t('trial.myCases')} />}>
      <MyCaseList />
    </Screen>
  );
}
