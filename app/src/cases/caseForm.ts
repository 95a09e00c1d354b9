import {
  cleanText,
  DEFAULT_LABELS,
  isRelativeName,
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

/** Whoever was the partner now files, so the labels swap, and the other's "Me" is of no use. */
function labelsFrom(last?: Case): Pick<NewCase, 'labelA' | 'labelB'> {
  if (!last) return { labelA: '', labelB: '' };
  if (last.role === 'owner') return wordingOf(last);
  const asName = (label: string): string => (isRelativeName(label) ? '' : label);
  return { labelA: asName(last.labelB), labelB: asName(last.labelA) };
}

/** The labels of an earlier case are offered again. */
export function blankCase(last?: Case): NewCase {
  return {
    ...labelsFrom(last),
    title: '',
    story: '',
    exhibit: null,
    mode: 'normal',
    visibility: 'private',
  };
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
