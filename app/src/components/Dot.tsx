import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner } from '../constants';
import { themedStyles } from '../stores/theme';

/** Marks something new. Decoration only: the control around it says so in its label. */
export function Dot({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return <View style={[useStyles().dot, style]} />;
}

const useStyles = themedStyles((colors) => ({
  dot: {
    width: 12,
    height: 12,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
