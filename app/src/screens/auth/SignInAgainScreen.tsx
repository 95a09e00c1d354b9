import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmSheet } from '../../components';
import { forgetSession } from '../../stores/session';
import { SignInSteps } from './SignInSteps';

/** Shown in place of any screen once the server has refused to renew the sign-in. */
export default function SignInAgainScreen(): ReactNode {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  const startOver = { label: t('auth.again.startOver'), onPress: () => setConfirming(true) };
  return (
    <>
      <SignInSteps
        notice={<Banner tone="warning" message={t('auth.again.ended')} action={startOver} />}
      />
      <ConfirmSheet
        danger
        visible={confirming}
        onClose={() => setConfirming(false)}
        title={t('auth.again.startOverTitle')}
        message={t('auth.again.startOverBody')}
        confirmLabel={startOver.label}
        onConfirm={forgetSession}
      />
    </>
  );
}
