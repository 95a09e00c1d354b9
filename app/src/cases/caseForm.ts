import {
  cleanText,
  DEFAULT_LABELS,
  newCaseSchema,
  type Case,
  type CaseWording,
  type NewCase,
} from '@couple-verdict/contract';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { askingSpeaker } from './chatSpeaker';
import { ownExhibit } from './exhibit/ownExhibit';

export interface CaseFormPart {
  control: Control<NewCase, unknown, NewCase>;
}

/** The labels of the user's last case are offered again. */
export function blankCase(last?: Case): NewCase {
  const labels = last ? wordingOf(last) : { labelA: '', labelB: '' };
  return { ...labels, title: '', story: '', exhibit: null, mode: 'normal', visibility: 'private' };
}

/** A label left blank takes the default, which each reader then sees in their own language. */
export function allowingBlankLabels<Form extends CaseWording>(
  schema: z.ZodType<Form>,
): z.ZodType<Form, Form> {
  return z.preprocess(
    (form: Form) => ({
      ...form,
      labelA: cleanText(form.labelA) || undefined,
      labelB: cleanText(form.labelB) || undefined,
    }),
    schema,
  );
}

export const caseFormSchema = allowingBlankLabels(askingSpeaker(newCaseSchema, 'story'));

export function wordingOf({ title, labelA, labelB }: Case): CaseWording {
  return {
    title,
    labelA: labelA === DEFAULT_LABELS.A ? '' : labelA,
    labelB: labelB === DEFAULT_LABELS.B ? '' : labelB,
  };
}

export function formOf(earlier: Case): NewCase {
  const { story, mode, visibility } = earlier;
  return {
    ...wordingOf(earlier),
    story: story ?? '',
    exhibit: ownExhibit(earlier),
    mode,
    visibility,
  };
}
