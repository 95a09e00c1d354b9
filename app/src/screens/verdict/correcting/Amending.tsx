import { inQuotes, type Case } from '@couple-verdict/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../components';
import { toast } from '../../../services/toast';
import { NoteCard } from '../NoteCard';

interface AmendingProps {
  courtCase: Case;
  onAmend: () => void;
}

export function AmendButton({ courtCase: { can, amendment }, onAmend }: AmendingProps): ReactNode {
  const { t } = useTranslation();
  if (!can.amend || amendment) return null;
  return (
    <Button
      compact
      variant="outline"
      icon="add"
      label={t('corrections.amend.open')}
      onPress={onAmend}
    />
  );
}

/** The words stay in view, also once a vote or an invite has closed the way to another try. */
export function FailedAmendment({ courtCase, onAmend }: AmendingProps): ReactNode {
  const { t } = useTranslation();
  const { amendment, can, verdict } = courtCase;
  const state = amendment?.state;
  const lastState = useRef(state);
  useEffect(() => {
    const hasJustFailed = lastState.current === 'hearing' && state === 'failed';
    lastState.current = state;
    if (!hasJustFailed) return;
    // The old ruling comes back above this card, and could pass for the new one.
    const shown = toast.error(t('corrections.amend.failed'));
    return () => void toast.dismiss(shown);
  }, [state, t]);

  if (amendment?.state !== 'failed' || verdict?.version !== 1) return null;
  return (
    <NoteCard
      icon="alert-circle-outline"
      tone="bad"
      title={t('corrections.amend.failed')}
      message={t('corrections.amend.failedBody')}
    >
      <AppText selectable>{inQuotes(amendment.text)}</AppText>
      {can.amend && (
        <Button compact variant="outline" label={t('corrections.amend.retry')} onPress={onAmend} />
      )}
    </NoteCard>
  );
}
