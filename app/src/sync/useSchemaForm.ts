import { zodResolver } from '@hookform/resolvers/zod';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { i18n } from '../locales';
import { offerHelplines } from '../stores/helplines';
import { discardDraft, followDraft, readDraft, saveDraft } from './drafts';
import { withdrawRetryOffers } from '../services/failureToast';

type FieldNames = Partial<Record<string, string>>;

/** Words one of zod's issues in the app's language, naming the field and its limit. */
function describeIssue(issue: z.core.$ZodRawIssue, names: FieldNames): string {
  const nameOf = (key: unknown): string => names[String(key)] ?? i18n.t('form.thisField');
  const field = nameOf(issue.path?.[0]);
  switch (issue.code) {
    case 'too_small':
      return issue.minimum > 1
        ? i18n.t('form.tooShort', { field, min: issue.minimum })
        : i18n.t('form.required', { field });
    case 'too_big':
      return i18n.t('form.tooLong', { field, max: issue.maximum });
    case 'invalid_value':
      return issue.values.includes(true)
        ? i18n.t('form.mustAgree')
        : i18n.t('form.choose', { field });
    case 'invalid_format':
      return issue.format === 'email' ? i18n.t('form.email') : i18n.t('form.invalid', { field });
    case 'custom':
      return issue.params?.mustDifferFrom
        ? i18n.t('form.mustDiffer', { field, other: nameOf(issue.params.mustDifferFrom) })
        : i18n.t('form.invalid', { field });
    default:
      return i18n.t('form.invalid', { field });
  }
}

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  /** What each field is called in an error: a short noun, such as "Story". */
  names: NoInfer<Partial<Record<keyof Input & string, string>>>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Keeps the values on the device as they are typed, until `discardDraft`. */
  draftKey?: string;
}

/** react-hook-form over one of the contract's schemas. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  names,
  defaultValues,
  draftKey,
}: SchemaFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  const [draft] = useState(() => (draftKey ? readDraft<Partial<Input>>(draftKey) : undefined));
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, names) }),
    defaultValues: { ...defaultValues, ...draft },
  });

  const untouched = hashKey([defaultValues]);
  useEffect(() => {
    let latest = hashKey([form.getValues()]);
    let isFollowing = false;
    const stopFollowing = draftKey
      ? followDraft<Partial<Input>>(draftKey, (theirs) => {
          // Saving it back could undo what has been typed there since.
          isFollowing = true;
          form.reset({ ...JSON.parse(untouched)[0], ...theirs }, { keepDefaultValues: true });
          latest = hashKey([form.getValues()]);
          isFollowing = false;
        })
      : undefined;
    const stopSaving = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const current = hashKey([values]);
        if (current === latest) return;
        latest = current;
        withdrawRetryOffers();
        if (!draftKey || isFollowing) return;
        if (current === untouched) discardDraft(draftKey);
        else saveDraft(draftKey, values);
      },
    });
    return () => {
      stopFollowing?.();
      stopSaving();
    };
  }, [form, draftKey, untouched]);

  return {
    ...form,
    handleSubmit: (onValid, onInvalid) =>
      form.handleSubmit(onValid, (errors, event) => {
        offerHelplines(form.getValues());
        return onInvalid?.(errors, event);
      }),
  };
}
