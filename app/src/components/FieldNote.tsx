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

/** The share of the limit from which the counter shows. */
const COUNT_FROM = 0.8;

/** The limit that the text is near, or that it was refused for. Null hides the counter. */
export function countedLimit({ error, text = '', limit }: FieldNoteProps): number | null {
  if (!limit) return null;
  const length = textLength(text);
  if (length >= limit.max * COUNT_FROM) return limit.max;
  return error && length > 0 && length < limit.min ? limit.min : null;
}

/** The line under a field: its error on the left, its counter on the right. */
export function FieldNote({ id, error, text = '', limit }: FieldNoteProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(error);
  const max = countedLimit({ error, text, limit });
  if (!error && max === null) return null;
  const length = textLength(text);
  return (
    <View id={id} style={styles.row}>
      {error ? (
        <AppText role="alert" variant="small" color="bad" style={styles.error}>
          {error}
        </AppText>
      ) : null}
      {max !== null && (
        <AppText variant="caption" color={length > max ? 'bad' : 'textSoft'} style={styles.counter}>
          {t('form.counter', { length, max })}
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
