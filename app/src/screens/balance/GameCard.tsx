import { balanceChoiceSchema, type BalanceRound } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../components';
import { formatDate } from '../../locales/dates';
import { GameOption, type Picking } from './GameOption';

export function GameCard({
  round,
  picking,
}: {
  round: BalanceRound;
  picking?: Picking;
}): ReactNode {
  const { t } = useTranslation();
  const { game, total } = round;
  const turnout = total ? t('balance.picks', { count: total }) : t('balance.noPicks');
  return (
    <Card>
      <AppText variant="caption" weight="semibold" color="textSoft">
        {formatDate(game.date)}
      </AppText>
      <AppText role="heading" aria-level={2} variant={picking ? 'heading' : 'subheading'}>
        {game.question}
      </AppText>
      {balanceChoiceSchema.options.map((choice) => (
        <GameOption key={choice} round={round} choice={choice} picking={picking} />
      ))}
      <AppText role={picking && 'status'} variant="small" color="textSoft" align="center">
        {total === null ? t('balance.pickHint') : turnout}
      </AppText>
    </Card>
  );
}
