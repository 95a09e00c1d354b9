import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Icon, Touchable } from '../../../components';
import { space } from '../../../constants';
import type { Cast, SpokenLine } from './chat';
import { StepBody, StepFooter } from './Step';

interface CastStepProps {
  lines: SpokenLine[];
  intro?: string;
  onChosen: (cast: Cast) => void;
  onBack?: () => void;
}

/** Nothing is chosen beforehand: a wrong guess would hand one of the two the other's words. */
export function CastStep({ lines, intro, onChosen, onBack }: CastStepProps): ReactNode {
  const { t } = useTranslation();
  const lastWords = useMemo(
    () => new Map(lines.map(({ speaker, text }) => [speaker, text])),
    [lines],
  );
  // Undefined until the user has said which one they are.
  const [me, setMe] = useState<string | null>();
  const others = (than?: string | null): string[] =>
    [...lastWords.keys()].filter((speaker) => speaker !== than);

  function choose(speaker: string | null): void {
    if (me !== undefined) return onChosen({ me, partner: speaker });
    const [partner = null, ...more] = others(speaker);
    if (more.length > 0) setMe(speaker);
    else onChosen({ me: speaker, partner });
  }

  const nobody = lastWords.size === 1 ? 'filing.speaker.onlyPartner' : 'filing.speaker.none';
  return (
    <>
      <StepBody key={me}>
        {intro && me === undefined ? <Banner icon="chatbubbles-outline" message={intro} /> : null}
        <AppText role="heading" aria-level={2} weight="bold">
          {t(me === undefined ? 'filing.speaker.question' : 'exhibit.cast.partner')}
        </AppText>
        {me !== undefined && (
          <AppText variant="small" color="textSoft">
            {t('exhibit.cast.othersLeftOut')}
          </AppText>
        )}
        <View>
          {others(me).map((speaker) => (
            <Speaker
              key={speaker}
              name={speaker}
              words={lastWords.get(speaker)}
              onPress={() => choose(speaker)}
            />
          ))}
          {me === undefined && lastWords.size !== 2 && (
            <Speaker name={t(nobody)} onPress={() => choose(null)} />
          )}
        </View>
      </StepBody>
      <StepFooter onBack={me === undefined ? onBack : () => setMe(undefined)} />
    </>
  );
}

interface SpeakerProps {
  name: string;
  words?: string;
  onPress: () => void;
}

function Speaker({ name, words, onPress }: SpeakerProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={words ? 'person-circle' : 'remove-circle-outline'} size={36} color="brandText" />
      <View style={styles.words}>
        <AppText weight="semibold">{name}</AppText>
        {words ? (
          <AppText variant="small" color="textSoft" numberOfLines={2}>
            “{words}”
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={16} color="textSoft" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  words: { flex: 1 },
});
