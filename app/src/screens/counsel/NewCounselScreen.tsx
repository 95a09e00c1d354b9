import { COUNSELLORS, counselQuestionSchema, TEXT_LIMITS } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, DetailHeader, Field, SafetyNotice, Screen } from '../../components';
import { space } from '../../constants';
import type { ScreenProps } from '../../constants/routes';
import { counselDraftKey, useStartCounsel } from '../../queries/counsel';
import { useSessionStatus } from '../../stores/session';
import { useSchemaForm } from '../../sync/useSchemaForm';
import { AiNote, CounsellorIntro, useCounsellorNames } from './counsellors';
import { useReveal } from './useReveal';

export default function NewCounselScreen({ navigation }: ScreenProps<'NewCounsel'>): ReactNode {
  const { t } = useTranslation();
  const names = useCounsellorNames();
  const isGuest = useSessionStatus() === 'guest';
  const [scroller, reveal] = useReveal();
  const form = useSchemaForm({
    schema: counselQuestionSchema,
    names: { text: t('counsel.worry') },
    defaultValues: { text: '' },
    draftKey: counselDraftKey(),
  });
  const start = useStartCounsel(({ id }) => {
    if (navigation.isFocused()) navigation.replace('CounselThread', { threadId: id });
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
        readOnly={start.isPending}
      />
      {start.safety && (
        <View onLayout={reveal} style={styles.refusal}>
          <SafetyNotice notice={start.safety} />
          {isGuest && (
            <Banner
              message={t('counsel.signInFirst', names)}
              action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
            />
          )}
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

const styles = StyleSheet.create({ refusal: { gap: space.md } });
