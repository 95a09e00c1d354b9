import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomClearance } from '../../../components';
import { space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';

export function ReplayFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.footer, { paddingBottom: useBottomClearance() }]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
