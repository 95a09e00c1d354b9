import { modeSchema, TEXT_LIMITS } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, ChoiceField, Field } from '../../components';
import { space } from '../../constants';
import type { CaseFormPart } from './caseForm';

/** It grows with the text, so that large text stacks the two fields. */
const LEAST_LABEL_WIDTH = 120;

export function LabelFields({ control }: CaseFormPart): ReactNode {
  const { t } = useTranslation();
  const flexBasis = LEAST_LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card>
      <View style={styles.pair}>
        {(['A', 'B'] as const).map((side) => (
          <View key={side} style={[styles.half, { flexBasis }]}>
            <Field
              control={control}
              name={`label${side}`}
              label={t(`filing.labels.${side}`)}
              placeholder={t(side === 'A' ? 'trial.party.me' : 'trial.party.B')}
              limit={TEXT_LIMITS.label}
              autoComplete="off"
            />
          </View>
        ))}
      </View>
      <AppText variant="small" color="textSoft">
        {t('filing.labels.hint')}
      </AppText>
    </Card>
  );
}

export function ModeField({ control }: CaseFormPart): ReactNode {
  const { t } = useTranslation();
  const mode = useWatch({ control, name: 'mode' });
  return (
    <Card>
      <ChoiceField
        control={control}
        name="mode"
        variant="segments"
        label={t('filing.mode.label')}
        options={modeSchema.options.map((value) => ({
          value,
          label: t(`filing.mode.${value}`),
          icon: value === 'blunt' ? 'flame-outline' : 'leaf-outline',
        }))}
      />
      <AppText serif aria-live="polite">
        {t(`filing.mode.sample.${mode}`)}
      </AppText>
      <AppText variant="small" color="textSoft">
        {t('filing.mode.note')}
      </AppText>
    </Card>
  );
}

export function VisibilityField({ control }: CaseFormPart): ReactNode {
  const { t } = useTranslation();
  const visibility = useWatch({ control, name: 'visibility' });
  return (
    <Card>
      <ChoiceField
        control={control}
        name="visibility"
        variant="segments"
        label={t('filing.visibility.label')}
        options={[
          { value: 'private', label: t('trial.audience.private'), icon: 'lock-closed-outline' },
          { value: 'public', label: t('trial.audience.public'), icon: 'people-outline' },
        ]}
      />
      <AppText variant="small" color="textSoft" aria-live="polite">
        {t(`filing.visibility.${visibility}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexShrink: 1 },
});
