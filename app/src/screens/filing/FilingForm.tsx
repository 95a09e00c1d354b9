import { TEXT_LIMITS, type Case, type NewCase } from '@couple-verdict/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  ConfirmSheet,
  DetailHeader,
  Field,
  IconButton,
  Screen,
} from '../../components';
import type { ScreenProps } from '../../constants/routes';
import { cachedCase, latestOwnCase, useFileCase } from '../../queries/cases';
import { useMe } from '../../queries/me';
import { discardDraft } from '../../sync/drafts';
import { useSchemaForm } from '../../sync/useSchemaForm';
import { ModelStatus } from '../../components/ModelStatus';
import { caseDraftKey } from '../../cases/caseDraft';
import { blankCase, caseFormSchema, formOf } from '../../cases/caseForm';
import { ModeField, VisibilityField } from './CaseOptions';
import { ChatSpeakerField } from '../../cases/ChatSpeakerField';
import { speakerNames } from '../../cases/chatSpeaker';
import { ExhibitField } from '../../cases/exhibit/ExhibitField';
import { LabelFields } from '../../cases/LabelFields';
import { PublishSheet } from '../../cases/PublishSheet';
import { isRefusal, Refusal } from './Refusal';
import { StoryHelp } from './StoryHelp';
import { useCardEndInView } from './useCardEndInView';
import { useSuggestedTitle } from './useSuggestedTitle';

/** `earlier` is the reader's own case, whose text is being edited and filed anew. */
export function FilingForm({ earlier }: { earlier?: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'NewCase'>['navigation']>();
  const { params } = useRoute<ScreenProps<'NewCase'>['route']>();
  const repeats = params?.repeats;
  const [blank] = useState(() => blankCase(repeats ? cachedCase(repeats) : latestOwnCase()));
  const requestsLeft = useMe().data?.aiRequestsLeft;
  const scroller = useRef<ScrollView>(null);
  const { holdCardEnd, onCardLayout, scrollProps } = useCardEndInView(scroller);
  const [toPublish, setToPublish] = useState<NewCase | null>(null);
  const [clearing, setClearing] = useState(false);

  const draftKey = caseDraftKey(repeats ? `again:${repeats}` : earlier?.id);
  const replaces = earlier?.verdict ? undefined : earlier?.id;
  const names = {
    title: t('filing.caseTitle.label'),
    story: t('filing.story.label'),
    ...speakerNames(t),
    labelA: t('filing.labels.A'),
    labelB: t('filing.labels.B'),
  };
  const caseForm = useSchemaForm({
    schema: caseFormSchema,
    names,
    defaultValues: earlier ? formOf(earlier) : blank,
    draftKey,
  });
  const { control, handleSubmit, reset, setValue, formState } = caseForm;
  useSuggestedTitle(caseForm);
  const filing = useFileCase({ draftKey, replaces, repeats }, ({ id }) => {
    if (navigation.isFocused()) navigation.replace('Verdict', { caseId: id });
  });

  const refusal = isRefusal(filing.error) ? filing.error : null;
  useEffect(() => {
    if (refusal) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [refusal]);

  const changeStory = (story: string): void =>
    setValue('story', story, { shouldValidate: formState.isSubmitted });

  function file(form: NewCase): void {
    setToPublish(null);
    filing.run(form);
  }

  function submit(form: NewCase): void {
    holdCardEnd(false);
    Keyboard.dismiss();
    if (form.visibility === 'public') setToPublish(form);
    else file(form);
  }

  function showFirstError({
    title,
    story,
    chatSpeaker,
    chatPartner,
    labelA,
    labelB,
  }: FieldErrors<NewCase>): void {
    const focused = story ?? title ?? labelA ?? labelB;
    holdCardEnd(focused ? focused === story : Boolean(chatSpeaker ?? chatPartner));
  }

  return (
    <Screen
      scrollProps={{ ...scrollProps, ref: scroller }}
      header={
        <DetailHeader
          title={t(earlier ? 'filing.refileTitle' : 'filing.title')}
          subtitle={t('filing.draftKept')}
          actions={
            !earlier && (
              <IconButton
                icon="trash-outline"
                label={t('filing.clear.action')}
                onPress={() => setClearing(true)}
              />
            )
          }
        />
      }
      footer={
        <Button
          icon="hammer"
          label={t('filing.submit')}
          busy={filing.isPending}
          onPress={() => handleSubmit(submit, showFirstError)()}
        />
      }
    >
      {refusal && <Refusal error={refusal} />}
      <ModelStatus />
      {repeats ? (
        <Banner
          icon="repeat"
          title={t('makingUp.again.title')}
          message={t('makingUp.again.afresh')}
        />
      ) : null}
      {replaces ? <Banner icon="create-outline" message={t('filing.replaces')} /> : null}
      <Card onLayout={onCardLayout}>
        <Field
          multiline
          control={control}
          name="story"
          label={names.story}
          placeholder={t('filing.story.placeholder', TEXT_LIMITS.statement)}
          limit={TEXT_LIMITS.statement}
          readOnly={filing.isPending}
        />
        <ChatSpeakerField control={control} name="chatSpeaker" textName="story" />
      </Card>
      <ExhibitField
        control={control}
        name="exhibit"
        textName="story"
        side="A"
        readOnly={filing.isPending}
        onChangeText={changeStory}
      />
      <StoryHelp
        control={control}
        readOnly={filing.isPending}
        startsAsking={params?.help === 'questions'}
        onChangeStory={changeStory}
      />
      <Card>
        <Field
          control={control}
          name="title"
          label={names.title}
          hint={t('filing.caseTitle.hint')}
          placeholder={t('filing.caseTitle.placeholder')}
          limit={TEXT_LIMITS.caseTitle}
          readOnly={filing.isPending}
          autoComplete="off"
        />
        <LabelFields control={control} />
      </Card>
      <ModeField control={control} />
      <VisibilityField control={control} />
      {requestsLeft !== undefined && (
        <AppText variant="caption" color="textSoft" align="center">
          {t('filing.cost', { left: requestsLeft })}
        </AppText>
      )}

      <PublishSheet
        visible={toPublish !== null}
        confirmLabel={t('filing.publish.confirmFiling')}
        onConfirm={() => toPublish && file(toPublish)}
        onClose={() => setToPublish(null)}
      />
      <ConfirmSheet
        danger
        visible={clearing}
        title={t('filing.clear.title')}
        message={t('filing.clear.body')}
        confirmLabel={t('filing.clear.confirm')}
        onClose={() => setClearing(false)}
        onConfirm={() => {
          reset(blank);
          filing.reset();
          discardDraft(draftKey);
          setClearing(false);
        }}
      />
    </Screen>
  );
}
