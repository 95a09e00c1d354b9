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
  onRead: (lines: SpokenLine[]) => void;
}

export function SourceStep({ readers, profile, onRead }: SourceStepProps): ReactNode {
  const { t } = useTranslation();
  const [isPasting, setPasting] = useState(false);
  const sources = useChatSources(profile !== undefined, onRead);
  const { sendWithProfile, busyWith, problem } = sources;

  if (isPasting) return <Pasting onRead={onRead} onBack={() => setPasting(false)} />;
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
          onPress={() => setPasting(true)}
        />
      </View>
      <Banner icon="lock-closed-outline" message={readers} />
    </StepBody>
  );
}

function Pasting({
  onRead,
  onBack,
}: Pick<SourceStepProps, 'onRead'> & { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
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
          onChangeText={setText}
          error={failedOn === text ? t('exhibit.paste.noChat') : undefined}
          style={styles.box}
        />
      </StepBody>
      <StepFooter onBack={onBack} next={{ label: t('exhibit.next'), onPress: read }} />
    </>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 200, maxHeight: 200 } });
