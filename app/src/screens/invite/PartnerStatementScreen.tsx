import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function PartnerStatementScreen(): ReactNode {
  return <Screen header={<DetailHeader title="PartnerStatement" />} />;
}
