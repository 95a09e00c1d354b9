import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { corner, space } from '../constants';
import { themedStyles } from '../stores/theme';
import { AppText } from './AppText';
import type { BoundTo } from './Field';
import { FieldNote } from './FieldNote';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoicesProps<Value extends string> {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Chips hug their words. Segments share one full-width track. */
  variant?: 'chips' | 'segments';
  disabled?: boolean;
  error?: string;
}

export function Choices<Value extends string>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  variant = 'chips',
  disabled,
  error,
}: ChoicesProps<Value>): ReactNode {
  const styles = useStyles();
  const isTrack = variant === 'segments';
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="small" weight="bold">
          {label}
        </AppText>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, isTrack && styles.track, disabled && styles.disabled]}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          const color = chosen ? 'onBrand' : 'textSoft';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                isTrack ? styles.segment : styles.chip,
                chosen && styles.chosen,
              ]}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <AppText variant="small" weight="semibold" color={color} style={styles.label}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldNote error={error} />
    </View>
  );
}

/** A choice of a form. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundTo<Values, Output> &
  Omit<ChoicesProps<string>, 'value' | 'onChange' | 'error'>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Choices<string>
      {...props}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.sm },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  track: {
    gap: 0,
    padding: 3,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
  option: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: space.xs,
  },
  chip: {
    paddingHorizontal: space.lg,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: corner.sm },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  disabled: { opacity: 0.55 },
  label: { flexShrink: 1 },
}));
