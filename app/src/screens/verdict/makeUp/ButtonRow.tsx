import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components';
import { space } from '../../../constants';

/** A card's actions, side by side while they fit. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} compact style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
