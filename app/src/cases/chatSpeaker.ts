import { cleanText, parsePastedChat, TEXT_LIMITS, textLength } from '@couple-verdict/contract';
import type * as z from 'zod';

/** The answer "none of them". With no answer, the server would take a "Me" for the author. */
export const NO_SPEAKER = '[none]';

/** Empty unless the text is a pasted chat that is short enough to send. */
export function speakersIn(text: string): string[] {
  if (textLength(text) > TEXT_LIMITS.statement.max) return [];
  return parsePastedChat(cleanText(text))?.speakers ?? [];
}

function answersFor(text: string): string[] {
  const speakers = speakersIn(text);
  return speakers.length > 0 ? [...speakers, NO_SPEAKER] : [];
}

/** Demands an answer when the text is a chat, and drops one left over from an earlier paste. */
export function askingSpeaker<
  TextName extends string,
  Output extends Record<TextName, string> & { chatSpeaker?: string },
  Input,
>(schema: z.ZodType<Output, Input>, textName: TextName): z.ZodType<Output, Input> {
  return schema
    .check(({ value, issues }) => {
      const values = answersFor(value[textName]);
      const input = value.chatSpeaker ?? '';
      if (values.length > 0 && !values.includes(input))
        issues.push({ code: 'invalid_value', path: ['chatSpeaker'], values, input });
    })
    .overwrite((value) => ({
      ...value,
      chatSpeaker: answersFor(value[textName]).find((name) => name === value.chatSpeaker),
    }));
}
