import type { ReactNode } from 'react';
import { Hero, Screen } from '../../components';

export default function CounselScreen(): ReactNode {
  return <Screen hero={<Hero title="Counsel" />} />;
}
