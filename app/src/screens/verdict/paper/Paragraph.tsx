import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { space } from '../../../constants';

const CITATION = /\((fact|사실) (?=\d)/gi;

interface ParagraphProps {
  number: number;
  text: string;
  strong?: boolean;
  /** Stands at the end of the first line. */
  aside?: ReactNode;
  /** Stands under the text, at its indent. */
  children?: ReactNode;
}

export function Paragraph({ number, text, strong, aside, children }: ParagraphProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText serif color="textSoft" style={[styles.prose, styles.number]}>
        {`${number}.`}
      </AppText>
      <View style={styles.body}>
        <AppText serif weight={strong ? 'bold' : 'regular'} style={styles.prose}>
          {text.replace(CITATION, '($1\u00a0')}
        </AppText>
        {children}
      </View>
      {aside ? <View style={styles.aside}>{aside}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  number: { minWidth: space.lg, flexShrink: 0 },
  body: { flex: 1, gap: space.sm },
  aside: { paddingTop: 6 },
  prose: { lineHeight: 26 },
});
