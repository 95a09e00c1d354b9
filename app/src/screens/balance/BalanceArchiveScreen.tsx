import type { BalanceRound } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, PagedList, Screen } from '../../components';
import type { ScreenProps } from '../../constants/routes';
import { usePastGames } from '../../queries/balance';
import { GameCard } from './GameCard';

const gameIdOf = ({ game }: BalanceRound): string => game.id;

export default function BalanceArchiveScreen({
  navigation,
}: ScreenProps<'BalanceArchive'>): ReactNode {
  const { t } = useTranslation();
  const games = usePastGames();
  return (
    <Screen scroll={false} header={<DetailHeader title={t('balance.archive')} />}>
      <PagedList
        query={games}
        keyOf={gameIdOf}
        renderItem={(round) => <GameCard round={round} />}
        empty={{
          icon: 'albums-outline',
          title: t('balance.emptyTitle'),
          message: t('balance.emptyBody'),
          action: {
            label: t('balance.emptyAction'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Balance' }),
          },
        }}
      />
    </Screen>
  );
}
