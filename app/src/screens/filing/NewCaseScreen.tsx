import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function NewCaseScreen(): ReactNode {
  return <Screen header={<DetailHeader title="NewCase" />} />;
}
