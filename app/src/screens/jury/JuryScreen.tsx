import type { ReactNode } from 'react';
import { Hero, Screen } from '../../components';

export default function JuryScreen(): ReactNode {
  return <Screen hero={<Hero title="Jury" />} />;
}
