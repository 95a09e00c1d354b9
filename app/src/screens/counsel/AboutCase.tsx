import { cleanText, counselAboutCaseSchema, TEXT_LIMITS } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DetailHeader, Field, LoadingState, Screen } from '../../components';
import { useCase } from '../../queries/cases';
import { counselDraftKey } from '../../queries/counsel';
import { useSchemaForm } from '../../sync/useSchemaForm';
import { Asking } from './Asking';
import { caseContext } from './caseContext';

/** If the case has gone, the question can still be asked, and what was typed is kept. */
export function AboutCase({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const { data, isLoading, isFetched } = useCase(caseId);
  if (isLoading && !isFetched)
    return (
      <Screen header={<DetailHeader title={t('counsel.start')} />}>
        <LoadingState />
      </Screen>
    );
  return <Question draftKey={counselDraftKey(caseId)} context={data ? caseContext(data) : ''} />;
}

function Question({ draftKey, context }: { draftKey: string; context: string }): ReactNode {
  const { t } = useTranslation();
  const [defaultValues] = useState({ worry: '', context });
  const { control, handleSubmit } = useSchemaForm({
    schema: counselAboutCaseSchema,
    names: { worry: t('makingUp.counsel.worryName'), context: t('makingUp.counsel.contextName') },
    defaultValues,
    draftKey,
  });
  return (
    <Asking
      draftKey={draftKey}
      onAsk={(send) =>
        handleSubmit((form) => send(cleanText(`${form.worry}\n\n${form.context}`)))()
      }
    >
      {(readOnly) => (
        <>
          <Field
            multiline
            name="worry"
            label={t('makingUp.counsel.worry')}
            placeholder={t('makingUp.counsel.example')}
            limit={TEXT_LIMITS.counselAboutCase}
            style={styles.worry}
            {...{ control, readOnly }}
          />
          <Field
            multiline
            name="context"
            label={t('makingUp.counsel.context')}
            hint={t('makingUp.counsel.contextHint')}
            limit={TEXT_LIMITS.counselContext}
            style={styles.context}
            {...{ control, readOnly }}
          />
        </>
      )}
    </Asking>
  );
}

const styles = StyleSheet.create({ worry: { minHeight: 120 }, context: { minHeight: 240 } });
