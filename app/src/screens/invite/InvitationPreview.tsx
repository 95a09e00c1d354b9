import type { Case, InvitePreview } from '@couple-verdict/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, QueryView } from '../../components';
import { timeUntil } from '../../utils/dates';
import { InvitationCard } from './InvitationCard';

interface InvitationPreviewProps {
  invitation: UseQueryResult<InvitePreview>;
  earlierLink: Case['invite'];
}

export function InvitationPreview({ invitation, earlierLink }: InvitationPreviewProps): ReactNode {
  const { t } = useTranslation();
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
        {t('invite.preview.afterwards')}
      </AppText>
    </>
  );
}
