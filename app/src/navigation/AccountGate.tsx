import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { LoadingState } from '../components';
import { useNeedsOnboarding } from '../queries/auth';
import { useMe } from '../queries/me';
import { useSessionStatus } from '../stores/session';
import { appScreen } from './screens';

const Onboarding = appScreen('Onboarding');
const SignInAgain = appScreen('SignInAgain');

/**
 * Stands in for a screen until there is an account to show it to. The route stays as it is, so a
 * link or a half-written form is where the user lands afterwards.
 */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const status = useSessionStatus();
  const needsOnboarding = useNeedsOnboarding();
  const [held, setHeld] = useState(false);
  const { isLoading } = useMe();
  const cleared = !needsOnboarding && !held;

  // A new sign-in may yet turn out to need onboarding, so a closed gate waits for its profile.
  const [wasOpen, setWasOpen] = useState(cleared);
  const open = cleared && (wasOpen || !isLoading);
  if (open !== wasOpen) setWasOpen(open);

  if (open) return children;
  if (cleared) return <LoadingState />;
  return (
    <OnceFocused>
      {status === 'expired' ? <SignInAgain /> : <Onboarding onHold={setHeld} />}
    </OnceFocused>
  );
}

/** The tabs lie under an invite link, and should load nothing until someone goes there. */
function OnceFocused({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [seen, setSeen] = useState(isFocused);
  if (isFocused && !seen) setSeen(true);
  return seen ? children : null;
}
