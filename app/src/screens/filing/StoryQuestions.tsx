import { cleanText, TEXT_LIMITS } from '@couple-verdict/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JudgeFace } from '../../cases/JudgeFace';
import { AppText, Button, FieldNote, Sheet, TextBox } from '../../components';
import { corner, space } from '../../constants';
import { themedStyles } from '../../stores/theme';

const QUESTIONS = ['happened', 'said', 'theirs'] as const;

interface StoryQuestionsProps {
  story: string;
  onChangeStory: (story: string) => void;
  /** Asked before each further question. */
  mayGoOn: () => boolean;
  onClose: () => void;
}

/** Each keystroke goes straight into the story, so closing this at any moment loses nothing. */
export function StoryQuestions({
  story,
  onChangeStory,
  mayGoOn,
  onClose,
}: StoryQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opening] = useState(story);
  const [answers, setAnswers] = useState(QUESTIONS.map(() => ''));
  const [place, setPlace] = useState(0);
  const question = QUESTIONS[place] ?? QUESTIONS[0];
  const isLast = place === QUESTIONS.length - 1;
  const isAnswered = cleanText(answers[place] ?? '') !== '';
  const ask = t(`filing.questions.${question}.ask`);
  const soFar = joined([opening, ...answers.slice(0, place)]);

  function answer(text: string): void {
    const next = answers.map((earlier, at) => (at === place ? text : earlier));
    setAnswers(next);
    onChangeStory(joined([opening, ...next]));
  }

  function goOn(): void {
    if (!mayGoOn() || isLast) onClose();
    else setPlace(place + 1);
  }

  return (
    <Sheet
      visible
      title={t('filing.questions.place', { place: place + 1, total: QUESTIONS.length })}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          {place > 0 && (
            <Button
              variant="outline"
              label={t('filing.questions.previous')}
              onPress={() => setPlace(place - 1)}
            />
          )}
          <Button
            label={t(`filing.questions.${isLast ? 'done' : isAnswered ? 'next' : 'skip'}`)}
            style={styles.fill}
            onPress={goOn}
          />
        </View>
      }
    >
      <View style={styles.asking}>
        <JudgeFace tone="normal" size={44} />
        <View aria-live="polite" style={[styles.bubble, styles.fill]}>
          <AppText variant="subheading">{ask}</AppText>
          <AppText variant="small">{t(`filing.questions.${question}.how`)}</AppText>
        </View>
      </View>
      <TextBox
        multiline
        autoFocus
        key={question}
        aria-label={ask}
        placeholder={t(`filing.questions.${question}.example`)}
        value={answers[place]}
        onChangeText={answer}
        style={styles.answer}
      />
      <FieldNote text={story} limit={TEXT_LIMITS.statement} />
      {soFar ? (
        <View>
          <AppText variant="caption" weight="bold" color="textSoft">
            {t('filing.questions.soFar')}
          </AppText>
          <AppText variant="small" color="textSoft">
            {soFar}
          </AppText>
        </View>
      ) : null}
    </Sheet>
  );
}

function joined(parts: string[]): string {
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join('\n\n');
}

const useStyles = themedStyles((colors) => ({
  asking: { flexDirection: 'row', gap: space.sm },
  bubble: {
    gap: 2,
    padding: space.md,
    borderRadius: corner.lg,
    borderTopLeftRadius: corner.xs,
    backgroundColor: colors.violetTint,
  },
  answer: { minHeight: 104, maxHeight: 176 },
  buttons: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
}));
