import type { ReactNode } from 'react';
import { Hero, Screen } from '../../components';

export default function TrialScreen(): ReactNode {
  return <Screen hero={<Hero title="Trial" />} />;
}
