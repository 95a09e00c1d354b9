import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function NewCounselScreen(): ReactNode {
  return <Screen header={<DetailHeader title="NewCounsel" />} />;
}
