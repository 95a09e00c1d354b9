import type { EditBasis } from '@couple-verdict/contract';
import { hashKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button } from './Button';

interface UnsavedChangesProps<Values extends EditBasis, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  published: Values;
}

/**
 * An edit that was left unsaved comes back as a draft, and must not pass for what others read.
 * Where the item was edited elsewhere meanwhile, that text is shown too, for the author to choose.
 */
export function UnsavedChanges<Values extends EditBasis, Output>({
  form,
  published,
}: UnsavedChangesProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { basedOn, ...typed } = useWatch({ control: form.control }) as Values;
  const { basedOn: latest, ...saved } = published;
  if (hashKey([typed]) === hashKey([saved])) return null;

  const discard = (): void => form.reset(published);
  if (basedOn === latest)
    return (
      <Banner
        icon="create-outline"
        message={t('community.unsaved.message')}
        action={{ label: t('community.unsaved.discard'), onPress: discard }}
      />
    );
  return (
    <>
      <Banner
        tone="warning"
        icon="git-compare-outline"
        title={t('community.conflict.title')}
        message={Object.values(saved).join('\n\n')}
        action={{ label: t('community.conflict.takeSaved'), onPress: discard }}
      />
      <Button
        compact
        variant="outline"
        label={t('community.conflict.keepMine')}
        onPress={() => form.reset({ ...form.getValues(), basedOn: latest })}
      />
    </>
  );
}
