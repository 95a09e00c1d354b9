import type { Case } from '@couple-verdict/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useSessionStatus } from '../../../stores/session';

/** Who else can see the case, and how a guest keeps it. */
export function CaseNotices({
  courtCase,
  onReport,
}: {
  courtCase: Case;
  onReport: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useSessionStatus() === 'guest';
  const { role, visibility, hidden } = courtCase;
  return (
    <>
      {visibility === 'public' && hidden && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('verdict.hidden.title')}
          message={t('verdict.hidden.body')}
        />
      )}
      {role === 'partner' && visibility === 'public' && !hidden && (
        <Banner
          tone="violet"
          icon="people-outline"
          title={t('verdict.isPublic.title')}
          message={t(
            courtCase.mayPublish ? 'verdict.isPublic.body' : 'verdict.isPublic.withoutYours',
          )}
          action={{ label: t('verdict.isPublic.action'), onPress: onReport }}
        />
      )}
      {role === 'partner' && isGuest && courtCase.safety?.kind !== 'abuse' && (
        <Banner
          icon="bookmark-outline"
          title={t('verdict.guest.title')}
          message={t('verdict.guest.body')}
          action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </>
  );
}
