import { useEffect, type ReactNode } from 'react';
import { stopAwaitingSignIn } from '../../queries/afterSignIn';
import { useGoBack } from '../../utils/useGoBack';
import { SignInSteps } from './SignInSteps';

export default function SignInScreen(): ReactNode {
  useEffect(() => stopAwaitingSignIn, []);
  return <SignInSteps onLeave={useGoBack()} />;
}
