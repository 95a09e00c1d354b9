import { cleanText, parsePastedChat, type Onboarding } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Divider, LoadingState, MenuRow, TextField } from '../../../components';
import { spokenIn, type SpokenLine } from './chat';
import { StepBody, StepFooter } from './Step';
import { SOURCE_LIMITS, useChatSources } from './useChatSources';

/** The onboarding questions, for someone who has no account to send screenshots under. */
export interface ProfileQuestions {
  fields: ReactNode;
  submit: (onAnswered: (profile: Onboarding) => void) => void;
}

interface SourceStepProps {
  /** Says who will read the chat. */
  readers: string;
  profile?: ProfileQuestions;
  /** The text in the paste box, while that is open. */
  pasting: string | null;
  onPasting: (text: string | null) => void;
  onRead: (lines: SpokenLine[]) => void;
}

export function SourceStep({
  readers,
  profile,
  pasting,
  onPasting,
  onRead,
}: SourceStepProps): ReactNode {
  const { t } = useTranslation();
  const sources = useChatSources(profile !== undefined, onRead);
  const { sendWithProfile, busyWith, problem } = sources;

  if (pasting !== null) return <Pasting text={pasting} onPasting={onPasting} onRead={onRead} />;
  if (profile && sendWithProfile)
    return (
      <>
        <StepBody>
          <AppText color="textSoft">{t('exhibit.source.profileFirst')}</AppText>
          {profile.fields}
        </StepBody>
        <StepFooter
          onBack={sources.cancel}
          next={{
            label: t('exhibit.source.readScreenshots'),
            onPress: () => profile.submit(sendWithProfile),
          }}
        />
      </>
    );
  if (busyWith)
    return (
      <StepBody>
        <LoadingState />
        <AppText role="status" color="textSoft" align="center">
          {t(`exhibit.source.reading.${busyWith}`)}
        </AppText>
      </StepBody>
    );

  return (
    <StepBody>
      {problem ? <Banner tone="bad" icon="alert-circle-outline" message={problem} /> : null}
      <View>
        <MenuRow
          icon="images-outline"
          label={t('exhibit.source.screenshots')}
          detail={t('exhibit.source.screenshotsDetail', SOURCE_LIMITS)}
          onPress={sources.readScreenshots}
        />
        <Divider />
        <MenuRow
          icon="document-text-outline"
          label={t('exhibit.source.file')}
          detail={t('exhibit.source.fileDetail', SOURCE_LIMITS)}
          onPress={sources.readFile}
        />
        <Divider />
        <MenuRow
          icon="clipboard-outline"
          label={t('exhibit.source.paste')}
          detail={t('exhibit.source.pasteDetail')}
          onPress={() => onPasting('')}
        />
      </View>
      <Banner icon="lock-closed-outline" message={readers} />
    </StepBody>
  );
}

function Pasting({
  text,
  onPasting,
  onRead,
}: Pick<SourceStepProps, 'onPasting' | 'onRead'> & { text: string }): ReactNode {
  const { t } = useTranslation();
  const [failedOn, setFailedOn] = useState<string>();

  function read(): void {
    const chat = parsePastedChat(cleanText(text));
    if (chat) onRead(spokenIn(chat.lines));
    else setFailedOn(text);
  }

  return (
    <>
      <StepBody>
        <TextField
          autoFocus
          multiline
          label={t('exhibit.paste.label')}
          placeholder={t('exhibit.paste.placeholder')}
          value={text}
          onChangeText={onPasting}
          error={failedOn === text ? t('exhibit.paste.noChat') : undefined}
          style={styles.box}
        />
      </StepBody>
      <StepFooter
        onBack={() => onPasting(null)}
        next={{ label: t('exhibit.next'), onPress: read }}
      />
    </>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 200, maxHeight: 200 } });
