import { counselQuestionSchema, TEXT_LIMITS } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components';
import type { ScreenProps } from '../../constants/routes';
import { counselDraftKey } from '../../queries/counsel';
import { useSchemaForm } from '../../sync/useSchemaForm';
import { AboutCase } from './AboutCase';
import { Asking } from './Asking';

export default function NewCounselScreen({ route }: ScreenProps<'NewCounsel'>): ReactNode {
  const caseId = route.params?.caseId;
  return caseId ? <AboutCase key={caseId} caseId={caseId} /> : <AnyWorry />;
}

function AnyWorry(): ReactNode {
  const { t } = useTranslation();
  const draftKey = counselDraftKey();
  const { control, handleSubmit } = useSchemaForm({
    schema: counselQuestionSchema,
    names: { text: t('counsel.worry') },
    defaultValues: { text: '' },
    draftKey,
  });
  return (
    <Asking draftKey={draftKey} onAsk={(send) => handleSubmit(({ text }) => send(text))()}>
      {(readOnly) => (
        <Field
          multiline
          control={control}
          name="text"
          label={t('counsel.worry')}
          hint={t('counsel.worryHint')}
          placeholder={t('counsel.worryExample')}
          limit={TEXT_LIMITS.counselQuestion}
          readOnly={readOnly}
        />
      )}
    </Asking>
  );
}
