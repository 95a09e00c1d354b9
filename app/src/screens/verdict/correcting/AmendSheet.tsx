import { amendmentLimit, newAmendmentSchema, type Case } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Field, SafetyNotice, Sheet } from '../../../components';
import { REFUSED_WORDS, useAmendCase } from '../../../queries/corrections';
import { useMe } from '../../../queries/me';
import { errorMessage } from '../../../services/errorMessage';
import { discardDraft } from '../../../sync/drafts';
import { useSchemaForm } from '../../../sync/useSchemaForm';
import { amendmentDraftKey } from './drafts';

export function AmendSheet({
  courtCase,
  onClose,
}: {
  courtCase: Case;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const requestsLeft = useMe().data?.aiRequestsLeft;
  // As the sheet opened: if a reply is lost, the case moves on while the same words are sent again.
  const [{ id, story, amendment, visibility }] = useState(courtCase);
  const draftKey = amendmentDraftKey(id);
  const { control, handleSubmit } = useSchemaForm({
    schema: newAmendmentSchema(story ?? ''),
    names: { text: t('corrections.amend.name') },
    defaultValues: { text: amendment?.text ?? '' },
    draftKey,
  });
  const { run, isPending, error, safety } = useAmendCase(id, () => {
    discardDraft(draftKey);
    onClose();
  });
  const isRefused = error && REFUSED_WORDS.some((code) => code === error.code);

  return (
    <Sheet
      visible
      title={t('corrections.amend.title')}
      onClose={onClose}
      footer={
        <Button
          icon="hammer"
          label={t('corrections.amend.send')}
          busy={isPending}
          onPress={handleSubmit((words) => run(words))}
        />
      }
    >
      {safety && <SafetyNotice notice={safety} />}
      <AppText variant="small" color="textSoft">
        {t('corrections.amend.about')}
        {visibility === 'public' && ` ${t('corrections.amend.whilePublic')}`}
      </AppText>
      <Field
        multiline
        control={control}
        name="text"
        label={t('corrections.amend.field')}
        placeholder={t('corrections.amend.example')}
        limit={amendmentLimit(story ?? '')}
        error={isRefused ? errorMessage(error) : undefined}
        readOnly={isPending}
        style={styles.field}
      />
      {requestsLeft !== undefined && (
        <AppText variant="caption" color="textSoft" align="center">
          {t('filing.cost', { left: requestsLeft })}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 120 } });
