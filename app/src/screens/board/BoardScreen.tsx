import type { ReactNode } from 'react';
import { Hero, Screen } from '../../components';

export default function BoardScreen(): ReactNode {
  return <Screen hero={<Hero title="Board" />} />;
}
