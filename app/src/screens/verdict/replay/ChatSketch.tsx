import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TypingDots } from '../../../components';
import { corner, space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';

/** A chat with no words in it yet. */
export function ChatSketch({ typing }: { typing: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sketch}>
      <View style={[styles.bubble, styles.sideA, { width: '56%' }]} />
      <View style={[styles.bubble, styles.sideB, { width: '64%' }]} />
      <View style={[styles.bubble, styles.sideA, { width: '36%' }]} />
      <View style={[styles.bubble, styles.sideB, { width: 64 }]}>
        {typing && <TypingDots color="onAccent" />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sketch: { gap: space.sm, marginBottom: space.sm },
  bubble: { height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: corner.md },
  sideA: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.sideAOnHero,
  },
  sideB: { borderBottomLeftRadius: space.xs, backgroundColor: colors.sideBOnHero },
}));
