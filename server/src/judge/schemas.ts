import type { Language } from '@couple-verdict/contract';
import * as z from 'zod';
import { openingPattern } from '../model/openings';

const CHARACTERS_PER_WORD: Record<Language, number> = { en: 6, ko: 3.5 };

/** A text's length in the unit that `proseSchema` takes. */
export function wordsIn(text: string, language: Language): number {
  return text.length / CHARACTERS_PER_WORD[language];
}

/** A string whose bounds, in English words, and openings steer the engine but never fail a reply. */
export function proseSchema(
  language: Language,
  fewest: number,
  most: number,
  openings?: string[],
): z.ZodString {
  const lengthOf = (words: number): number => Math.ceil(words * CHARACTERS_PER_WORD[language]);
  const [minLength, maxLength] = [lengthOf(fewest) || 1, lengthOf(most)];
  const start = openings && { pattern: openingPattern(openings, minLength, maxLength) };
  return z.string().meta({ minLength, maxLength, ...start });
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
