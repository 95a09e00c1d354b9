import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../components';
import { useChangeMe, useMe } from '../queries/me';

/** Shown only where an e-mail can really be sent. */
export function EmailSwitch({ aboutPartner = false }: { aboutPartner?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const change = useChangeMe();
  if (!me?.email || me.emailNotices === 'unavailable') return null;
  const isOn = me.emailNotices === 'on' && (!aboutPartner || me.notifications.partner);
  return (
    <SwitchRow
      icon="mail-outline"
      label={t(aboutPartner ? 'inbox.email.offer' : 'inbox.email.label')}
      detail={t('inbox.email.detail', { email: me.email })}
      // It moves at once, and moves back if the server does not take the change.
      value={change.pending.at(-1)?.emailEnabled ?? isOn}
      onChange={(emailEnabled) =>
        change.run({
          emailEnabled,
          ...(aboutPartner && emailEnabled && { notifications: { partner: true } }),
        })
      }
    />
  );
}
