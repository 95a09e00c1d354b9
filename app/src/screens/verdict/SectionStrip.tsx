import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { space } from '../../constants';
import { themedStyles } from '../../stores/theme';

const SECTIONS = [
  ['ruling', 'document-text'],
  ['makeUp', 'heart'],
  ['replay', 'chatbubbles'],
] as const;
export type Section = (typeof SECTIONS)[number][0];

/** The most that lets three labels share one row of a small phone. */
const LABEL_SCALE = 1.5;
const MOST_SCALE_WITH_ICONS = 1.25;

interface SectionStripProps {
  current: Section;
  onOpen: (section: Section) => void;
}

export function SectionStrip({ current, onOpen }: SectionStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasIcons = useWindowDimensions().fontScale <= MOST_SCALE_WITH_ICONS;
  return (
    <View role="tablist" style={styles.strip}>
      {SECTIONS.map(([section, icon]) => {
        const selected = section === current;
        const color = selected ? 'brandText' : 'textSoft';
        return (
          <Touchable
            key={section}
            role="tab"
            aria-selected={selected}
            onPress={() => onOpen(section)}
            style={[styles.tab, selected && styles.selected]}
          >
            {hasIcons && (
              <Icon name={selected ? icon : `${icon}-outline`} size={16} color={color} />
            )}
            <AppText
              variant="small"
              weight="bold"
              color={color}
              maxFontSizeMultiplier={LABEL_SCALE}
            >
              {t(`verdict.section.${section}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', paddingHorizontal: space.lg, marginBottom: -1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.brandText },
}));
