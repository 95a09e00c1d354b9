import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function CounselThreadScreen(): ReactNode {
  return <Screen header={<DetailHeader title="CounselThread" />} />;
}
