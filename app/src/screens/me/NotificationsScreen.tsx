import { notificationSettingsSchema, type Me } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, DetailHeader, MenuGroup, QueryView, Screen, SwitchRow } from '../../components';
import { useChangeMe, useMe } from '../../queries/me';
import { PushOffBanner } from './PushOffBanner';

const TOPICS = notificationSettingsSchema.keyof().options;

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMe();
  return (
    <Screen header={<DetailHeader title={t('me.notifications.title')} />}>
      <QueryView query={query}>{(me) => <Switches me={me} />}</QueryView>
    </Screen>
  );
}

function Switches({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const change = useChangeMe();
  // A switch moves at once, and moves back if the server does not take the change.
  const pushOn = change.pending.reduce(
    (on, { pushEnabled = on }) => pushEnabled,
    me.pushPermission === 'granted',
  );
  const topics = change.pending.reduce<Me['notifications']>(
    (wanted, { notifications }) => ({ ...wanted, ...notifications }),
    me.notifications,
  );
  return (
    <>
      <MenuGroup>
        <SwitchRow
          icon="notifications-outline"
          label={t('me.notifications.push')}
          value={pushOn}
          onChange={(pushEnabled) => change.run({ pushEnabled })}
        />
      </MenuGroup>
      <PushOffBanner permission={me.pushPermission} />
      <MenuGroup title={t('me.notifications.topics')}>
        {TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            label={t(`me.notifications.${topic}`)}
            disabled={!pushOn}
            value={topics[topic]}
            onChange={(wanted) => change.run({ notifications: { [topic]: wanted } })}
          />
        ))}
      </MenuGroup>
      <AppText variant="small" color="textSoft" align="center">
        {t('me.notifications.discreet')}
      </AppText>
    </>
  );
}
