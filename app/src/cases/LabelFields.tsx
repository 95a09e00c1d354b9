import { TEXT_LIMITS, type CaseWording } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Field } from '../components';
import { space } from '../constants';

/** It grows with the text, so that large text stacks the two fields. */
const LEAST_LABEL_WIDTH = 120;

export function LabelFields<Values extends CaseWording>({
  control,
}: {
  control: Control<Values, unknown, Values>;
}): ReactNode {
  const { t } = useTranslation();
  const flexBasis = LEAST_LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <>
      <View style={styles.pair}>
        {(['A', 'B'] as const).map((side) => (
          <View key={side} style={[styles.half, { flexBasis }]}>
            <Field
              control={control}
              name={`label${side}` as FieldPath<Values>}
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
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexShrink: 1 },
});
