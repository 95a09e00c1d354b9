import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components';
import { space } from '../constants';
import { FaultBar } from './FaultBar';
import type { PartyNames } from './partyNames';

export function RatioLine({ names, faultA }: { names: PartyNames; faultA: number }): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.names}>
        <AppText variant="caption" weight="bold" style={styles.name}>
          {`${names.A} ${faultA}`}
        </AppText>
        <AppText variant="caption" weight="bold" align="right" style={styles.name}>
          {`${names.B} ${100 - faultA}`}
        </AppText>
      </View>
      <FaultBar faultA={faultA} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs },
  names: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  name: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
});
