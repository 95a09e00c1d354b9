import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, layout } from '../constants';
import { useTheme } from '../stores/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  inset: { glyph: 'text', fill: 'inset' },
  filled: { glyph: 'onBrand', fill: 'brand' },
  glass: { glyph: 'onBrand', fill: 'glass' },
  bare: { glyph: 'textSoft', fill: null },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'inset',
  busy = false,
  disabled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { glyph, fill } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[glyph]} />
      ) : (
        <Icon name={icon} color={glyph} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  disabled: { opacity: 0.45 },
});
