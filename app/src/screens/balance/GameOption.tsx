import type { BalanceChoice, BalanceRound } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText, Pill, Touchable } from '../../components';
import { corner, SIDE_TONES, space } from '../../constants';
import { themedStyles, useTheme } from '../../stores/theme';

export interface Picking {
  onPick: (choice: BalanceChoice) => void;
  /** The pick that is on its way to the server. */
  sending: BalanceChoice | undefined;
}

interface GameOptionProps {
  round: BalanceRound;
  choice: BalanceChoice;
  /** Makes the option a button. */
  picking?: Picking;
}

export function GameOption({ round, choice, picking }: GameOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = colors[`side${choice}`];
  const share = round.total ? round.percentages?.[choice] : undefined;
  const isMine = round.myChoice === choice;
  const frame = [styles.option, isMine && { borderColor: color }];

  const content = (
    <>
      <View style={styles.row}>
        <Pill label={choice} tone={SIDE_TONES[choice]} />
        <View style={styles.words}>
          <AppText weight="semibold">{round.game[`option${choice}`]}</AppText>
          {isMine && (
            <AppText variant="caption" weight="bold" color="textSoft">
              {t('balance.myPick')}
            </AppText>
          )}
        </View>
        {picking?.sending === choice && <ActivityIndicator aria-hidden color={colors.brandText} />}
        {share !== undefined && <AppText variant="heading">{`${share}%`}</AppText>}
      </View>
      {share !== undefined && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${share}%`, backgroundColor: color }]} />
        </View>
      )}
    </>
  );

  if (!picking) return <View style={frame}>{content}</View>;
  return (
    <Touchable
      disabled={round.myChoice !== null || picking.sending !== undefined}
      onPress={() => picking.onPick(choice)}
      style={[frame, styles.button]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.md,
    borderWidth: 2,
    borderColor: colors.line,
  },
  button: { minHeight: 84 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: { height: 8, borderRadius: corner.pill, backgroundColor: colors.inset },
  fill: { height: '100%', borderRadius: corner.pill },
}));
