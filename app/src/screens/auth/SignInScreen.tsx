import type { ReactNode } from 'react';
import { useGoBack } from '../../navigation/useGoBack';
import { SignInSteps } from './SignInSteps';

export default function SignInScreen(): ReactNode {
  return <SignInSteps onLeave={useGoBack()} />;
}
