import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space, TONES, type Tone } from '../constants';
import { useTheme } from '../stores/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const LOOKS = { ...TONES, glass: { text: 'onBrand', tint: 'glass' } } as const;

interface PillProps {
  label: string;
  /** `glass` is for the hero's gradient. */
  tone?: Tone | 'glass';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'neutral', icon, style }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { text, tint } = LOOKS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[tint] }, style]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <AppText variant="caption" weight="bold" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: corner.md,
  },
  label: { flexShrink: 1 },
});
