import { useEffect, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export interface ConcealableProps {
  concealed: boolean;
  children: ReactNode;
}

/** Takes its children from sight, touch and screen readers, and keeps their state. */
export function Concealable({ concealed, children }: ConcealableProps): ReactNode {
  // Android's Back would otherwise close screens that nobody can see.
  useEffect(() => {
    if (!concealed) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, [concealed]);
  return (
    <View
      collapsable={false}
      aria-hidden={concealed}
      style={[styles.fill, concealed && styles.concealed]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  concealed: { opacity: 0, pointerEvents: 'none' },
});
