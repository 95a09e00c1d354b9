import type { Case } from '@couple-verdict/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { formatDate, timeUntil } from '../../../locales/dates';
import { isLinkExpired } from '../../../cases/caseStatus';
import { ShareAgain } from '../inviting/ShareAgain';
import { NoteCard } from '../NoteCard';

const MINUTE_MS = 60_000;

interface AwaitingPartnerProps {
  caseId: string;
  invite: NonNullable<Case['invite']>;
  onInvite: () => void;
}

export function AwaitingPartner({ caseId, invite, onInvite }: AwaitingPartnerProps): ReactNode {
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
        message={t(invite.wantsToTalk ? 'deal.talk.expired' : 'verdict.waiting.expiredBody')}
      />
    );
  return (
    <NoteCard
      icon={invite.wantsToTalk ? 'chatbubbles-outline' : 'mail-outline'}
      tone={invite.wantsToTalk ? 'good' : 'violet'}
      title={t(invite.wantsToTalk ? 'deal.talk.wanted' : 'verdict.waiting.title')}
      message={t(invite.wantsToTalk ? 'deal.talk.wantedBody' : 'verdict.waiting.body', {
        date: formatDate(invite.createdAt),
        span: timeUntil(invite.expiresAt, now),
      })}
    >
      <ShareAgain caseId={caseId} />
      <Button compact variant="bare" label={t('verdict.inviteAgain')} onPress={onInvite} />
    </NoteCard>
  );
}
