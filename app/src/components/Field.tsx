import type { LengthLimit } from '@couple-verdict/contract';
import { useId, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../constants';
import { useKeyboardOpen } from '../utils/useKeyboardOpen';
import { AppText } from './AppText';
import { countedLimit, FieldNote } from './FieldNote';
import { TextBox, type TextBoxProps } from './TextBox';

/** Past this height a box scrolls inside, so that the caret never slips under the keyboard. */
const ABOVE_KEYBOARD = 240;

interface TextFieldProps extends TextBoxProps {
  label: string;
  hint?: string;
  /** A counter shows near it. */
  limit?: LengthLimit;
  error?: string;
}

export function TextField({
  label,
  hint,
  limit,
  error,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const noteId = useId();
  const note = { error, text: props.value, limit };
  const { height } = useWindowDimensions();
  const maxHeight = useKeyboardOpen() ? ABOVE_KEYBOARD : Math.max(ABOVE_KEYBOARD, height * 0.6);
  return (
    <View style={styles.field}>
      <View>
        <AppText variant="small" weight="bold">
          {label}
        </AppText>
        {hint ? (
          <AppText variant="small" color="textSoft">
            {hint}
          </AppText>
        ) : null}
      </View>
      <TextBox
        aria-label={label}
        aria-describedby={error || countedLimit(note) ? noteId : undefined}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        style={[props.multiline && [styles.multiline, { maxHeight }], style]}
        {...props}
      />
      <FieldNote id={noteId} {...note} />
    </View>
  );
}

export interface BoundTo<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a form. */
export function Field<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: BoundTo<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  multiline: { minHeight: 180 },
});
