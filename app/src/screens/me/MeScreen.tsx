import { LIMITS } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Disclaimer,
  Hero,
  HeroFigure,
  MenuGroup,
  MenuRow,
  QueryView,
  Screen,
} from '../../components';
import type { TabProps } from '../../constants/routes';
import { useMe } from '../../queries/me';
import { useHasUnreadNotices } from '../../queries/notices';
import { usePreferences } from '../../stores/preferences';
import { useSessionStatus } from '../../stores/session';
import { jurorName, jurorTraits } from '../../locales/jurors';
import { DeleteAccountRow, DownloadRow, SignOutRow } from './LeavingRows';
import { LockRow } from './lock/LockRow';
import { PreferenceRow } from './PreferenceRow';
import { PushOffBanner } from './PushOffBanner';

const LANGUAGES = ['system', 'en', 'ko'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export default function MeScreen({ navigation }: TabProps<'Me'>): ReactNode {
  const { t } = useTranslation();
  const query = useMe();
  const isGuest = useSessionStatus() === 'guest';
  const preferences = usePreferences();
  const hasUnread = useHasUnreadNotices();
  const me = query.data;

  const hero = me ? (
    <Hero
      eyebrow={isGuest ? t('me.guest') : (me.email ?? undefined)}
      title={jurorName(me)}
      subtitle={jurorTraits(me)}
    >
      {!isGuest && (
        <HeroFigure
          label={t('me.requestsLeft')}
          value={`${me.aiRequestsLeft} / ${LIMITS.aiRequestsPerDay}`}
        />
      )}
    </Hero>
  ) : (
    <Hero title={t('me.title')} />
  );

  return (
    <Screen hero={hero}>
      {isGuest && (
        <Banner
          icon="key-outline"
          message={t('me.guestBanner')}
          action={{
            label: t('common.signIn'),
            variant: 'filled',
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      <QueryView query={query}>
        {({ pushPermission }) => <PushOffBanner permission={pushPermission} />}
      </QueryView>

      <MenuGroup title={t('me.activity')}>
        <MenuRow
          icon="file-tray-outline"
          label={t('inbox.title')}
          value={hasUnread ? t('inbox.unread') : undefined}
          onPress={() => navigation.navigate('Inbox')}
        />
        <MenuRow
          icon="document-text-outline"
          label={t('me.myCases')}
          onPress={() => navigation.navigate('MyCases')}
        />
        <MenuRow
          icon="newspaper-outline"
          label={t('me.myPosts')}
          onPress={() => navigation.navigate('MyPosts')}
        />
        <MenuRow
          icon="ban-outline"
          label={t('me.blocked')}
          onPress={() => navigation.navigate('BlockedJurors')}
        />
      </MenuGroup>

      <MenuGroup title={t('me.settings')}>
        <MenuRow
          icon="person-outline"
          label={t('me.profile.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <MenuRow
          icon="notifications-outline"
          label={t('me.notifications.title')}
          onPress={() => navigation.navigate('Notifications')}
        />
        {!isGuest && <LockRow />}
        <PreferenceRow
          icon="language-outline"
          label={t('me.language.title')}
          options={LANGUAGES.map((value) => ({ value, label: t(`me.language.${value}`) }))}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
        <PreferenceRow
          icon="contrast-outline"
          label={t('me.appearance.title')}
          options={APPEARANCES.map((value) => ({ value, label: t(`me.appearance.${value}`) }))}
          value={preferences.appearance}
          onChange={(appearance) => usePreferences.setState({ appearance })}
        />
      </MenuGroup>

      <MenuGroup title={t('me.account')}>
        <MenuRow
          icon="lock-closed-outline"
          label={t('me.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DownloadRow />
        {!isGuest && <SignOutRow />}
        <DeleteAccountRow />
      </MenuGroup>
      <Disclaimer />
    </Screen>
  );
}
