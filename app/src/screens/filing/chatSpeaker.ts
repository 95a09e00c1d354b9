import { cleanText, parsePastedChat, TEXT_LIMITS, textLength } from '@couple-verdict/contract';
import type * as z from 'zod';

/** The answer "none of them". No speaker's name can hold a bracket. */
export const NO_SPEAKER = '[none]';

/** Empty unless the text is a pasted chat that is short enough to send. */
export function speakersIn(text: string): string[] {
  if (textLength(text) > TEXT_LIMITS.statement.max) return [];
  return parsePastedChat(cleanText(text))?.speakers ?? [];
}

/** Demands an answer when the text is a chat, and drops one left over from an earlier paste. */
export function askingSpeaker<
  TextName extends string,
  Output extends Record<TextName, string> & { chatSpeaker?: string },
  Input,
>(schema: z.ZodType<Output, Input>, textName: TextName): z.ZodType<Output, Input> {
  return schema
    .check(({ value, issues }) => {
      const speakers = speakersIn(value[textName]);
      const values = [...speakers, NO_SPEAKER];
      const input = value.chatSpeaker ?? '';
      if (speakers.length > 0 && !values.includes(input))
        issues.push({ code: 'invalid_value', path: ['chatSpeaker'], values, input });
    })
    .overwrite((value) => ({
      ...value,
      chatSpeaker: speakersIn(value[textName]).find((name) => name === value.chatSpeaker),
    }));
}
