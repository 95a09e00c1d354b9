import type { Case } from '@couple-verdict/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { formatDate, timeUntil } from '../../../locales/dates';
import { isLinkExpired } from '../../../cases/caseStatus';
import { NoteCard } from '../NoteCard';

const MINUTE_MS = 60_000;

interface AwaitingPartnerProps {
  invite: NonNullable<Case['invite']>;
  onInvite: () => void;
}

export function AwaitingPartner({ invite, onInvite }: AwaitingPartnerProps): ReactNode {
  const { t } = useTranslation();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const clock = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(clock);
  }, []);

  if (isLinkExpired({ invite }, now))
    return (
      <NoteCard
        icon="time-outline"
        tone="warning"
        title={t('verdict.waiting.expired')}
        message={t('verdict.waiting.expiredBody')}
      />
    );
  return (
    <NoteCard
      icon="mail-outline"
      tone="violet"
      title={t('verdict.waiting.title')}
      message={t('verdict.waiting.body', {
        date: formatDate(invite.createdAt),
        span: timeUntil(invite.expiresAt, now),
      })}
    >
      <Button compact variant="outline" label={t('verdict.inviteAgain')} onPress={onInvite} />
    </NoteCard>
  );
}
