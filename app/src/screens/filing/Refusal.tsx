import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, SafetyNotice } from '../../components';
import { errorMessage } from '../../services/errorMessage';
import type { ApiError } from '../../services/apiError';
import { useSessionStatus } from '../../stores/session';

/** Other failures pass as a toast. These have to stay in view. */
export function isRefusal(error: ApiError | null): error is ApiError {
  return Boolean(error?.safety) || error?.code === 'dailyLimit';
}

export function Refusal({ error }: { error: ApiError }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useSessionStatus() === 'guest';
  return (
    <>
      {error.safety && <SafetyNotice notice={error.safety} />}
      {error.code === 'dailyLimit' && (
        <Banner
          tone="bad"
          icon="moon-outline"
          title={t('filing.limitTitle')}
          message={`${errorMessage(error)} ${t('filing.limitKept')}`}
        />
      )}
      {isGuest && (
        <Banner
          message={t('filing.signInFirst')}
          action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </>
  );
}
