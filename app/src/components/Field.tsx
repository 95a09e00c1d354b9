import type { LengthLimit } from '@couple-verdict/contract';
import { useId, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants';
import { AppText } from './AppText';
import { FieldNote } from './FieldNote';
import { TextBox, type TextBoxProps } from './TextBox';

interface TextFieldProps extends TextBoxProps {
  label: string;
  hint?: string;
  /** Shows a counter. */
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
        aria-describedby={error || limit ? noteId : undefined}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        style={[props.multiline && styles.multiline, style]}
        {...props}
      />
      <FieldNote id={noteId} error={error} text={props.value} limit={limit} />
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
  // Past this height it scrolls inside, so the caret never slips under the keyboard.
  multiline: { minHeight: 180, maxHeight: 240 },
});
