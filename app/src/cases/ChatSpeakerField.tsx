import { useMemo, type ReactNode } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ChoiceField, Icon, type BoundTo } from '../components';
import { corner, space } from '../constants';
import { themedStyles } from '../stores/theme';
import { NO_SPEAKER, partnersAmong, speakersIn } from './chatSpeaker';

/** Appears when the text field holds a pasted chat. The form's schema needs `askingSpeaker`. */
export function ChatSpeakerField<Values extends FieldValues, Output>({
  control,
  name,
  textName,
}: BoundTo<Values, Output> & { textName: FieldPath<Values> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const text: string = useWatch({ control, name: textName }) ?? '';
  const speakers = useMemo(() => speakersIn(text), [text]);
  const partners = partnersAmong(speakers, useWatch({ control, name }));
  if (speakers.length === 0) return null;
  const nobody = t(speakers.length === 1 ? 'filing.speaker.onlyPartner' : 'filing.speaker.none');
  return (
    <View style={styles.box}>
      <View style={styles.row}>
        <Icon name="chatbubbles-outline" color="brandText" />
        <AppText variant="small" style={styles.words}>
          {t('filing.speaker.found')}
        </AppText>
      </View>
      <ChoiceField
        control={control}
        name={name}
        label={t('filing.speaker.question')}
        options={[
          ...speakers.map((speaker) => ({ value: speaker, label: speaker })),
          { value: NO_SPEAKER, label: nobody },
        ]}
      />
      {partners.length > 0 && (
        <ChoiceField
          control={control}
          name={'chatPartner' as FieldPath<Values>}
          label={t('exhibit.cast.partner')}
          options={partners.map((speaker) => ({ value: speaker, label: speaker }))}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    gap: space.md,
    padding: space.md,
    borderRadius: corner.md,
    backgroundColor: colors.brandTint,
  },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
}));
