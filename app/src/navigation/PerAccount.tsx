import { Fragment, type ReactNode } from 'react';
import { useAccountId } from '../stores/session';

/** Makes a screen anew when the account changes, so that it holds nothing of the last one. */
export function PerAccount({ children }: { children: ReactNode }): ReactNode {
  return <Fragment key={useAccountId()}>{children}</Fragment>;
}
