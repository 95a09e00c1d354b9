import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, Icon, type IconName } from '../../components';
import { space } from '../../constants';

/** What the partner agrees to by answering. */
export function TheDeal({ isPublic }: { isPublic: boolean }): ReactNode {
  const { t } = useTranslation();
  const lines: [IconName, string][] = [
    ['pie-chart-outline', t('deal.page.shares')],
    ['refresh-outline', t('deal.page.afresh')],
    isPublic
      ? ['globe-outline', t('deal.page.readersPublic')]
      : ['eye-outline', t('deal.page.readersPrivate')],
  ];
  return (
    <Card>
      <AppText role="heading" aria-level={2} weight="bold">
        {t('deal.page.title')}
      </AppText>
      {lines.map(([icon, line]) => (
        <View key={icon} style={styles.line}>
          <Icon name={icon} color="brandText" />
          <AppText variant="small" style={styles.words}>
            {line}
          </AppText>
        </View>
      ))}
      <Divider />
      <AppText variant="small" weight="semibold">
        {t('deal.page.once')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
