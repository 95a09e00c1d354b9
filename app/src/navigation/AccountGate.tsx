import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useNeedsOnboarding } from '../queries/auth';
import { useSessionStatus } from '../stores/session';
import { screens } from './screens';

/**
 * Stands in for a screen until there is an account to show it to. The route stays as it is, so a
 * link or a half-written form is where the user lands afterwards.
 */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const status = useSessionStatus();
  const needsOnboarding = useNeedsOnboarding();
  const [held, setHeld] = useState(false);
  if (!needsOnboarding && !held) return children;
  return (
    <OnceFocused>
      {status === 'expired' ? <screens.SignInAgain /> : <screens.Onboarding onHold={setHeld} />}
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
