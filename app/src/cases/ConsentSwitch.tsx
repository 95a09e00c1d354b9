import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../components';

/** The partner's choice, worded alike before they answer and after. */
export function ConsentSwitch(props: Omit<ComponentProps<typeof SwitchRow>, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon="people-outline"
      label={t('deal.consent.label')}
      {...props}
      detail={props.detail ?? t(props.value ? 'deal.consent.given' : 'deal.consent.withheld')}
    />
  );
}
