import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { corner, space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';

/** What happened away from the chat, set like a messenger's own notice. */
export function Caption({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <AppText selectable variant="small" color="textSoft" align="center">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  caption: {
    alignSelf: 'center',
    maxWidth: '90%',
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
}));
