import type { Case, InviteRehearsal } from '@couple-verdict/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, QueryView } from '../../../components';
import { timeUntil } from '../../../locales/dates';
import { courtNames } from '../../../cases/partyNames';
import { InvitationCard } from '../../../cases/InvitationCard';
import { ExhibitChoice } from './ExhibitChoice';
import { FactChecklist } from './FactChecklist';
import type { FactChoice } from './useFactChoice';

interface InvitationPreviewProps {
  invitation: UseQueryResult<InviteRehearsal>;
  choice: FactChoice;
  courtCase: Case;
}

/** The facts come first, so that none is shared from below the fold unseen. */
export function InvitationPreview({
  invitation,
  choice,
  courtCase,
}: InvitationPreviewProps): ReactNode {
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
      {invitation.data?.isPublic && (
        <Banner tone="warning" icon="globe-outline" message={t('invite.preview.isPublic')} />
      )}
      <QueryView query={invitation}>
        {(shown) => (
          <>
            <AppText role="heading" aria-level={2} weight="bold">
              {t('invite.preview.after')}
            </AppText>
            <ExhibitChoice courtCase={courtCase} choice={choice} />
            <FactChecklist {...choice} />
            <AppText variant="small" color="textSoft">
              {t('invite.preview.afterwards', courtNames(courtCase, t))}
            </AppText>
            <AppText role="heading" aria-level={2} weight="bold">
              {t('invite.preview.before')}
            </AppText>
            <AppText variant="small" color="textSoft">
              {t('invite.preview.intro')}
            </AppText>
            <InvitationCard
              invitation={
                choice.keepsBack ? { ...shown, summary: shown.stockSummary, questions: [] } : shown
              }
            />
          </>
        )}
      </QueryView>
    </>
  );
}
