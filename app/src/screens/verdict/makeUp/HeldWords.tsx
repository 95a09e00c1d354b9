import { inQuotes } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../components';
import { useEraseHeldWords } from '../../../queries/makingUp';
import { NoteCard } from '../NoteCard';

/** The reader's words for a step or the rule, which the server kept from their partner. */
export function HeldWords({ caseId, text }: { caseId: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const erasure = useEraseHeldWords(caseId);
  return (
    <NoteCard
      icon="lock-closed-outline"
      title={t('makingUp.held.title')}
      message={t('makingUp.held.body')}
    >
      <AppText selectable>{inQuotes(text)}</AppText>
      <Button
        compact
        variant="outline"
        icon="trash-outline"
        label={t('makingUp.held.erase')}
        busy={erasure.isPending}
        onPress={erasure.run}
      />
    </NoteCard>
  );
}
