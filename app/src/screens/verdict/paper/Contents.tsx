import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '../../../components';
import { corner, shadow, space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';
import { PARTS, type PartName } from './paperWords';

export const CONTENTS_HEIGHT = 52;
/** The most that lets five labels share one row of a phone. */
const LABEL_SCALE = 1.2;

interface ContentsProps {
  onOpen: (part: PartName) => void;
  /** Pins it over the paper, with the part in view marked. */
  reading?: PartName | 'opening';
}

/** The paper's five parts, each one tap away. */
export function Contents({ onOpen, reading }: ContentsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="toolbar"
      aria-label={t('verdict.paper.contents')}
      style={[styles.row, reading ? styles.pinned : styles.card]}
    >
      {PARTS.map(([numeral, part]) => (
        <Touchable
          key={part}
          aria-label={`${numeral} ${t(`verdict.paper.part.${part}`)}`}
          onPress={() => onOpen(part)}
          style={[styles.entry, part === reading && styles.current]}
        >
          <AppText
            serif
            variant="small"
            weight="bold"
            color="brandText"
            maxFontSizeMultiplier={LABEL_SCALE}
          >
            {numeral}
          </AppText>
          <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={LABEL_SCALE}>
            {t(`verdict.paper.part.${part}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: CONTENTS_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    backgroundColor: colors.card,
  },
  card: { ...shadow.low, borderRadius: corner.lg },
  pinned: {
    ...shadow.mid,
    paddingHorizontal: space.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  entry: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.md },
  current: { backgroundColor: colors.brandTint },
}));
