import type { NewCase } from '@couple-verdict/contract';
import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { suggestTitle } from './suggestTitle';

/** The title follows the story while it is empty, or still the last suggestion. */
export function useSuggestedTitle({
  control,
  getValues,
  setValue,
  formState: { isSubmitted },
}: UseFormReturn<NewCase, unknown, NewCase>): void {
  const suggestion = suggestTitle(useWatch({ control, name: 'story' }));
  const last = useRef(suggestion);
  useEffect(() => {
    const title = getValues('title');
    if (suggestion !== last.current && (title === '' || title === last.current))
      setValue('title', suggestion, { shouldValidate: isSubmitted });
    last.current = suggestion;
  }, [suggestion, getValues, setValue, isSubmitted]);
}
