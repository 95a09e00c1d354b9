import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function JuryCaseScreen(): ReactNode {
  return <Screen header={<DetailHeader title="JuryCase" />} />;
}
