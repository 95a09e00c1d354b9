import {
  cleanText,
  parsePastedChat,
  TEXT_LIMITS,
  textLength,
  type StatementChat,
} from '@couple-verdict/contract';
import type { TFunction } from 'i18next';
import type * as z from 'zod';

const QUESTIONS = ['chatSpeaker', 'chatPartner'] as const;
type Question = (typeof QUESTIONS)[number];

/** The answer "none of them". With no answer, the server would take a "Me" for the author. */
export const NO_SPEAKER = '[none]';

/** Empty unless the text is a pasted chat that is short enough to send. */
export function speakersIn(text: string): string[] {
  if (textLength(text) > TEXT_LIMITS.statement.max) return [];
  return parsePastedChat(cleanText(text))?.speakers ?? [];
}

/** Empty unless the user is one of a group, where nothing else says who their partner is. */
export function partnersAmong(speakers: string[], chatSpeaker = ''): string[] {
  const others = speakers.filter((speaker) => speaker !== chatSpeaker);
  return others.length > 1 && others.length < speakers.length ? others : [];
}

/** Demands the answers when the text is a chat, and drops any left over from an earlier paste. */
export function askingSpeaker<
  TextName extends string,
  Output extends Record<TextName, string> & StatementChat,
  Input,
>(schema: z.ZodType<Output, Input>, textName: TextName): z.ZodType<Output, Input> {
  const choicesIn = (value: Output): Record<Question, string[]> => {
    const speakers = speakersIn(value[textName]);
    return {
      chatSpeaker: speakers.length > 0 ? [...speakers, NO_SPEAKER] : [],
      chatPartner: partnersAmong(speakers, value.chatSpeaker),
    };
  };
  return schema
    .check(({ value, issues }) => {
      const choices = choicesIn(value);
      for (const question of QUESTIONS) {
        const [values, input] = [choices[question], value[question] ?? ''];
        if (values.length > 0 && !values.includes(input))
          issues.push({ code: 'invalid_value', path: [question], values, input });
      }
    })
    .overwrite((value) => {
      const { chatSpeaker, chatPartner } = choicesIn(value);
      return {
        ...value,
        chatSpeaker: chatSpeaker.find((name) => name === value.chatSpeaker),
        chatPartner: chatPartner.find((name) => name === value.chatPartner),
        exhibit: value.exhibit ?? undefined,
      };
    });
}

/** What the two questions are called in an error. */
export function speakerNames(t: TFunction): Record<Question, string> {
  return { chatSpeaker: t('filing.speaker.name'), chatPartner: t('exhibit.cast.partnerName') };
}
