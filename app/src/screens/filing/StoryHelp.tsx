import { plainDisclosure, TEXT_LIMITS, textLength } from '@couple-verdict/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CaseFormPart } from '../../cases/caseForm';
import { JudgeFace } from '../../cases/JudgeFace';
import { useTakeToCounsel } from '../../cases/toCounsel';
import { AppText, Button, Card, Icon } from '../../components';
import { space } from '../../constants';
import { offerHelplines } from '../../stores/helplines';
import { StoryQuestions } from './StoryQuestions';

/** One line in these words tells of a pattern, where the judge needs one occasion. */
const SWEEPING = /\b(?:always|never|every time|all the time)\b|맨날|항상|매번|만날|한 ?번도/i;
const ROOM_FOR_AN_OCCASION = 120;

interface StoryHelpProps extends CaseFormPart {
  onChangeStory: (story: string) => void;
  startsAsking: boolean;
  /** While the story is on its way, an answer would be lost. */
  readOnly: boolean;
}

/** The way into the judge's questions and, for a short or vague story, to the counsellors. */
export function StoryHelp({
  control,
  onChangeStory,
  startsAsking,
  readOnly,
}: StoryHelpProps): ReactNode {
  const { t } = useTranslation();
  const takeToCounsel = useTakeToCounsel();
  const story = useWatch({ control, name: 'story' });
  const { isSubmitted } = useFormState({ control });
  const [isAsking, setAsking] = useState(startsAsking);
  const hasOfferedHelp = useRef(false);
  const length = textLength(story);
  const isShort = isSubmitted && length > 0 && length < TEXT_LIMITS.statement.min;
  const isOneLine = length < ROOM_FOR_AN_OCCASION && !story.trim().includes('\n');
  const isVague = isOneLine && SWEEPING.test(story.normalize('NFC'));

  /** Someone who tells of danger gets the helplines before being asked for the other's side. */
  function mayGoOn(): boolean {
    if (hasOfferedHelp.current || !plainDisclosure(story)) return true;
    hasOfferedHelp.current = true;
    offerHelplines(story);
    return false;
  }
  const ask = (): void => setAsking(!readOnly && mayGoOn());

  const words = (title: string, body: string): ReactNode => (
    <>
      <JudgeFace tone="normal" size={44} />
      <View style={styles.words}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="small" color="textSoft">
          {body}
        </AppText>
      </View>
    </>
  );

  return (
    <>
      {isShort || isVague ? (
        <Card role="status">
          <View style={styles.row}>{words(t('filing.help.moreTitle'), t('filing.help.more'))}</View>
          <Button
            compact
            icon="help-circle-outline"
            label={t('filing.help.questions')}
            onPress={ask}
          />
          <Button
            compact
            variant="outline"
            icon="chatbubble-ellipses-outline"
            label={t('filing.help.counsel')}
            onPress={() => takeToCounsel(story)}
          />
        </Card>
      ) : (
        <Card onPress={ask} style={styles.row}>
          {words(t('filing.help.title'), t('filing.help.body'))}
          <Icon name="chevron-forward" size={18} color="textSoft" />
        </Card>
      )}
      {isAsking && (
        <StoryQuestions {...{ story, onChangeStory, mayGoOn }} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
