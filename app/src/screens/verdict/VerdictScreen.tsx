import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function VerdictScreen(): ReactNode {
  return <Screen header={<DetailHeader title="Verdict" />} />;
}
