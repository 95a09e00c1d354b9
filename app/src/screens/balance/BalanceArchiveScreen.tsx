import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function BalanceArchiveScreen(): ReactNode {
  return <Screen header={<DetailHeader title="BalanceArchive" />} />;
}
