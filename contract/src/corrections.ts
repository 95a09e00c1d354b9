import * as z from 'zod';
import { sideSchema } from './common';
import { aiFailureSchema } from './errors';
import { TEXT_LIMITS, type LengthLimit } from './limits';
import { limitedText, textLength } from './text';

/** The blank line also ends the last message of a pasted chat. */
const BEFORE_AMENDMENT = '\n\n';

export function amendedStory(story: string, amendment: string): string {
  return story + BEFORE_AMENDMENT + amendment;
}

/** An amendment has to fit within the story's limit too. */
export function amendmentLimit(story = ''): LengthLimit {
  const room = TEXT_LIMITS.statement.max - textLength(story) - BEFORE_AMENDMENT.length;
  return { ...TEXT_LIMITS.amendment, max: Math.min(TEXT_LIMITS.amendment.max, room) };
}

export function newAmendmentSchema(story?: string): z.ZodObject<{ text: z.ZodString }> {
  return z.object({ text: limitedText(amendmentLimit(story)) });
}

/** Its text joins the story only once it has been heard. */
export const amendmentSchema = z.object({
  text: z.string(),
  state: z.enum(['hearing', 'added', 'failed']),
  failure: aiFailureSchema.nullable(),
});
export type Amendment = z.infer<typeof amendmentSchema>;

export const noteWordsSchema = z.object({ text: limitedText(TEXT_LIMITS.factNote) });

/** Null takes the note away. */
export const noteChangeSchema = z.object({ text: noteWordsSchema.shape.text.nullable() });

export const factNoteSchema = z.object({
  /** In version 2's facts, from 0. */
  position: z.int(),
  by: sideSchema,
  text: z.string(),
});
export type FactNote = z.infer<typeof factNoteSchema>;
