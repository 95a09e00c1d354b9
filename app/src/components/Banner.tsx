import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, space, TONES, type Tone } from '../constants';
import { useTheme } from '../stores/theme';
import { useAnnouncement } from '../utils/useAnnouncement';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Banner({
  tone = 'brand',
  icon = 'information-circle-outline',
  title,
  message,
  action,
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  const isAlert = tone === 'bad';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.words}>
        {title ? (
          <AppText variant="small" weight="bold" color={text}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small">{message}</AppText>
        {children}
        {action && <Button compact variant="outline" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

export function Disclaimer(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.disclaimer}>
      <Icon name="information-circle-outline" size={16} color="textSoft" />
      <AppText variant="caption" color="textSoft" style={styles.disclaimerText}>
        {t('common.disclaimer')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: corner.md },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.sm },
  disclaimer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  disclaimerText: { flexShrink: 1 },
});
