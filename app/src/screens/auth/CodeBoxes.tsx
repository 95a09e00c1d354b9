import { LIMITS } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components';
import { corner, space, TYPE_SCALE } from '../../constants';
import { themedStyles } from '../../stores/theme';

const { digits: DIGITS } = LIMITS.emailCode;
const WHOLE_CODE = new RegExp(`\\b\\d{${DIGITS}}\\b`);

/** Finds the code in whatever was typed or pasted, be it a whole sentence of the e-mail. */
export function codeIn(text: string): string {
  const plain = text.normalize('NFKC');
  return WHOLE_CODE.exec(plain)?.[0] ?? plain.replace(/\D/g, '').slice(-DIGITS);
}

interface CodeBoxesProps {
  value: string;
  onChange: (code: string) => void;
  invalid: boolean;
}

/** One real field lies over the drawn boxes, so paste, autofill and screen readers all work. */
export function CodeBoxes({ value, onChange, invalid }: CodeBoxesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: DIGITS }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              invalid && styles.invalid,
              focused && index === value.length && styles.next,
            ]}
          >
            <AppText variant="heading">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('auth.code.label')}
        aria-invalid={invalid}
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        value={value}
        onChangeText={(text) => onChange(codeIn(text))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.field]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  box: {
    width: 48,
    minHeight: 56,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  next: { borderWidth: 2, borderColor: colors.brandText },
  invalid: { borderColor: colors.bad },
  // iOS sends no touches to a view that is wholly transparent.
  field: { opacity: 0.02, color: 'transparent', fontSize: TYPE_SCALE.body.fontSize },
}));
