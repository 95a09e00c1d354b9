import type { Case, InvitePreview } from '@couple-verdict/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, QueryView } from '../../../components';
import { timeUntil } from '../../../locales/dates';
import { courtNames } from '../../../cases/partyNames';
import { InvitationCard } from '../../../cases/InvitationCard';

interface InvitationPreviewProps {
  invitation: UseQueryResult<InvitePreview>;
  courtCase: Case;
}

export function InvitationPreview({ invitation, courtCase }: InvitationPreviewProps): ReactNode {
  const { t } = useTranslation();
  const earlierLink = courtCase.invite;
  return (
    <>
      {earlierLink && (
        <Banner
          tone="violet"
          icon="time-outline"
          message={
            isPast(earlierLink.expiresAt)
              ? t('invite.preview.earlierExpired')
              : t('invite.preview.earlierOpen', { span: timeUntil(earlierLink.expiresAt) })
          }
        />
      )}
      <AppText variant="small" color="textSoft">
        {t('invite.preview.intro')}
      </AppText>
      {invitation.data?.isPublic && (
        <Banner tone="warning" icon="globe-outline" message={t('invite.preview.isPublic')} />
      )}
      <QueryView query={invitation}>{(shown) => <InvitationCard invitation={shown} />}</QueryView>
      <AppText variant="small" color="textSoft">
        {t('invite.preview.afterwards', courtNames(courtCase, t))}
      </AppText>
    </>
  );
}
