import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function PostScreen(): ReactNode {
  return <Screen header={<DetailHeader title="Post" />} />;
}
