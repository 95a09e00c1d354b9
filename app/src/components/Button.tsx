import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, layout, space, type ColorName } from '../constants';
import { useTheme } from '../stores/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'accent' | 'outline' | 'glass' | 'bare' | 'danger';

const LOOKS: Record<ButtonVariant, { text: ColorName; fill?: ColorName; edge?: ColorName }> = {
  filled: { text: 'onBrand', fill: 'brand' },
  accent: { text: 'onAccent', fill: 'accent' },
  outline: { text: 'brandText', edge: 'brandText' },
  glass: { text: 'onBrand', fill: 'glass', edge: 'glassLine' },
  bare: { text: 'brandText' },
  danger: { text: 'onBrand', fill: 'dangerFill' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy = false,
  compact = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill, edge } = LOOKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        edge && { borderColor: colors[edge], borderWidth: 1.5 },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!busy && icon && <Icon name={icon} size={compact ? 16 : 20} color={text} />}
      <AppText
        variant={compact ? 'small' : 'body'}
        weight="bold"
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  compact: { minHeight: layout.touchTarget, paddingHorizontal: space.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
