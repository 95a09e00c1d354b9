import { EXHIBIT_LIMITS } from '@couple-verdict/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FieldNote } from '../../../components';
import type { Size } from './chat';

export function SizeNote({ size }: { size: Size }): ReactNode {
  const { t } = useTranslation();
  const figures = { ...EXHIBIT_LIMITS, chosen: size.count, length: size.length };
  if (size.length === null) return <FieldNote error={t('exhibit.size.tooMany', figures)} />;
  if (!size.fits) return <FieldNote error={t('exhibit.size.tooLong', figures)} />;
  return (
    <AppText variant="caption" color="textSoft" align="center">
      {t('exhibit.size.within', figures)}
    </AppText>
  );
}
