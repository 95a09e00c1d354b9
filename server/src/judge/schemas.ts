import type { Language } from '@couple-verdict/contract';
import * as z from 'zod';

const CHARACTERS_PER_WORD: Record<Language, number> = { en: 6, ko: 3.5 };
/** Cleaning may have trimmed a few characters from a string that ran into its bound. */
const BOUND_SLACK = 2;

function endCleanly(text: string): string {
  return /^.*[.!?]["”)]?(?=\s|$)/s.exec(text)?.[0] ?? `${text.replace(/[\s,;:]+\S*$/, '')}…`;
}

/**
 * A string whose bounds, given in English words, steer the engine without failing a reply. Text
 * that the engine stopped at the bound loses its unfinished sentence.
 */
export function proseSchema(language: Language, fewest: number, most: number): z.ZodString {
  const minLength = Math.ceil(fewest * CHARACTERS_PER_WORD[language]) || 1;
  const maxLength = Math.ceil(most * CHARACTERS_PER_WORD[language]);
  return z
    .string()
    .overwrite((text) => {
      const room = maxLength - Array.from(text).length;
      return room >= 0 && room <= BOUND_SLACK ? endCleanly(text) : text;
    })
    .meta({ minLength, maxLength });
}

/** Fixed keys make the model answer once for each, where an array would let it skip some. */
export function keyedSchema<Value extends z.ZodType>(
  keys: readonly string[],
  value: Value,
): z.ZodObject<Record<string, Value>> {
  return z.object(Object.fromEntries(keys.map((key) => [key, value])));
}

export function issueKeys(issues: readonly unknown[]): string[] {
  return issues.map((_issue, place) => `issue${place + 1}`);
}
