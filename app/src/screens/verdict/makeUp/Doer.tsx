import type { ReconciliationStep } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartyNames } from '../../../cases/partyNames';
import { Pill } from '../../../components';
import { SIDE_TONES } from '../../../constants';

interface DoerProps {
  who: ReconciliationStep['who'];
  names: PartyNames;
}

export function Doer({ who, names }: DoerProps): ReactNode {
  const { t } = useTranslation();
  if (who === 'both') return <Pill label={t('verdict.makeUp.together')} />;
  return <Pill tone={SIDE_TONES[who]} label={names[who]} />;
}
