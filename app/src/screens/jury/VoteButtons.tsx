import type { VoteChoice } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { corner, space } from '../../constants';
import { useTheme } from '../../stores/theme';
import type { PartyNames } from '../../cases/partyNames';
import { CHOICES } from './choices';

interface VoteButtonsProps {
  names: PartyNames;
  chosen: VoteChoice | null | undefined;
  disabled: boolean;
  onVote: (choice: VoteChoice) => void;
}

export function VoteButtons({ names, chosen, disabled, onVote }: VoteButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('jury.question')}
      style={[styles.group, disabled && styles.disabled]}
    >
      {CHOICES.map(({ choice, color, tint }) => {
        const isChosen = choice === chosen;
        return (
          <Touchable
            key={choice}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onVote(choice)}
            style={[
              styles.button,
              { borderColor: colors[isChosen ? color : 'line'] },
              isChosen && { backgroundColor: colors[tint] },
            ]}
          >
            <Icon
              name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={color}
            />
            <AppText weight="semibold" style={styles.label}>
              {choice === 'equal'
                ? t('jury.equal')
                : t('jury.moreAtFault', { name: names[choice] })}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  disabled: { opacity: 0.5 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corner.md,
    borderWidth: 1.5,
  },
  label: { flex: 1 },
});
