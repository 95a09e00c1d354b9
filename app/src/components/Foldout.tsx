import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../constants';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Detail that waits behind a tap. */
export function Foldout({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        <AppText variant="small" weight="semibold" color="brandText" style={styles.label}>
          {label}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="brandText" />
      </Touchable>
      {open && children}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginVertical: -space.sm },
  label: { flexShrink: 1 },
});
