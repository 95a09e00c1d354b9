import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { corner, space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';

interface RuleTextProps {
  text: string;
  caption?: string;
  /** Until both agree, its frame is only dashed. */
  stands?: boolean;
  children?: ReactNode;
}

/** The couple's rule, framed in the colours of both. */
export function RuleText({ text, caption, stands, children }: RuleTextProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, stands ? styles.standing : styles.unsettled]}>
      {stands && (
        <View aria-hidden style={styles.rings}>
          <View style={[styles.ring, styles.ringA]} />
          <View style={[styles.ring, styles.ringB]} />
        </View>
      )}
      <AppText selectable serif weight="bold" align="center">
        {text}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSoft" align="center">
          {caption}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { gap: space.sm, padding: space.lg, borderRadius: corner.md, borderWidth: 1.5 },
  unsettled: { borderStyle: 'dashed', borderColor: colors.outline },
  standing: { borderColor: colors.sideB, backgroundColor: colors.page },
  rings: { flexDirection: 'row', justifyContent: 'center' },
  ring: { width: 24, height: 24, borderRadius: corner.pill, borderWidth: 3 },
  ringA: { borderColor: colors.sideA },
  ringB: { borderColor: colors.sideB, marginLeft: -9 },
}));
