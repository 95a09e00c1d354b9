import { modeSchema } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ChoiceField } from '../../components';
import type { CaseFormPart } from '../../cases/caseForm';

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
