import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { corner, MAX_TEXT_SCALE, space, TYPE_SCALE } from '../constants';
import { fontFace } from '../constants/fonts';
import { themedStyles, useTheme } from '../stores/theme';

/** There is no `maxLength`: it cuts pasted text, and breaks a Hangul syllable being composed. */
export interface TextBoxProps extends Omit<TextInputProps, 'maxLength'> {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({
  invalid = false,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-invalid={invalid}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      placeholderTextColor={colors.placeholder}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        props.multiline && [styles.multiline, GROWS_WITH_TEXT],
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

// Phones do this by themselves.
const GROWS_WITH_TEXT = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

const useStyles = themedStyles((colors) => ({
  box: {
    ...fontFace('regular'),
    fontSize: TYPE_SCALE.body.fontSize,
    color: colors.text,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.inset,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.line,
    outlineColor: colors.brandText,
  },
  multiline: { lineHeight: TYPE_SCALE.body.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: colors.brandText, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.bad, outlineColor: colors.bad },
}));
