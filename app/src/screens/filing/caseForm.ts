import {
  cleanText,
  DEFAULT_LABELS,
  newCaseSchema,
  type Case,
  type NewCase,
} from '@couple-verdict/contract';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { askingSpeaker } from './chatSpeaker';

export interface CaseFormPart {
  control: Control<NewCase, unknown, NewCase>;
}

export const BLANK_CASE: NewCase = {
  title: '',
  story: '',
  labelA: '',
  labelB: '',
  mode: 'normal',
  visibility: 'private',
};

/** A label left blank takes the default, which each reader then sees in their own language. */
export const caseFormSchema: z.ZodType<NewCase, NewCase> = z.preprocess(
  (form: NewCase) => ({
    ...form,
    labelA: cleanText(form.labelA) || undefined,
    labelB: cleanText(form.labelB) || undefined,
  }),
  askingSpeaker(newCaseSchema, 'story'),
);

export function formOf({ title, story, labelA, labelB, mode, visibility }: Case): NewCase {
  return {
    title,
    story: story ?? '',
    labelA: labelA === DEFAULT_LABELS.A ? '' : labelA,
    labelB: labelB === DEFAULT_LABELS.B ? '' : labelB,
    mode,
    visibility,
  };
}
