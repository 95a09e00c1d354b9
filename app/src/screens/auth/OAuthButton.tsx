import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../components';
import { useHealth } from '../../queries/health';
import { useOAuthSignIn } from '../../queries/oauth';

export function OAuthButton({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const { t } = useTranslation();
  const offered = useHealth().data?.oauth;
  const { run, isPending } = useOAuthSignIn(onSignedIn);
  if (!offered) return null;
  return (
    <>
      <AppText variant="small" color="textSoft" align="center">
        {t('auth.oauth.or')}
      </AppText>
      <Button variant="outline" label={t('auth.oauth.continue')} busy={isPending} onPress={run} />
    </>
  );
}
