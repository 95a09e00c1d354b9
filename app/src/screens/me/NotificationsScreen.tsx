import { notificationSettingsSchema, type Me } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  DetailHeader,
  MenuGroup,
  MenuRow,
  QueryView,
  Screen,
  SwitchRow,
} from '../../components';
import type { ScreenProps } from '../../constants/routes';
import { EmailSwitch } from '../../profile/EmailSwitch';
import { useHealth } from '../../queries/health';
import { useChangeMe, useMe } from '../../queries/me';

const TOPICS = notificationSettingsSchema.keyof().options;

export default function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const query = useMe();
  return (
    <Screen header={<DetailHeader title={t('me.notifications.title')} />}>
      <QueryView query={query}>
        {(me) => (
          <>
            <MenuGroup>
              <MenuRow
                icon="file-tray-outline"
                label={t('inbox.title')}
                detail={t('me.notifications.inbox')}
                onPress={() => navigation.navigate('Inbox')}
              />
              {me.emailNotices !== 'unavailable' && <EmailSwitch />}
            </MenuGroup>
            {me.emailNotices === 'on' && <Topics me={me} />}
            {me.emailNotices === 'unavailable' && <WhyNoEmail />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Topics({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const change = useChangeMe();
  // A switch moves at once, and moves back if the server does not take the change.
  const topics = change.pending.reduce<Me['notifications']>(
    (wanted, { notifications }) => ({ ...wanted, ...notifications }),
    me.notifications,
  );
  return (
    <MenuGroup title={t('me.notifications.topics')}>
      {TOPICS.map((topic) => (
        <SwitchRow
          key={topic}
          label={t(`me.notifications.${topic}`)}
          value={topics[topic]}
          onChange={(wanted) => change.run({ notifications: { [topic]: wanted } })}
        />
      ))}
    </MenuGroup>
  );
}

function WhyNoEmail(): ReactNode {
  const { t } = useTranslation();
  const sendsMail = useHealth().data?.codeDelivery === 'email';
  return (
    <AppText variant="small" color="textSoft" align="center">
      {t(sendsMail ? 'me.notifications.noAddress' : 'me.notifications.noMail')}
    </AppText>
  );
}
