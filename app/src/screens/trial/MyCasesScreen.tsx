import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function MyCasesScreen(): ReactNode {
  return <Screen header={<DetailHeader title="MyCases" />} />;
}
