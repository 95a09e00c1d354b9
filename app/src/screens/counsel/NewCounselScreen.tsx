import { COUNSELLORS, counselQuestionSchema, TEXT_LIMITS } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, DetailHeader, Field, SafetyNotice, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useStartCounsel } from '../../queries/counsel';
import { discardDraft } from '../../services/drafts';
import { useSchemaForm } from '../../utils/useSchemaForm';
import { AiNote, CounsellorIntro, useCounsellorNames } from './counsellors';
import { useReveal } from './useReveal';

const DRAFT_KEY = 'counsel';

export default function NewCounselScreen({ navigation }: ScreenProps<'NewCounsel'>): ReactNode {
  const { t } = useTranslation();
  const names = useCounsellorNames();
  const [scroller, reveal] = useReveal();
  const form = useSchemaForm({
    schema: counselQuestionSchema,
    names: { text: t('counsel.worry') },
    defaultValues: { text: '' },
    draftKey: DRAFT_KEY,
  });
  const start = useStartCounsel(({ id }) => {
    discardDraft(DRAFT_KEY);
    navigation.replace('CounselThread', { threadId: id });
  });

  return (
    <Screen
      header={<DetailHeader title={t('counsel.start')} />}
      scrollProps={{ ref: scroller }}
      footer={
        <Button
          label={t('counsel.ask', names)}
          busy={start.isPending}
          onPress={form.handleSubmit((question) => start.run(question))}
        />
      }
    >
      <Field
        multiline
        control={form.control}
        name="text"
        label={t('counsel.worry')}
        hint={t('counsel.worryHint')}
        placeholder={t('counsel.worryExample')}
        limit={TEXT_LIMITS.counselQuestion}
      />
      {start.safety && (
        <View onLayout={reveal}>
          <SafetyNotice notice={start.safety} />
        </View>
      )}
      <Card>
        {COUNSELLORS.map((who) => (
          <CounsellorIntro key={who} who={who} />
        ))}
      </Card>
      <AiNote />
    </Screen>
  );
}
