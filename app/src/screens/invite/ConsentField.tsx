import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ConsentSwitch } from '../../cases/ConsentSwitch';
import { MenuGroup } from '../../components';
import type { Statement } from './useStatement';

interface ConsentFieldProps {
  control: Statement['form']['control'];
  disabled: boolean;
}

export function ConsentField({ control, disabled }: ConsentFieldProps): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'mayPublish' });
  return (
    <MenuGroup>
      <ConsentSwitch value={value ?? false} disabled={disabled} onChange={onChange} />
    </MenuGroup>
  );
}
