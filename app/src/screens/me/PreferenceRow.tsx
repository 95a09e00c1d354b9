import { useState, type ReactNode } from 'react';
import { Choices, MenuRow, Sheet, type Choice, type IconName } from '../../components';

interface PreferenceRowProps<Value extends string> {
  icon: IconName;
  label: string;
  options: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PreferenceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: PreferenceRowProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const choose = (chosen: Value): void => {
    onChange(chosen);
    setOpen(false);
  };
  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={() => setOpen(false)} title={label}>
        <Choices
          hideLabel
          variant="segments"
          label={label}
          options={options}
          value={value}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
