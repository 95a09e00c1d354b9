import type { BalanceChoice, BalanceRound } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, EmptyState, Hero, QueryView, Screen } from '../../components';
import type { TabProps } from '../../constants/routes';
import { useBalanceVote, useTodaysGame } from '../../queries/balance';
import { haptics } from '../../services/haptics';
import { GameCard } from './GameCard';

export default function BalanceScreen({ navigation }: TabProps<'Balance'>): ReactNode {
  const { t } = useTranslation();
  const today = useTodaysGame();
  return (
    <Screen hero={<Hero title={t('balance.title')} subtitle={t('balance.subtitle')} />}>
      <QueryView query={today}>
        {({ game, ...tally }) =>
          game ? (
            <OpenGame round={{ game, ...tally }} />
          ) : (
            <EmptyState
              icon="calendar-clear-outline"
              title={t('balance.noGameTitle')}
              message={t('balance.noGameBody')}
            />
          )
        }
      </QueryView>
      <Button
        variant="outline"
        icon="albums-outline"
        label={t('balance.archive')}
        onPress={() => navigation.navigate('BalanceArchive')}
      />
    </Screen>
  );
}

function OpenGame({ round }: { round: BalanceRound }): ReactNode {
  const { t } = useTranslation();
  const vote = useBalanceVote(round.game.id);

  function onPick(choice: BalanceChoice): void {
    haptics.tap();
    vote.run(choice);
  }

  return (
    <>
      <GameCard
        round={round}
        picking={{ onPick, sending: vote.isPending ? vote.input : undefined }}
      />
      <AppText variant="caption" color="textSoft" align="center">
        {t('balance.nextGame')}
      </AppText>
    </>
  );
}
