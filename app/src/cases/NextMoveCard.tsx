import { inQuotes } from '@couple-verdict/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, type IconName } from '../components';
import { space, type ColorName } from '../constants';
import type { NextMove } from './nextMove';
import { dueLabel } from './stepDates';

const LOOKS: Record<NextMove['kind'], [IconName, ColorName]> = {
  own: ['heart', 'brandText'],
  together: ['heart', 'brandText'],
  rule: ['ribbon', 'warning'],
  checkIn: ['sunny', 'warning'],
  counsel: ['chatbubbles', 'brandText'],
  theirTurn: ['checkmark-circle', 'good'],
  madeUp: ['heart', 'good'],
};

function wordsOf(move: NextMove, t: TFunction): string {
  if ('step' in move) return move.step.action;
  return move.kind === 'rule' ? inQuotes(move.text) : t(`makingUp.nextWords.${move.kind}`);
}

interface NextMoveCardProps {
  move: NextMove;
  now: Date;
  onPress: () => void;
}

export function NextMoveCard({ move, now, onPress }: NextMoveCardProps): ReactNode {
  const { t } = useTranslation();
  const [icon, color] = LOOKS[move.kind];
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.words}>
        <View style={styles.eyebrow}>
          <Icon name={icon} size={14} color={color} />
          <AppText variant="caption" weight="bold" color={color}>
            {t(`makingUp.next.${move.kind}`)}
          </AppText>
          {'step' in move && (
            <AppText variant="caption" color="textSoft">
              {dueLabel(move.step.dueAt, now)}
            </AppText>
          )}
        </View>
        <AppText weight="semibold" numberOfLines={4}>
          {wordsOf(move, t)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSoft" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
  eyebrow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
