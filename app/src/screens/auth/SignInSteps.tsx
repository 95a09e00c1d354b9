import { emailStartSchema } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, DetailHeader, Field, Screen } from '../../components';
import { useRequestCode } from '../../queries/auth';
import { useSessionStatus } from '../../stores/session';
import { useSchemaForm } from '../../sync/useSchemaForm';
import { CodeStep } from './CodeStep';
import { OAuthButton } from './OAuthButton';

interface SignInStepsProps {
  /** Leaves sign-in, done or not. Without it there is no way back. */
  onLeave?: () => void;
  /** Stands above the form. */
  notice?: ReactNode;
}

export function SignInSteps({ onLeave, notice }: SignInStepsProps): ReactNode {
  const { t } = useTranslation();
  const hasAccount = useSessionStatus() !== 'none';
  const [sentTo, setSentTo] = useState<string | null>(null);
  const request = useRequestCode(setSentTo);
  const form = useSchemaForm({
    schema: emailStartSchema,
    names: { email: t('auth.signIn.email') },
    defaultValues: { email: '' },
  });
  const submit = form.handleSubmit(request.run);

  if (sentTo)
    return <CodeStep email={sentTo} onOtherAddress={() => setSentTo(null)} onSignedIn={onLeave} />;
  return (
    <Screen
      header={<DetailHeader title={t('common.signIn')} onBack={onLeave ?? null} />}
      footer={<Button label={t('auth.signIn.send')} busy={request.isPending} onPress={submit} />}
    >
      {notice}
      <AppText role="heading" aria-level={2} variant="heading">
        {t('auth.signIn.title')}
      </AppText>
      <AppText color="textSoft">
        {t('auth.signIn.body')} {hasAccount && t('auth.signIn.textKept')}
      </AppText>
      <Field
        control={form.control}
        name="email"
        label={t('auth.signIn.email')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <OAuthButton onSignedIn={onLeave} />
    </Screen>
  );
}
