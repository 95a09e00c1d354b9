import { textLength, type LengthLimit } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants';
import { useAnnouncement } from '../utils/useAnnouncement';
import { AppText } from './AppText';

interface FieldNoteProps {
  id?: string;
  error?: string;
  text?: string;
  limit?: LengthLimit;
}

/** The line under a field: its error on the left, its counter on the right. */
export function FieldNote({ id, error, text = '', limit }: FieldNoteProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(error);
  if (!error && !limit) return null;
  const length = textLength(text);
  return (
    <View id={id} style={styles.row}>
      {error ? (
        <AppText role="alert" variant="small" color="bad" style={styles.error}>
          {error}
        </AppText>
      ) : null}
      {limit && (
        <AppText
          variant="caption"
          color={length > limit.max ? 'bad' : 'textSoft'}
          style={styles.counter}
        >
          {t('form.counter', { length, max: limit.max })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  error: { flex: 1 },
  counter: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
