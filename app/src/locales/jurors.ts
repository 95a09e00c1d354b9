import type { Juror } from '@couple-verdict/contract';
import { i18n } from '.';

/** "Juror No. 4821" */
export function jurorName({ jurorNo }: Pick<Juror, 'jurorNo'>): string {
  return i18n.t('common.jurorNo', { jurorNo });
}

/** "Female · 20s" */
export function jurorTraits({ gender, ageBand }: Omit<Juror, 'jurorNo'>): string {
  return [
    gender && i18n.t(`common.gender.${gender}`),
    ageBand && i18n.t(`common.ageBand.${ageBand}`),
  ]
    .filter(Boolean)
    .join(' · ');
}
