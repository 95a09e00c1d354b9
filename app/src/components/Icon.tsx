import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type ColorName, type Tone } from '../constants';
import { useTheme } from '../stores/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.centred, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  return (
    <View
      style={[
        styles.centred,
        { width: size, height: size, borderRadius: size * 0.35, backgroundColor: colors[tint] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
