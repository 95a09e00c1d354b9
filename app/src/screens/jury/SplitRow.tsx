import type { VoteSplit } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components';
import { corner, space } from '../../constants';
import { useTheme } from '../../stores/theme';
import type { PartyNames } from '../../cases/partyNames';
import { CHOICES } from './choices';

const BAR = { height: 8, rx: 4, ry: 4 };
/** In percent of the bar, like the shares. */
const GAP = 1;

function SplitBar({ split }: { split: VoteSplit }): ReactNode {
  const { colors } = useTheme();
  const drawn = CHOICES.filter(({ choice }) => split[choice] > 0);
  const scale = (100 - GAP * (drawn.length - 1)) / 100;
  const startOf = (place: number): number =>
    drawn.slice(0, place).reduce((x, { choice }) => x + split[choice] * scale + GAP, 0);
  return (
    <Svg width="100%" height={BAR.height}>
      {drawn.map(({ choice, color }, place) => (
        <Rect
          key={choice}
          {...BAR}
          x={`${startOf(place)}%`}
          width={`${split[choice] * scale}%`}
          fill={colors[color]}
        />
      ))}
    </Svg>
  );
}

interface SplitRowProps {
  group: string;
  total: number;
  split: VoteSplit;
  names: PartyNames;
}

/** How one group voted. A screen reader hears it as one sentence. */
export function SplitRow({ group, total, split, names }: SplitRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const votes = t('jury.votes', { count: total });
  const labels = { ...names, equal: t('jury.equalShort') };
  const spoken = t('jury.spoken', { group, votes, nameA: names.A, nameB: names.B, ...split });
  return (
    <View accessible role="img" aria-label={spoken} style={styles.row}>
      <RowTitle title={group} note={votes} />
      <View style={styles.spread}>
        {CHOICES.map(({ choice, color }) => (
          <View key={choice} style={styles.share}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <AppText
              variant="caption"
              style={styles.shrink}
            >{`${labels[choice]} ${split[choice]}%`}</AppText>
          </View>
        ))}
      </View>
      <SplitBar split={split} />
    </View>
  );
}

export function RowTitle({ title, note }: { title: string; note: string }): ReactNode {
  return (
    <View style={styles.spread}>
      <AppText variant="small" weight="bold">
        {title}
      </AppText>
      <AppText variant="caption" color="textSoft">
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  share: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: corner.pill },
  shrink: { flexShrink: 1 },
});
