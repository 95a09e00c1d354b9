import { hashKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

interface UnsavedChangesProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  published: Values;
}

/** An edit that was left unsaved comes back as a draft, and must not pass for what others read. */
export function UnsavedChanges<Values extends FieldValues, Output>({
  form,
  published,
}: UnsavedChangesProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  if (hashKey([values]) === hashKey([published])) return null;
  return (
    <Banner
      icon="create-outline"
      message={t('community.unsaved.message')}
      action={{ label: t('community.unsaved.discard'), onPress: () => form.reset(published) }}
    />
  );
}
