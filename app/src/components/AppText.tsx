import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  MAX_TEXT_SCALE,
  TYPE_SCALE,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../constants';
import { fontFace } from '../constants/fonts';
import { useTheme } from '../stores/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** The court paper's typeface. */
  serif?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  serif,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { weight: usualWeight, ...size } = TYPE_SCALE[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.text,
        size,
        fontFace(weight ?? usualWeight, serif),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

// Without this a browser lets one long word widen its row.
const styles = StyleSheet.create({ text: { minWidth: 0, maxWidth: '100%' } });
