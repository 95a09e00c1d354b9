import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, shadow, space } from '../constants';
import { themedStyles } from '../stores/theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  if (onPress)
    return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...shadow.low,
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.lg,
    backgroundColor: colors.card,
  },
  divider: { height: StyleSheet.hairlineWidth, alignSelf: 'stretch', backgroundColor: colors.line },
}));
