import type { ReactNode } from 'react';
import { useGoBack } from '../../utils/useGoBack';
import { SignInSteps } from './SignInSteps';

export default function SignInScreen(): ReactNode {
  return <SignInSteps onLeave={useGoBack()} />;
}
