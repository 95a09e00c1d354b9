import * as z from 'zod';
import { sideSchema } from './common';
import { EXHIBIT_LIMITS } from './limits';
import { limitedText, textLength } from './text';

const exhibitMessageSchema = z.object({
  /** From where the exhibit's filer stands. */
  from: z.enum(['me', 'partner']),
  text: limitedText({ min: 1, max: EXHIBIT_LIMITS.characters }),
  time: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .nullish(),
  day: z.iso.date().nullish(),
});
export type ExhibitMessage = z.infer<typeof exhibitMessageSchema>;

export function exhibitLength(messages: Pick<ExhibitMessage, 'text'>[]): number {
  return messages.reduce((sum, { text }) => sum + textLength(text), 0);
}

/** A chat that is filed beside a statement. */
export const newExhibitSchema = z.object({
  messages: z
    .array(exhibitMessageSchema)
    .min(1)
    .max(EXHIBIT_LIMITS.messages)
    .check(({ value: input, issues }) => {
      const maximum = EXHIBIT_LIMITS.characters;
      if (exhibitLength(input) > maximum)
        issues.push({ origin: 'string', inclusive: true, input, code: 'too_big', maximum });
    }),
});
export type NewExhibit = z.infer<typeof newExhibitSchema>;

/** The messages of an exhibit that one reader may see. */
export const exhibitSchema = z
  .object({
    /** Who supplied it. */
    side: sideSchema,
    messages: z.array(
      z.object({
        /** What facts cite it by. Null for a withheld message, which only its filer reads. */
        number: z.int().nullable(),
        sender: sideSchema,
        text: z.string(),
        time: z.string().nullable(),
        day: z.string().nullable(),
      }),
    ),
  })
  .meta({ id: 'Exhibit' });
export type Exhibit = z.infer<typeof exhibitSchema>;
