import { emailStartSchema, LIMITS } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, DetailHeader, Field, Screen } from '../../components';
import { SIGN_IN_DRAFT, useRequestCode } from '../../queries/auth';
import { useSessionStatus } from '../../stores/session';
import { discardDraft, readDraft, saveDraft } from '../../sync/drafts';
import { useSchemaForm } from '../../sync/useSchemaForm';
import { CodeStep } from './CodeStep';
import { OAuthButton } from './OAuthButton';

interface SignInStepsProps {
  /** Leaves sign-in, done or not. Without it there is no way back. */
  onLeave?: () => void;
  /** Stands above the form. */
  notice?: ReactNode;
}

/** Kept while the code lasts, since a phone may reload the page while its owner reads the mail. */
function useCodeSentTo(): [email: string | null, setEmail: (email: string | null) => void] {
  const [sentTo, setSentTo] = useState(() => {
    const sent = readDraft<{ email: string; at: number }>(SIGN_IN_DRAFT);
    return sent && Date.now() - sent.at < LIMITS.emailCode.minutes * 60_000 ? sent.email : null;
  });
  return [
    sentTo,
    (email) => {
      if (email) saveDraft(SIGN_IN_DRAFT, { email, at: Date.now() });
      else discardDraft(SIGN_IN_DRAFT);
      setSentTo(email);
    },
  ];
}

export function SignInSteps({ onLeave, notice }: SignInStepsProps): ReactNode {
  const { t } = useTranslation();
  const hasAccount = useSessionStatus() !== 'none';
  const [sentTo, setSentTo] = useCodeSentTo();
  const request = useRequestCode(setSentTo);
  const form = useSchemaForm({
    schema: emailStartSchema,
    names: { email: t('auth.signIn.email') },
    defaultValues: { email: '' },
  });
  const submit = form.handleSubmit(request.run);

  if (sentTo)
    return (
      <CodeStep
        email={sentTo}
        onResent={setSentTo}
        onOtherAddress={() => setSentTo(null)}
        onSignedIn={onLeave}
      />
    );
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
