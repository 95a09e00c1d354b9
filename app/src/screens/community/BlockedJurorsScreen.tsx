import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function BlockedJurorsScreen(): ReactNode {
  return <Screen header={<DetailHeader title="BlockedJurors" />} />;
}
