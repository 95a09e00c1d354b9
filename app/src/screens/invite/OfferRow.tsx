import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, type ButtonProps } from '../../components';
import { space } from '../../constants';

/** Another way to go on, beside the page's main one. */
export function OfferRow({ note, ...button }: ButtonProps & { note: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="small" color="textSoft" style={styles.note}>
        {note}
      </AppText>
      <Button compact variant="outline" {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
