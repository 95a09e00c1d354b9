import type { ReactNode } from 'react';
import { DetailHeader, Screen } from '../../components';

export default function PostFormScreen(): ReactNode {
  return <Screen header={<DetailHeader title="PostForm" />} />;
}
