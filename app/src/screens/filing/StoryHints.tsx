import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, GradientPanel, Icon } from '../../components';
import { space } from '../../constants';

const HINTS = [
  ['happened', 'time-outline'],
  ['said', 'chatbubble-ellipses-outline'],
  ['theirs', 'swap-horizontal'],
] as const;

export function StoryHints(): ReactNode {
  const { t } = useTranslation();
  return (
    <GradientPanel style={styles.panel}>
      <AppText role="heading" aria-level={2} weight="bold" color="onBrand">
        {t('filing.hints.title')}
      </AppText>
      {HINTS.map(([hint, icon]) => (
        <View key={hint} style={styles.row}>
          <Icon name={icon} size={18} color="sideBOnHero" />
          <AppText variant="small" color="onBrandSoft" style={styles.words}>
            <AppText variant="small" weight="semibold" color="onBrand">
              {t(`filing.hints.${hint}.ask`)}
            </AppText>{' '}
            {t(`filing.hints.${hint}.how`)}
          </AppText>
        </View>
      ))}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
