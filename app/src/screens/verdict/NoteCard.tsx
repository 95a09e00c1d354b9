import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText, Card, IconTile, type IconName } from '../../components';
import { space, type Tone } from '../../constants';

interface NoteCardProps extends ViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The court's word to the reader, outside the paper. */
export function NoteCard({
  icon,
  tone,
  title,
  message,
  children,
  ...card
}: NoteCardProps): ReactNode {
  return (
    <Card {...card}>
      <View style={styles.top}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" aria-level={2} weight="bold" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="small" color="textSoft">
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
