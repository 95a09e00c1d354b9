import { cleanText, textLength, type LengthLimit } from '@couple-verdict/contract';
import { useEffect, useEffectEvent, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { layout, space } from '../constants';
import { offerHelplines } from '../stores/helplines';
import { FieldNote } from './FieldNote';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

interface ComposerProps {
  /** A short noun, such as "Comment". It names the field, and its error. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Gets the cleaned text. The caller clears the field once the server has it. */
  onSend: (text: string) => void;
  limit: LengthLimit;
  busy?: boolean;
  /** Blocks sending, but not typing. */
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function Composer({
  label,
  placeholder = label,
  value,
  onChangeText,
  onSend,
  limit,
  busy,
  disabled,
  ref,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const length = textLength(value);
  const tooLong = length > limit.max;
  // Send is off from here on, so this is the moment at which the text is refused.
  const onTooLong = useEffectEvent(() => offerHelplines(value));
  useEffect(() => {
    if (tooLong) onTooLong();
  }, [tooLong]);
  return (
    <View style={styles.composer}>
      <View style={styles.row}>
        <TextBox
          ref={ref}
          multiline
          aria-label={label}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          invalid={tooLong}
          style={styles.box}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('common.send')}
          busy={busy}
          disabled={disabled || tooLong || length < limit.min}
          onPress={() => onSend(cleanText(value))}
        />
      </View>
      <FieldNote
        text={value}
        limit={limit}
        error={tooLong ? t('form.tooLong', { field: label, max: limit.max }) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  box: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    maxHeight: 140,
    paddingVertical: 9,
    borderRadius: layout.touchTarget / 2,
  },
});
