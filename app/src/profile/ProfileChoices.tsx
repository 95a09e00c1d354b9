import { ageBandSchema, genderSchema, type AgeBand, type Gender } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, ChoiceField } from '../components';

export function ProfileChoices<Values extends { gender: Gender; ageBand: AgeBand }>({
  control,
  disabled,
}: {
  control: Control<Values, unknown, Values>;
  disabled?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        control={control}
        name={'gender' as FieldPath<Values>}
        variant="segments"
        disabled={disabled}
        label={t('auth.profile.gender')}
        options={genderSchema.options.map((value) => ({
          value,
          label: t(`common.gender.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name={'ageBand' as FieldPath<Values>}
        variant="segments"
        disabled={disabled}
        label={t('auth.profile.ageBand')}
        options={ageBandSchema.options.map((value) => ({
          value,
          label: t(`common.ageBand.${value}`),
        }))}
      />
      <AppText variant="small" color="textSoft">
        {t('auth.profile.anonymous')}
      </AppText>
    </>
  );
}
