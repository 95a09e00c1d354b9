import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '../../../components';

export function PinField(props: ComponentProps<typeof TextField>): ReactNode {
  // As a password, the browser would offer to fill it in for whoever holds the phone.
  return <TextField secureTextEntry inputMode="numeric" autoComplete="one-time-code" {...props} />;
}
