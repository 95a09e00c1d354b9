import { LIMITS, STAND_IN_CODE } from '@couple-verdict/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button, DetailHeader, FieldNote, Screen } from '../../components';
import { useRequestCode, useVerifyCode } from '../../queries/auth';
import { useHealth } from '../../queries/health';
import { toast } from '../../services/toast';
import { CodeBoxes } from './CodeBoxes';

const RESEND_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onResent: (email: string) => void;
  onOtherAddress: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({
  email,
  onResent,
  onOtherAddress,
  onSignedIn,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const verify = useVerifyCode({
    onSignedIn,
    onWrongCode: () => {
      setCode('');
      setError(t('errors.code.wrongCode'));
    },
  });

  function enter(typed: string): void {
    setCode(typed);
    setError(undefined);
    if (typed.length === LIMITS.emailCode.digits && !verify.isPending)
      verify.run({ email, code: typed });
  }

  function submit(): void {
    if (code.length === LIMITS.emailCode.digits) verify.run({ email, code });
    else setError(t('auth.code.incomplete'));
  }

  return (
    <Screen
      header={<DetailHeader title={t('common.signIn')} onBack={onOtherAddress} />}
      footer={<Button label={t('common.signIn')} busy={verify.isPending} onPress={submit} />}
    >
      <AppText role="heading" aria-level={2} variant="heading">
        {t('auth.code.title')}
      </AppText>
      <AppText color="textSoft">{t('auth.code.sentTo', { email })}</AppText>
      <CodeBoxes value={code} onChange={enter} invalid={error !== undefined} />
      <FieldNote error={error} />
      <WhereTheCodeIs />
      <ResendButton email={email} onResent={onResent} />
      <Button compact variant="bare" label={t('auth.code.otherAddress')} onPress={onOtherAddress} />
    </Screen>
  );
}

function WhereTheCodeIs(): ReactNode {
  const { t } = useTranslation();
  const { data: health } = useHealth();
  if (health?.standIn) return <Banner message={t('auth.code.standIn', { code: STAND_IN_CODE })} />;
  if (health?.codeDelivery === 'console')
    return <Banner tone="warning" icon="terminal-outline" message={t('auth.code.onConsole')} />;
  return <Banner icon="mail-outline" message={t('auth.code.checkInbox')} />;
}

function ResendButton({ email, onResent }: Pick<CodeStepProps, 'email' | 'onResent'>): ReactNode {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(Date.now);
  const [seconds, setSeconds] = useState(RESEND_SECONDS);
  const request = useRequestCode(() => {
    onResent(email);
    setSentAt(Date.now());
    setSeconds(RESEND_SECONDS);
    toast.success(t('auth.code.resent'));
  });

  // Read from the clock, since timers stand still while the user is in their mail app.
  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(Math.max(0, RESEND_SECONDS - Math.round((Date.now() - sentAt) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [sentAt]);

  return (
    <Button
      compact
      variant="outline"
      label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      disabled={seconds > 0}
      busy={request.isPending}
      onPress={() => request.run({ email })}
    />
  );
}
