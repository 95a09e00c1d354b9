import type { ReactNode } from 'react';
import { Hero, Screen } from '../../components';

export default function BalanceScreen(): ReactNode {
  return <Screen hero={<Hero title="Balance" />} />;
}
