import type { Case } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, type ButtonProps } from '../../../components';
import { aiFailureMessage } from '../../../services/errorMessage';
import { caseStatus } from '../../../cases/caseStatus';
import { NoteCard } from '../NoteCard';

interface UnfinishedProps {
  courtCase: Case;
  /** The way on that is not the screen's main button. */
  otherAction?: ButtonProps;
}

/** Why a hearing gave no verdict. */
export function Unfinished({ courtCase, otherAction }: UnfinishedProps): ReactNode {
  const { t } = useTranslation();
  const { failure, firstRatio, role } = courtCase;
  if (role === 'juror') return null;
  if (caseStatus(courtCase) === 'notHeard')
    return (
      <NoteCard
        icon="lock-closed-outline"
        title={t('verdict.notHeard.title')}
        message={t(`verdict.notHeard.${role}`)}
      />
    );
  if (!failure) return null;

  const needsMore = failure === 'noDispute';
  return (
    <NoteCard
      role="alert"
      icon={needsMore ? 'help-circle-outline' : 'alert-circle-outline'}
      tone={needsMore ? 'warning' : 'bad'}
      title={t(`verdict.failed.${firstRatio ? 'second' : failure}`)}
      message={firstRatio ? t('verdict.failed.secondBody') : aiFailureMessage(failure)}
    >
      {needsMore && <AppText variant="small">{t('verdict.failed.whatToAdd')}</AppText>}
      {otherAction && <Button compact {...otherAction} variant="outline" />}
    </NoteCard>
  );
}
